import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../components/dialogs';

/** Asks for confirmation before the screen is removed. Forms pass `dirty && !isSubmitting`. */
export function useDiscardPrompt(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation('common', { keyPrefix: 'discard' });
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      cancelLabel: t('cancel'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
