import { StyleSheet } from 'react-native';

import { type AppTheme, darkTheme, lightTheme, useAppTheme } from './theme';

/** Builds a style sheet for each colour scheme and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: AppTheme['colors']) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme.colors));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme.colors));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
