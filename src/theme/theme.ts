import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { type ColorName, darkColors, lightColors } from './colors';
import { darkPersonPalette, lightPersonPalette, type PersonPalette } from './personColors';
import { fontFamilies } from './typography';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Record<ColorName, string>;
  personPalette: PersonPalette;
}

const fonts = configureFonts({ config: { fontFamily: fontFamilies.regular } });

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  fonts,
  colors: { ...MD3LightTheme.colors, ...lightColors },
  personPalette: lightPersonPalette,
};

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  fonts,
  colors: { ...MD3DarkTheme.colors, ...darkColors },
  personPalette: darkPersonPalette,
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
