import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TypeFields } from './TypeFields';
import { Button } from '../../../../components/Button';
import { confirmAction } from '../../../../components/dialogs';
import { FieldError } from '../../../../components/FieldFrame';
import { playConfirmationHaptic, showError } from '../../../../components/messages';
import { StackScreen } from '../../../../components/StackScreen';
import { useDiscardPrompt } from '../../../../hooks/useDiscardPrompt';
import { getErrorCodeText } from '../../../../i18n/getErrorText';
import { MissingTrip } from '../../../trips/components/MissingTrip';
import { useOwnTrips } from '../../../trips/hooks/useTrips';
import { createDocumentContent, createFormValues, FIELD_SCHEMAS } from '../../documentFields';
import { type DocumentContent } from '../../documentTypes';

/** A destructive action at the end of the form, with the texts of its confirmation dialog. */
interface Removal {
  label: string;
  title: string;
  message: string;
  onConfirm: () => Promise<void>;
}

interface DocumentFormProps {
  title: string;
  tripId: string;
  initialContent: DocumentContent;
  /** Whether leaving would lose a picked file, even though no field has changed. */
  hasUnsavedFile?: boolean;
  /** Content above the fields. */
  header: ReactNode;
  onSubmit: (content: DocumentContent) => Promise<void>;
  removal?: Removal;
}

/** A whole screen. It closes after `onSubmit` or the removal resolves, and keeps its values if they reject. */
export function DocumentForm({
  title,
  tripId,
  initialContent,
  hasUnsavedFile = false,
  header,
  onSubmit,
  removal,
}: DocumentFormProps): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const trip = useOwnTrips().trips.find(({ id }) => id === tripId);
  const [isRemoving, setIsRemoving] = useState(false);
  const { type } = initialContent;
  const form = useFormik({
    initialValues: createFormValues(initialContent),
    validationSchema: FIELD_SCHEMAS[type],
    onSubmit: (values) => onSubmit(createDocumentContent(type, values)).then(closeScreen, showError),
  });
  useDiscardPrompt(Boolean(trip) && (form.dirty || hasUnsavedFile) && !form.isSubmitting && !isRemoving);

  function closeScreen(): void {
    playConfirmationHaptic();
    navigation.goBack();
  }

  async function confirmRemoval({ label, onConfirm, ...dialogTexts }: Removal): Promise<void> {
    if (!(await confirmAction({ icon: 'trash', confirmLabel: label, ...dialogTexts }))) return;
    setIsRemoving(true);
    await onConfirm().then(closeScreen, showError);
    setIsRemoving(false);
  }

  if (!trip) return <MissingTrip />;
  const footer = (
    <>
      {/* The invalid field may have scrolled out of view. */}
      {form.submitCount > 0 && !form.isValid && <FieldError error={getErrorCodeText('invalid_input')} />}
      <Button label={t('form.save')} isLoading={form.isSubmitting} onPress={form.handleSubmit} />
    </>
  );
  return (
    <StackScreen variant="close" title={title} footer={footer}>
      {header}
      <FormikProvider value={form}>
        <TypeFields type={type} trip={trip} />
      </FormikProvider>
      {removal && (
        <Button
          variant="destructiveText"
          icon="trash-outline"
          label={removal.label}
          isLoading={isRemoving}
          onPress={() => confirmRemoval(removal)}
        />
      )}
    </StackScreen>
  );
}
