import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { SyncSheet } from './SyncSheet';
import { Notice } from '../../../components/Notice';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useNow } from '../../../hooks/useNow';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii, shadows } from '../../../theme/metrics';
import { describeSyncStatus } from '../describeSyncStatus';
import { type SyncStatus, useSyncStatus } from '../hooks/useSyncStatus';

interface SyncNoticeProps {
  /** Adds an opaque background and a shadow, for use over the map. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Reports a bad connection, an expired session and unsynced changes. Renders nothing otherwise. */
export function SyncNotice({ isFloating = false, style }: SyncNoticeProps): ReactNode {
  const styles = useStyles();
  const status = useSyncStatus();
  const sheet = useDisclosure();
  return (
    <>
      {status && (
        <View style={[isFloating && styles.floating, style]}>
          <StatusNotice status={status} onOpenSheet={sheet.open} />
        </View>
      )}
      <SyncSheet isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}

function StatusNotice({ status, onOpenSheet }: { status: SyncStatus; onOpenSheet: () => void }): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNow();

  function getPressHandler(): (() => void) | undefined {
    if (status.isExpired) return () => navigation.navigate('SignIn');
    return status.pendingCount + status.rejectedCount > 0 ? onOpenSheet : undefined;
  }

  return <Notice {...describeSyncStatus(status, nowMs)} onPress={getPressHandler()} />;
}

const useStyles = createStylesHook((colors) => ({
  floating: { borderRadius: radii.input, backgroundColor: colors.surface, boxShadow: shadows.small },
}));
