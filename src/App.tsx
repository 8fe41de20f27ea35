import { type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from './components/CrashScreen';
import { DialogHost } from './components/DialogHost';
import { MessageHost } from './components/MessageHost';
import { i18n } from './i18n/i18n';
import { NavigationRoot } from './navigation/NavigationRoot';
import { type DeviceServices, ServicesContext } from './services/DeviceServices';
import { AccountProvider } from './sync/AccountProvider';
import { ThemeProvider } from './theme/ThemeProvider';
import { useAppFonts } from './theme/useAppFonts';

export function App({ services }: { services: DeviceServices }): ReactNode {
  const areFontsReady = useAppFonts();
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <AccountProvider>{areFontsReady && <NavigationRoot />}</AccountProvider>
                </ErrorBoundary>
                <DialogHost />
                <MessageHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
