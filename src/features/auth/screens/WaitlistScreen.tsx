import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StepHeading } from '../components/StepHeading';
import { WaitlistForm } from '../components/WaitlistForm';

export function WaitlistScreen(): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'waitlist' });
  return <WaitlistForm autoFocus heading={<StepHeading title={t('title')} message={t('message')} />} />;
}
