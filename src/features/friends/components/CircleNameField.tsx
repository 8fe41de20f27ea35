import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { TextField } from '../../../components/TextField';
import { countCharacters } from '../../../utils/text';
import { MAX_NAME_LENGTH } from '../circleForm';
import { type CircleForm } from '../hooks/useCircleForm';

export function CircleNameField({ form }: { form: CircleForm }): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'circle' });
  // In a Sheet, `form` arrives through a portal one render late, which would reset the cursor.
  const [name, setName] = useState(form.values.name);

  function changeName(text: string): void {
    setName(text);
    form.setName(text);
  }

  return (
    <TextField
      label={t('name')}
      placeholder={t('namePlaceholder')}
      value={name}
      error={form.nameError}
      onChangeText={changeName}
      enterKeyHint="done"
      trailing={
        <AppText variant="chip" weight="regular" color="textSecondary">
          {countCharacters(name)}/{MAX_NAME_LENGTH}
        </AppText>
      }
    />
  );
}
