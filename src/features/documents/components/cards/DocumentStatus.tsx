import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { type TripDocument } from '../../../../api/types';
import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';
import { useAccount } from '../../../../sync/AccountContext';
import { useDocumentFile } from '../../../../sync/useDocumentFile';
import { useQueueEntries } from '../../../../sync/useQueueEntries';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { radii } from '../../../../theme/metrics';
import { getSavedDocumentId } from '../../queuedDocuments';

const STATUS_ICONS = {
  uploading: 'cloud-upload-outline',
  pending: 'time-outline',
  available: 'checkmark-circle',
  downloading: 'cloud-download-outline',
  notDownloaded: 'cloud-offline-outline',
} satisfies Record<string, IconName>;

// Fits the icon and one word. With less room, the footer moves its buttons to a second row.
const MIN_WIDTH = 80;

interface SyncStatus {
  status: keyof typeof STATUS_ICONS;
  percent?: number;
}

function useSyncStatus(document: TripDocument): SyncStatus {
  const file = useDocumentFile(document);
  const entry = useQueueEntries().find(
    ({ mutation, rejectionCode }) => !rejectionCode && getSavedDocumentId(mutation) === document.id,
  );
  const percent = useStore(useAccount().queue.store, ({ upload }) =>
    upload && upload.entryId === entry?.id ? Math.round(upload.fraction * 100) : undefined,
  );
  if (percent !== undefined) return { status: 'uploading', percent };
  if (entry) return { status: 'pending' };
  if (file.data) return { status: 'available' };
  return { status: file.isFetching ? 'downloading' : 'notDownloaded' };
}

export function DocumentStatus({
  document,
  isOnSolid,
}: {
  document: TripDocument;
  isOnSolid: boolean;
}): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'status' });
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { status, percent } = useSyncStatus(document);
  const textColor = isOnSolid ? 'onSolidSecondary' : 'textSecondary';
  const successColor = isOnSolid ? 'onSolidSuccess' : 'success';
  return (
    <View style={[styles.status, { minWidth: MIN_WIDTH * fontScale }]}>
      <Icon name={STATUS_ICONS[status]} size={16} color={status === 'available' ? successColor : textColor} />
      <View style={styles.content}>
        <AppText variant="chip" weight="medium" color={textColor}>
          {t(status, { percent })}
        </AppText>
        {percent !== undefined && (
          <View style={[styles.track, isOnSolid && styles.trackOnSolid]}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  content: { flex: 1, gap: 4 },
  track: { borderRadius: radii.round, backgroundColor: colors.neutralContainer },
  trackOnSolid: { backgroundColor: colors.onSolidContainer },
  bar: { height: 4, borderRadius: radii.round, backgroundColor: colors.brandSky },
}));
