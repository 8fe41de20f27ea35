import { type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName } from '../theme/colors';
import { createStylesHook } from '../theme/createStylesHook';
import { fontFamilies, textVariants } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: keyof typeof textVariants;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        variantStyles[variant],
        colorStyles[color],
        isCentered ? styles.centered : styles.leftAligned,
        weight && weightStyles[weight],
        style,
      ]}
      {...textProps}
    />
  );
}

/** Returns one style for each entry of `values`, which sets `property` to the entry's value. */
function buildStyles(property: 'color' | 'fontFamily', values: object): Record<string, TextStyle> {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { [property]: value }]));
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' }, leftAligned: { textAlign: 'left' } });
const variantStyles = StyleSheet.create(textVariants);
const weightStyles = StyleSheet.create(buildStyles('fontFamily', fontFamilies));
const useColorStyles = createStylesHook((colors) => buildStyles('color', colors));
