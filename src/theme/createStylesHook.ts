import { StyleSheet } from 'react-native';

import { type AppTheme, useAppTheme } from './theme';

/** Returns a hook for the style sheet of the current colour scheme, which is built on first use. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: AppTheme['colors']) => Styles,
): () => Styles {
  const stylesByScheme: { light?: Styles; dark?: Styles } = {};

  function getStyles({ colors, dark }: AppTheme): Styles {
    return (stylesByScheme[dark ? 'dark' : 'light'] ??= StyleSheet.create(buildStyles(colors)));
  }

  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
