import { type ReactNode, useRef, useState } from 'react';
import { Pressable, StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';

import { BareTextInput } from './BareTextInput';
import { FieldError, FieldFrame, type FieldProps } from './FieldFrame';

export type TextFieldProps = FieldProps & Omit<TextInputProps, 'onFocus' | 'onBlur'>;

export function TextField({ label, error, icon, trailing, style, ...inputProps }: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()}>
        <FieldFrame label={label} error={error} icon={icon} trailing={trailing} isFocused={isFocused}>
          <BareTextInput
            ref={inputRef}
            aria-label={label}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[inputProps.multiline && styles.multiline, style]}
            {...inputProps}
          />
        </FieldFrame>
      </Pressable>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 64, maxHeight: 220, textAlignVertical: 'top' } });
