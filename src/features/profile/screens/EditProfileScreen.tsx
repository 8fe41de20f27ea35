import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Profile } from '../../../api/types';
import { Button } from '../../../components/Button';
import { showSuccess } from '../../../components/messages';
import { StackScreen } from '../../../components/StackScreen';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { getChangedFields } from '../../../utils/getChangedFields';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { HomeCityField, NameField, PhoneNumberField } from '../components/ProfileFields';
import { useProfile } from '../hooks/useProfile';
import { useUpdateProfile } from '../hooks/useUpdateProfile';
import {
  createProfileFormValues,
  parseProfileFormValues,
  profileFormSchema,
  type ProfileFormValues,
} from '../profileForm';

/** Opens only from the Profile tab's header, so the profile is already cached. */
export function EditProfileScreen(): ReactNode {
  const profile = useProfile().data;
  return profile && <EditProfileForm profile={profile} />;
}

function EditProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { mutate: updateProfile } = useUpdateProfile();
  const form = useFormik({
    initialValues: createProfileFormValues(profile),
    validationSchema: profileFormSchema,
    onSubmit: saveChanges,
  });
  useDiscardPrompt(form.dirty && !form.isSubmitting);

  function saveChanges(values: ProfileFormValues): void {
    const changes = getChangedFields(
      parseProfileFormValues(form.initialValues),
      parseProfileFormValues(values),
    );
    updateProfile(changes, {
      onSuccess() {
        showSuccess(t('form.saved'));
        navigation.goBack();
      },
      onError: () => form.setSubmitting(false),
    });
  }

  return (
    <StackScreen
      variant="close"
      title={t('edit')}
      footer={<Button label={t('form.save')} isLoading={form.isSubmitting} onPress={form.handleSubmit} />}
    >
      <SyncNotice />
      <NameField form={form} />
      <HomeCityField form={form} />
      <PhoneNumberField form={form} />
    </StackScreen>
  );
}
