import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from './EmailField';
import { SubmitButton } from './RequestFeedback';
import { StepHeading } from './StepHeading';
import { StackScreen } from '../../../components/StackScreen';
import { useEmailForm } from '../hooks/useEmailForm';
import { useJoinWaitlist } from '../hooks/useEmailRequests';
import { useSignupStore } from '../signupStore';

interface WaitlistFormProps {
  title: string;
  message: string;
  autoFocus?: boolean;
  /** Content above the title. */
  header?: ReactNode;
  /** Content below the submit button. */
  footer?: ReactNode;
}

/** A whole screen: heading, e-mail field and the submit button. */
export function WaitlistForm({ title, message, autoFocus, header, footer }: WaitlistFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const verifiedEmail = useSignupStore((state) => state.identity?.email);
  const joinWaitlist = useJoinWaitlist();
  const form = useEmailForm(verifiedEmail, joinWaitlist.mutate);
  return (
    <StackScreen
      footer={
        <>
          <SubmitButton label={t('joinWaitlist')} request={joinWaitlist} onPress={form.handleSubmit} />
          {footer}
        </>
      }
    >
      {header}
      <StepHeading title={title} message={message} />
      <EmailField form={form} autoFocus={autoFocus} />
    </StackScreen>
  );
}
