import { useTheme } from 'react-native-paper';

import { type ColorName, darkColors, lightColors } from './colors';
import { darkPersonPalette, lightPersonPalette, type PersonPalette } from './personColors';

/** Not based on Paper's MD3 themes: its Babel plugin cannot map their import, and bundles the whole library. */
export interface AppTheme {
  dark: boolean;
  colors: Record<ColorName, string>;
  personPalette: PersonPalette;
}

export const lightTheme: AppTheme = { dark: false, colors: lightColors, personPalette: lightPersonPalette };

export const darkTheme: AppTheme = { dark: true, colors: darkColors, personPalette: darkPersonPalette };

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
