import { type FormikProps, useFormik } from 'formik';
import { object, string } from 'yup';

import { i18n } from '../../../i18n/i18n';

export type EmailForm = FormikProps<{ email: string }>;

// Yup's email() accepts a domain without a dot and rejects international addresses. The server does neither.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

const t = i18n.getFixedT(null, 'auth', 'email');

const emailFormSchema = object({
  email: string().trim().required(t('required')).matches(EMAIL_PATTERN, t('invalid')),
});

interface EmailFormOptions {
  initialEmail: string | undefined;
  /** Ignores submits, which the keyboard's Send key can trigger while the submit button is disabled. */
  isPending: boolean;
  onSubmit: (email: string) => void;
}

export function useEmailForm({ initialEmail, isPending, onSubmit }: EmailFormOptions): EmailForm {
  return useFormik({
    initialValues: { email: initialEmail ?? '' },
    validationSchema: emailFormSchema,
    onSubmit({ email }) {
      if (!isPending) onSubmit(email.trim());
    },
  });
}
