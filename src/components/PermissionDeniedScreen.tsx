import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { StackScreen } from './StackScreen';
import { StatusMessage } from './StatusMessage';
import { useOpenSettings } from '../hooks/useOpenSettings';

interface PermissionDeniedScreenProps {
  screenTitle: string;
  title: string;
  message: string;
  /** Buttons below "Open Settings". */
  children?: ReactNode;
}

export function PermissionDeniedScreen({
  screenTitle,
  title,
  message,
  children,
}: PermissionDeniedScreenProps): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  return (
    <StackScreen title={screenTitle} isCentered>
      <StatusMessage icon="lock-closed" tone="neutral" title={title} message={message}>
        <Button icon="settings-outline" label={t('openSettings')} onPress={openSettings} />
        {children}
      </StatusMessage>
    </StackScreen>
  );
}
