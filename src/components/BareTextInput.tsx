import { type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { useAppTheme } from '../theme/theme';
import { fontFamilies } from '../theme/typography';

/** A themed input with no border. Its parent draws the frame and the focus state. */
export function BareTextInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { colors, dark } = useAppTheme();
  const styles = useStyles();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.link}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minWidth: 0,
    minHeight: 22,
    padding: 0,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
