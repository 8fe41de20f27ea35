import { chooseAction, confirmAction } from '../../components/dialogs';
import { i18n } from '../../i18n/i18n';
import { type MutationQueue } from '../../sync/MutationQueue';

const t = i18n.getFixedT(null, 'profile', 'signOut');

/** Resolves to true once the user has agreed and every entry of `queue` is synced or knowingly discarded. */
export async function confirmSignOut(queue: MutationQueue): Promise<boolean> {
  function countEntries(): number {
    const { entries, unreadableNames } = queue.store.getState();
    return entries.length + unreadableNames.length;
  }

  if (countEntries() === 0) {
    return confirmAction({
      icon: 'log-out',
      title: t('title'),
      message: t('message'),
      confirmLabel: t('action'),
    });
  }

  let message = t('unsyncedMessage');
  while (countEntries() > 0) {
    const choice = await chooseAction<'sync' | 'discard'>({
      icon: 'cloud-upload',
      title: t('unsyncedTitle', { count: countEntries() }),
      message,
      choices: [
        { value: 'sync', label: t('sync'), variant: 'primary' },
        { value: 'discard', label: t('discard'), variant: 'destructive' },
      ],
    });
    if (choice !== 'sync') return choice === 'discard';
    await queue.sendEntries();
    message = t('syncFailedMessage');
  }
  return true;
}
