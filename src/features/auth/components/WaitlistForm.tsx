import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from './EmailField';
import { SubmitButton } from './RequestFeedback';
import { StackScreen } from '../../../components/StackScreen';
import { useEmailForm } from '../hooks/useEmailForm';
import { useJoinWaitlist } from '../hooks/useEmailRequests';
import { useSignupStore } from '../signupStore';

interface WaitlistFormProps {
  heading: ReactNode;
  autoFocus?: boolean;
  /** Content below the submit button. */
  footer?: ReactNode;
}

/** A whole screen: heading, e-mail field and the submit button. */
export function WaitlistForm({ heading, autoFocus, footer }: WaitlistFormProps): ReactNode {
  const { t } = useTranslation('auth');
  const verifiedEmail = useSignupStore((state) => state.identity?.email);
  const joinWaitlist = useJoinWaitlist();
  const form = useEmailForm({
    initialEmail: verifiedEmail,
    isPending: joinWaitlist.isPending,
    onSubmit: joinWaitlist.mutate,
  });
  return (
    <StackScreen
      footer={
        <>
          <SubmitButton label={t('joinWaitlist')} request={joinWaitlist} onPress={form.handleSubmit} />
          {footer}
        </>
      }
    >
      {heading}
      <EmailField form={form} autoFocus={autoFocus} />
    </StackScreen>
  );
}
