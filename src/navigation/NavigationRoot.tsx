import { DefaultTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useMemo } from 'react';
import { Linking } from 'react-native';

import { RootStack } from './RootStack';
import { API_URL } from '../api/client';
import { SheetHost } from '../components/SheetHost';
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
      // The default has a 150 ms timeout, which drops the launch link on a slow cold start.
      getInitialURL: () => Linking.getInitialURL(),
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
      <SheetHost>
        <RootStack />
      </SheetHost>
    </NavigationContainer>
  );
}
