import { type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ManualTripButton } from './ManualTripButton';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';

/** A whole screen with one message. Its last button opens the trip form. */
export function CalendarImportMessage({
  children,
  ...messageProps
}: ComponentProps<typeof StatusMessage>): ReactNode {
  const { t } = useTranslation('calendarImport');
  return (
    <StackScreen title={t('title')} isCentered>
      <StatusMessage {...messageProps}>
        {children}
        <ManualTripButton variant={children ? 'text' : 'primary'} />
      </StatusMessage>
    </StackScreen>
  );
}
