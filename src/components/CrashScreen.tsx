import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode } from 'react';
import { type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { StatusMessage } from './StatusMessage';
import { createStylesHook } from '../theme/createStylesHook';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'crash' });
  const styles = useStyles();
  return (
    <View style={styles.screen} onLayout={() => hideSplashScreen()}>
      <StatusMessage icon="construct" title={t('title')} message={t('message')}>
        <Button label={t('action')} onPress={resetErrorBoundary} />
      </StatusMessage>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
