import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RejectedEntryCard, UnreadableEntriesCard, PendingEntryRow } from './EntryRows';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useScreenStore } from '../../../hooks/useScreenStore';
import { useAccount } from '../../../sync/AccountContext';
import { type MutationQueue } from '../../../sync/MutationQueue';
import { type QueueEntry } from '../../../sync/mutations';
import { useIsOnline } from '../../../sync/useIsOnline';
import { type EntryActions, useEntryActions } from '../hooks/useEntryActions';

/** A calendar import can queue hundreds of entries, and the sheet's content is not virtualized. */
const PAGE_SIZE = 20;

/** Lists the rejected and the pending queue entries, and closes when none is left. */
export function SyncSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation('sync');
  const { queue } = useAccount();
  const actions = useEntryActions();
  const isEmpty = useScreenStore(queue.store, () => queue.isEmpty());
  const hasSendableEntries = useScreenStore(queue.store, (state) => state.pendingMutations.length > 0);

  useEffect(() => {
    if (isEmpty) onClose();
  }, [isEmpty, onClose]);

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('sheet.title')}
      subtitle={t('sheet.subtitle')}
      footer={hasSendableEntries && <SyncFooter queue={queue} />}
    >
      <EntryList queue={queue} actions={actions} />
    </Sheet>
  );
}

function EntryList({ queue, actions }: { queue: MutationQueue; actions: EntryActions }): ReactNode {
  const { t } = useTranslation('sync');
  const { entries, pendingMutations, unreadableNames, upload } = useStore(queue.store);
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const rejectedEntries = entries.filter((entry) => entry.rejectionCode);
  const pendingEntries = entries.filter((entry) => !entry.rejectionCode);

  function describeProgress({ id, mutation }: QueueEntry): string | undefined {
    if (upload?.entryId === id) return t('sheet.uploading', { percent: Math.round(upload.fraction * 100) });
    return pendingMutations.includes(mutation) ? undefined : t('sheet.blocked');
  }

  return (
    <>
      {rejectedEntries.length + unreadableNames.length > 0 && (
        <Section title={t('sheet.rejected')}>
          {rejectedEntries.slice(0, rowLimit).map((entry) => (
            <RejectedEntryCard key={entry.id} entry={entry} actions={actions} />
          ))}
          {unreadableNames.length > 0 && (
            <UnreadableEntriesCard
              count={unreadableNames.length}
              onDiscard={actions.discardUnreadableEntries}
            />
          )}
        </Section>
      )}
      {pendingEntries.length > 0 && (
        <Section title={t('sheet.pending')} badge={{ label: String(pendingEntries.length) }}>
          <View>
            {pendingEntries.slice(0, rowLimit).map((entry) => (
              <PendingEntryRow
                key={entry.id}
                entry={entry}
                actions={actions}
                detail={describeProgress(entry)}
              />
            ))}
          </View>
        </Section>
      )}
      {Math.max(rejectedEntries.length, pendingEntries.length) > rowLimit && (
        <Button
          variant="text"
          isCompact
          label={t('sheet.showMore')}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </>
  );
}

function SyncFooter({ queue }: { queue: MutationQueue }): ReactNode {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const [attemptState, setAttemptState] = useState<'idle' | 'running' | 'finished'>('idle');

  async function sendEntries(): Promise<void> {
    setAttemptState('running');
    await queue.sendEntries();
    setAttemptState('finished');
  }

  if (!isOnline) return <Notice icon="cloud-offline-outline" message={t('sheet.offline')} />;
  // A successful attempt unmounts the footer, so a finished one has failed.
  return (
    <>
      {attemptState === 'finished' && <Notice icon="time-outline" message={t('sheet.stillWaiting')} />}
      <Button
        icon="sync-outline"
        label={t('sheet.syncNow')}
        isLoading={attemptState === 'running'}
        onPress={sendEntries}
      />
    </>
  );
}
