import { StackActions, useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';

/** A whole screen with one message. It always offers the trip form as a way forward. */
export function CalendarImportMessage({
  children,
  ...messageProps
}: ComponentProps<typeof StatusMessage>): ReactNode {
  const { t } = useTranslation('calendarImport');
  const navigation = useNavigation();
  return (
    <StackScreen title={t('title')} isCentered>
      <StatusMessage {...messageProps}>
        {children}
        <Button
          variant={children ? 'text' : 'primary'}
          label={t('addManually')}
          onPress={() => navigation.dispatch(StackActions.replace('AddTrip'))}
        />
      </StatusMessage>
    </StackScreen>
  );
}
