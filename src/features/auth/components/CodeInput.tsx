import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BareTextInput } from '../../../components/BareTextInput';
import { createStylesHook } from '../../../theme/createStylesHook';
import { getNextSignInCode, SIGN_IN_CODE_LENGTH } from '../signInCode';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Draws one box per digit under a single invisible input, which keeps paste and autofill working. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText variant="sheetTitle" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <BareTextInput
        aria-label={t('verifyCode.label')}
        value={code}
        onChangeText={(text) => onChange(getNextSignInCode(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.link },
  invalidBox: { borderColor: colors.error },
  // iOS sends no touches to a view below opacity 0.01. The tiny font makes every tap land after the last digit.
  input: { opacity: 0.02, color: 'transparent', fontSize: 1 },
}));
