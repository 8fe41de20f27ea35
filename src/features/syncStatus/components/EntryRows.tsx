import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button, type ButtonVariant } from '../../../components/Button';
import { type IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { getErrorCodeText } from '../../../i18n/getErrorText';
import { type Mutation, type QueueEntry } from '../../../sync/mutations';
import { isDeletion } from '../../../sync/queueRules';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/text';
import { type EntryActions } from '../hooks/useEntryActions';

const KIND_ICONS: Record<Mutation['kind'], IconName> = {
  createTrip: 'airplane-outline',
  updateTrip: 'create-outline',
  deleteTrip: 'remove-circle-outline',
  createDocument: 'document-attach-outline',
  updateDocument: 'document-text-outline',
  deleteDocument: 'remove-circle-outline',
};

interface EntryProps {
  entry: QueueEntry;
  actions: EntryActions;
}

export function PendingEntryRow({ entry, actions, detail }: EntryProps & { detail?: string }): ReactNode {
  const { t } = useTranslation('sync');
  const { label, mutation } = entry;
  const kindText = t(`kind.${mutation.kind}`);
  return (
    <ListRow
      title={label}
      subtitle={joinDetails(kindText, detail)}
      leading={<IconTile icon={KIND_ICONS[mutation.kind]} />}
      trailing={
        <IconButton
          icon="trash-outline"
          accessibilityLabel={t('action.label', { action: t('action.discard'), label })}
          onPress={() => actions.discardEntry(entry)}
        />
      }
    />
  );
}

export function RejectedEntryCard({ entry, actions }: EntryProps): ReactNode {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { label, mutation, rejectionCode = 'unknown', isDropped } = entry;

  function renderButton(
    action: 'fix' | 'retry' | 'discard' | 'dismiss',
    variant: ButtonVariant,
    runAction: (entry: QueueEntry) => void,
  ): ReactNode {
    return (
      <Button
        isCompact
        variant={variant}
        label={t(`action.${action}`)}
        accessibilityLabel={t('action.label', { action: t(`action.${action}`), label })}
        onPress={() => runAction(entry)}
        style={styles.button}
      />
    );
  }

  return (
    <View style={styles.card}>
      <ListRow
        title={label}
        subtitle={t(`kind.${mutation.kind}`)}
        leading={<IconTile icon={KIND_ICONS[mutation.kind]} tone="error" />}
      />
      <AppText variant="secondary" weight="medium" color="error">
        {getErrorCodeText(rejectionCode)}
      </AppText>
      {isDropped ? (
        <View style={styles.buttons}>{renderButton('dismiss', 'neutral', actions.discardEntry)}</View>
      ) : (
        <View style={styles.buttons}>
          {!isDeletion(mutation) && renderButton('fix', 'primary', actions.openCorrectionForm)}
          {renderButton('retry', 'tonal', actions.retryEntry)}
          {renderButton('discard', 'neutral', actions.discardEntry)}
        </View>
      )}
    </View>
  );
}

export function UnreadableEntriesCard({
  count,
  onDiscard,
}: {
  count: number;
  onDiscard: () => void;
}): ReactNode {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <ListRow
        title={t('unreadable.title', { count })}
        subtitle={t('unreadable.message')}
        leading={<IconTile icon="help-outline" tone="error" />}
      />
      <Button isCompact variant="neutral" label={t('action.discard')} onPress={onDiscard} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: 14,
    paddingTop: 4,
    paddingBottom: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.group,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 12 },
  button: { flexGrow: 1 },
}));
