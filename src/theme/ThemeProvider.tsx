import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from './theme';
import { fontAssets } from './typography';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });

  // The native window shows behind screen transitions and the keyboard.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <PaperProvider theme={theme}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  );
}
