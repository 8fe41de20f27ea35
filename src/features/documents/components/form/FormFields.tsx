import { useField } from 'formik';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DateTimeField } from '../../../../components/DateTimeField';
import { IconButton } from '../../../../components/IconButton';
import { TextField, type TextFieldProps } from '../../../../components/TextField';
import { type en } from '../../../../i18n/en';

const DEFAULT_TIME = '12:00';
const MIN_COLUMN_WIDTH = 130;

interface FieldPath {
  /** The key of the value, and of its label. */
  name: keyof typeof en.documents.fields;
  /** The Formik path of the object that holds the value, with a trailing dot. */
  prefix?: string;
}

interface BoundField {
  label: string;
  value: string | null;
  error: string | undefined;
  setValue: (value: string | null) => void;
}

function useBoundField({ name, prefix = '' }: FieldPath): BoundField {
  const { t } = useTranslation('documents', { keyPrefix: 'fields' });
  const [{ value }, { error }, { setValue }] = useField<string | null>(prefix + name);
  return { label: t(name), value, error, setValue };
}

type FormTextFieldProps = FieldPath & Omit<TextFieldProps, 'label'>;

export function FormTextField({ name, prefix, ...inputProps }: FormTextFieldProps): ReactNode {
  const { value, setValue, ...fieldProps } = useBoundField({ name, prefix });
  return (
    <TextField
      value={value ?? ''}
      onChangeText={setValue}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
      {...inputProps}
    />
  );
}

export function FormCodeField(props: FormTextFieldProps): ReactNode {
  return <FormTextField autoCapitalize="characters" {...props} />;
}

/** `defaultDate` is where the picker opens while the field is empty. */
export function FormDateField({ defaultDate, ...path }: FieldPath & { defaultDate: string }): ReactNode {
  return <ClearablePicker path={path} mode="date" defaultValue={defaultDate} />;
}

export function FormTimeField({
  defaultTime,
  ...path
}: FieldPath & { defaultTime?: string | null }): ReactNode {
  return <ClearablePicker path={path} mode="time" defaultValue={defaultTime ?? DEFAULT_TIME} />;
}

interface ClearablePickerProps {
  path: FieldPath;
  mode: 'date' | 'time';
  defaultValue: string;
}

function ClearablePicker({ path, ...pickerProps }: ClearablePickerProps): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'form' });
  const { setValue, ...fieldProps } = useBoundField(path);
  // The clear button is a sibling of the field, because a screen reader cannot reach a nested button.
  return (
    <View>
      <DateTimeField placeholder={t('choose')} onChange={setValue} {...fieldProps} {...pickerProps} />
      {fieldProps.value !== null && (
        <View style={styles.clearButton}>
          <IconButton
            variant="plain"
            icon="close-outline"
            color="textMuted"
            accessibilityLabel={t('clear', { label: fieldProps.label })}
            onPress={() => setValue(null)}
          />
        </View>
      )}
    </View>
  );
}

/** Places its fields side by side, or one below the other when the text is enlarged. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={{ flexGrow: 1, flexBasis }}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: 12 },
  clearButton: { position: 'absolute', top: 18, right: -4 },
});
