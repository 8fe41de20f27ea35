import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './Button';
import { type IconName } from './Icon';
import { StackScreen } from './StackScreen';
import { StatusMessage } from './StatusMessage';

interface UnavailableScreenProps {
  icon: IconName;
  title: string;
  message: string;
  /** Defaults to "Go back". */
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Replaces a screen whose resource was deleted or is no longer accessible. */
export function UnavailableScreen({ action, ...messageProps }: UnavailableScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen isCentered>
      <StatusMessage tone="neutral" {...messageProps}>
        <Button label={t('goBack')} onPress={navigation.goBack} {...action} />
      </StatusMessage>
    </StackScreen>
  );
}
