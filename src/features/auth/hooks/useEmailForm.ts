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

export function useEmailForm(initialEmail: string | undefined, onSubmit: (email: string) => void): EmailForm {
  return useFormik({
    initialValues: { email: initialEmail ?? '' },
    validationSchema: emailFormSchema,
    onSubmit: ({ email }) => onSubmit(email.trim()),
  });
}
