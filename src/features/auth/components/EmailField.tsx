import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../../components/TextField';
import { type EmailForm } from '../hooks/useEmailForm';

export function EmailField({ form, autoFocus }: { form: EmailForm; autoFocus?: boolean }): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'email' });
  return (
    <TextField
      icon="mail-outline"
      label={t('label')}
      placeholder={t('placeholder')}
      value={form.values.email}
      error={form.submitCount > 0 ? form.errors.email : undefined}
      onChangeText={form.handleChange('email')}
      onSubmitEditing={() => form.handleSubmit()}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      enterKeyHint="send"
    />
  );
}
