import { useFormik } from 'formik';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudienceSummary } from './AudienceSummary';
import { Button, type ButtonProps } from '../../../components/Button';
import { CharacterCounter } from '../../../components/CharacterCounter';
import { DateTimeField } from '../../../components/DateTimeField';
import { playConfirmationHaptic, showError } from '../../../components/messages';
import { StackScreen } from '../../../components/StackScreen';
import { TextField } from '../../../components/TextField';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { useToday } from '../../../hooks/useToday';
import { CityField } from '../../cities/components/CityField';
import { PresenceNotice } from '../../overlaps/components/PresenceNotice';
import { useKnownCities } from '../hooks/useKnownCities';
import {
  applyCity,
  MAX_TITLE_LENGTH,
  parseFormValues,
  type TripFields,
  tripFormSchema,
  type TripFormValues,
} from '../tripForm';
import { VisibilityField } from './VisibilityField';
import { FieldError } from '../../../components/FieldFrame';
import { getErrorCodeText } from '../../../i18n/getErrorText';

interface TripFormProps {
  title: string;
  initialValues: TripFormValues;
  /** May navigate away without a discard prompt. If it rejects, the form shows the error and keeps its values. */
  onSubmit: (fields: TripFields) => Promise<void>;
  submitLabel?: string;
  /** Content above the fields. */
  header?: ReactNode;
  /** Repeats the audience or a validation failure in the footer, for a `header` that pushes fields out of view. */
  hasFooterSummary?: boolean;
  secondaryAction?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A whole screen: header, trip fields and the submit button. */
export function TripForm({
  title,
  initialValues,
  onSubmit,
  submitLabel,
  header,
  hasFooterSummary = false,
  secondaryAction,
}: TripFormProps): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'form' });
  const today = useToday();
  const knownCities = useKnownCities();
  const form = useFormik({
    initialValues,
    validationSchema: tripFormSchema,
    onSubmit: (values) => onSubmit(parseFormValues(values)).then(playConfirmationHaptic, showError),
  });
  useDiscardPrompt(form.dirty && !form.isSubmitting);
  const { values, setValues, setFieldValue, handleChange } = form;

  /** An empty field reports its error only after a submit attempt. */
  function getFieldError(name: keyof TripFormValues): string | undefined {
    return form.submitCount > 0 || values[name] ? form.errors[name] : undefined;
  }

  const dateErrors = { startDate: getFieldError('startDate'), endDate: getFieldError('endDate') };

  function renderFooterSummary(): ReactNode {
    if (form.submitCount > 0 && !form.isValid)
      return <FieldError error={getErrorCodeText('invalid_input')} />;
    return <AudienceSummary visibility={values.visibility} circleId={values.circleId} />;
  }

  return (
    <StackScreen
      variant="close"
      title={title}
      footer={
        <>
          {hasFooterSummary && renderFooterSummary()}
          <Button
            label={submitLabel ?? t('save')}
            isLoading={form.isSubmitting}
            onPress={form.handleSubmit}
          />
          {secondaryAction && (
            <Button variant="text" isCompact isDisabled={form.isSubmitting} {...secondaryAction} />
          )}
        </>
      }
    >
      {header}
      <CityField
        label={t('destination')}
        value={values.city}
        knownCities={knownCities}
        error={getFieldError('city')}
        onChange={(city) => setValues(applyCity(values, city))}
      />
      <View style={styles.dateRow}>
        {(['startDate', 'endDate'] as const).map((name) => (
          <DateTimeField
            key={name}
            mode="date"
            label={t(name)}
            placeholder={t('chooseDate')}
            value={values[name]}
            defaultValue={values.startDate ?? values.endDate ?? today}
            error={dateErrors[name]}
            onChange={(date) => setFieldValue(name, date)}
            style={styles.dateField}
          />
        ))}
      </View>
      <PresenceNotice cityId={values.city?.id} startDate={values.startDate} endDate={values.endDate} />
      <TextField
        label={t('title')}
        placeholder={t('titlePlaceholder')}
        value={values.title}
        error={getFieldError('title')}
        onChangeText={handleChange('title')}
        enterKeyHint="done"
        trailing={<CharacterCounter text={values.title} maxLength={MAX_TITLE_LENGTH} />}
      />
      <VisibilityField
        value={values}
        error={form.errors.circleId}
        onChange={(audience) => setValues({ ...values, ...audience })}
      />
      <TextField
        multiline
        label={t('notes')}
        placeholder={t('notesPlaceholder')}
        value={values.notes}
        error={getFieldError('notes')}
        onChangeText={handleChange('notes')}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', gap: 10 },
  dateField: { flex: 1 },
});
