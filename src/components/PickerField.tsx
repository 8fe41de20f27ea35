import { type ReactNode } from 'react';
import { Keyboard, type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { FieldError, FieldFrame, type FieldProps } from './FieldFrame';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldProps {
  /** The formatted value, or null while nothing is chosen. */
  valueText: string | null;
  placeholder: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({
  valueText,
  placeholder,
  onPress,
  style,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const text = valueText ?? placeholder;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={style}>
      <Touchable aria-label={`${fieldProps.label}: ${text}`} onPress={openPicker}>
        <FieldFrame {...fieldProps}>
          <AppText weight="medium" color={valueText === null ? 'textMuted' : 'text'} numberOfLines={2}>
            {text}
          </AppText>
        </FieldFrame>
      </Touchable>
      <FieldError error={fieldProps.error} />
    </View>
  );
}
