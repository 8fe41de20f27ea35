import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useMemo } from 'react';
import { Portal } from 'react-native-paper';

import { RootStack } from './RootStack';
import { API_URL } from '../api/client';
import { useSessionControls } from '../sync/AccountContext';
import { useAppTheme } from '../theme/theme';
import { type RootStackParamList } from '../types/navigation';

export function NavigationRoot(): ReactNode {
  const { colors, dark } = useAppTheme();
  const isSignedIn = useSessionControls().account !== null;

  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors, dark],
  );
  const linking = useMemo<LinkingOptions<RootStackParamList>>(
    () => ({
      prefixes: ['coincide://', API_URL],
      config: {
        initialRouteName: isSignedIn ? 'Tabs' : 'Welcome',
        screens: { Invite: 'i/:code', TripDetail: 'trips/:tripId' },
      },
    }),
    [isSignedIn],
  );

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <Portal.Host>
        <RootStack />
      </Portal.Host>
    </NavigationContainer>
  );
}
