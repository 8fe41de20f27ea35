import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CharacterCounter } from '../../../components/CharacterCounter';
import { TextField } from '../../../components/TextField';
import { useSheetText } from '../../../hooks/useSheetText';
import { MAX_NAME_LENGTH } from '../circleForm';
import { type CircleForm } from '../hooks/useCircleForm';

export function CircleNameField({ form }: { form: CircleForm }): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'circle' });
  const nameInput = useSheetText(form.values.name, form.setName);
  return (
    <TextField
      label={t('name')}
      placeholder={t('namePlaceholder')}

      error={form.nameError}

      enterKeyHint="done"
      trailing={<CharacterCounter text={nameInput.value} maxLength={MAX_NAME_LENGTH} />}
      {...nameInput}
    />
  );
}
