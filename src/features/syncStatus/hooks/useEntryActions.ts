import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../../../components/dialogs';
import { showError } from '../../../components/messages';
import { useAccount } from '../../../sync/AccountContext';
import { type QueueEntry } from '../../../sync/mutations';
import { listDependentEntries } from '../../../sync/queueRules';

export interface EntryActions {
  openCorrectionForm: (entry: QueueEntry) => void;
  retryEntry: (entry: QueueEntry) => void;
  /** Requires a confirmation, unless the server has already dropped the entry. */
  discardEntry: (entry: QueueEntry) => void;
  discardUnreadableEntries: () => void;
}

export function useEntryActions(): EntryActions {
  const { t } = useTranslation('sync');
  const { queue } = useAccount();
  const navigation = useNavigation();

  function confirmDiscard(title: string, message: string): Promise<boolean> {
    return confirmAction({ title, message, icon: 'trash-outline', confirmLabel: t('action.discard') });
  }

  function describeDiscard(entry: QueueEntry): string {
    const count = listDependentEntries(queue.store.getState().entries, entry).length;
    const text = t(`discard.${entry.mutation.kind}`, { label: entry.label });
    return count === 0 ? text : `${text} ${t('discard.dependents', { count })}`;
  }

  return {
    openCorrectionForm({ id: entryId, mutation: { kind } }) {
      const isTrip = kind === 'createTrip' || kind === 'updateTrip';
      navigation.navigate(isTrip ? 'CorrectTrip' : 'CorrectDocument', { entryId });
    },

    retryEntry: ({ id, mutation, label }) => queue.correctEntry(id, mutation, label).catch(showError),

    async discardEntry(entry) {
      if (entry.isDropped || (await confirmDiscard(t('discard.title'), describeDiscard(entry)))) {
        await queue.discardEntry(entry.id).catch(showError);
      }
    },

    async discardUnreadableEntries() {
      if (await confirmDiscard(t('unreadable.discardTitle'), t('unreadable.discardMessage'))) {
        await queue.discardUnreadableEntries().catch(showError);
      }
    },
  };
}
