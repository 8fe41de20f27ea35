import { getStringAsync } from 'expo-clipboard';
import { type FormikProps, useFormik } from 'formik';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { showError } from '../../../components/messages';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useSheetText } from '../../../hooks/useSheetText';
import { getErrorCodeText } from '../../../i18n/getErrorText';
import { i18n } from '../../../i18n/i18n';
import { MAX_BOOKING_TEXT_LENGTH } from '../../bookings';

const validationSchema = object({
  text: string()
    .required(i18n.t('paste.empty', { ns: 'bookingImport' }))
    .max(MAX_BOOKING_TEXT_LENGTH, getErrorCodeText('booking_text_too_long')),
});

/** A row that opens a sheet for the text of a confirmation e-mail. */
export function PasteBookingRow({ onSubmit }: { onSubmit: (text: string) => void }): ReactNode {
  const { t } = useTranslation('bookingImport', { keyPrefix: 'paste' });
  const sheet = useDisclosure();
  const form = useFormik({
    initialValues: { text: '' },
    validationSchema,
    onSubmit: ({ text }) => onSubmit(text),
  });

  return (
    <>
      <ListRow
        leading={<IconTile icon="mail" />}
        title={t('action')}
        subtitle={t('hint')}
        onPress={sheet.open}
      />
      <Sheet
        isOpen={sheet.isOpen}
        title={t('action')}
        onClose={sheet.close}
        footer={<Button label={t('submit')} onPress={form.handleSubmit} />}
      >
        <BookingTextField form={form} />
      </Sheet>
    </>
  );
}

function BookingTextField({ form }: { form: FormikProps<{ text: string }> }): ReactNode {
  const { t } = useTranslation('bookingImport', { keyPrefix: 'paste' });
  const textInput = useSheetText(form.values.text, form.handleChange('text'));
  return (
    <>
      <TextField
        multiline
        label={t('label')}
        placeholder={t('placeholder')}
        error={form.errors.text}
        autoCorrect={false}
        style={styles.input}
        {...textInput}
      />
      <Button
        variant="tonal"
        isCompact
        icon="clipboard-outline"
        label={t('fromClipboard')}
        onPress={() => getStringAsync().then(textInput.onChangeText, showError)}
      />
    </>
  );
}

const styles = StyleSheet.create({ input: { height: 120 } });
