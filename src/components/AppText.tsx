import { type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName } from '../theme/colors';
import { useAppTheme } from '../theme/theme';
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
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
