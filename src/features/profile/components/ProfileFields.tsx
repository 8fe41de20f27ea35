import { type FormikProps } from 'formik';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { CityField } from '../../cities/components/CityField';
import { type ProfileFormValues } from '../profileForm';

interface ProfileFieldProps {
  form: FormikProps<ProfileFormValues>;
}

export function NameField({ form }: ProfileFieldProps): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'form' });
  return (
    <TextField
      icon="person-outline"
      label={t('name')}
      placeholder={t('namePlaceholder')}
      value={form.values.displayName}
      error={form.submitCount > 0 ? form.errors.displayName : undefined}
      onChangeText={form.handleChange('displayName')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}

export function HomeCityField({ form }: ProfileFieldProps): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'form' });
  const { homeCity } = form.values;
  return (
    <View>
      <CityField
        label={t('homeCity')}
        value={homeCity}
        onChange={(city) => form.setFieldValue('homeCity', city)}
      />
      <FieldHint text={t('homeCityHint')}>
        {homeCity && (
          <Button
            variant="text"
            isCompact
            label={t('remove')}
            accessibilityLabel={t('removeHomeCity')}
            onPress={() => form.setFieldValue('homeCity', null)}
            style={styles.hintAction}
          />
        )}
      </FieldHint>
    </View>
  );
}

export function PhoneNumberField({ form }: ProfileFieldProps): ReactNode {
  const { t } = useTranslation('profile', { keyPrefix: 'form' });
  return (
    <View>
      <TextField
        icon="call-outline"
        label={t('phone')}
        placeholder={t('phonePlaceholder')}
        value={form.values.phoneNumber}
        error={form.submitCount > 0 ? form.errors.phoneNumber : undefined}
        onChangeText={form.handleChange('phoneNumber')}
        autoComplete="tel"
        inputMode="tel"
      />
      <FieldHint text={t('phoneHint')} />
    </View>
  );
}

function FieldHint({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.hint}>
      <AppText variant="secondary" color="textSecondary" style={styles.hintText}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4, paddingVertical: 6 },
  hintText: { flex: 1 },
  hintAction: { paddingRight: 0 },
});
