import { getStringAsync } from 'expo-clipboard';
import { useFormik } from 'formik';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { showError } from '../../../components/messages';
import { StackScreen } from '../../../components/StackScreen';
import { TextField } from '../../../components/TextField';
import { type ScreenProps } from '../../../types/navigation';
import { StepHeading } from '../components/StepHeading';
import { parseInviteCode } from '../inviteCode';

export function EnterInviteScreen({ navigation }: ScreenProps<'EnterInvite'>): ReactNode {
  const { t } = useTranslation('auth');
  const form = useFormik({
    initialValues: { text: '' },
    validate({ text }) {
      if (parseInviteCode(text)) return {};
      return { text: t(text.trim() ? 'enterInvite.notFound' : 'enterInvite.required') };
    },
    onSubmit: ({ text }) => navigation.navigate('Invite', { code: parseInviteCode(text) ?? text }),
  });

  async function pasteInvite(): Promise<void> {
    const text = await getStringAsync();
    await form.setValues({ text: parseInviteCode(text) ?? text });
  }

  return (
    <StackScreen footer={<Button label={t('continue')} onPress={form.handleSubmit} />}>
      <StepHeading title={t('enterInvite.title')} message={t('enterInvite.message')} />
      <TextField
        label={t('enterInvite.label')}
        placeholder={t('enterInvite.placeholder')}
        value={form.values.text}
        error={form.submitCount > 0 ? form.errors.text : undefined}
        onChangeText={form.handleChange('text')}
        onSubmitEditing={() => form.handleSubmit()}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        trailing={
          <Button
            variant="tonal"
            isCompact
            label={t('enterInvite.paste')}
            onPress={() => pasteInvite().catch(showError)}
          />
        }
      />
    </StackScreen>
  );
}
