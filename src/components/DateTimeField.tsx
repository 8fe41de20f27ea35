import { type ReactNode } from 'react';

import { PickerField, type PickerFieldProps } from './PickerField';
import { useDisclosure } from '../hooks/useDisclosure';
import { useServices } from '../services/DeviceServices';
import { formatDay, formatTime } from '../utils/dateFormats';

interface DateTimeFieldProps extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  /** Values are YYYY-MM-DD in "date" mode and HH:MM in "time" mode. */
  mode: 'date' | 'time';
  value: string | null;
  /** Where the picker opens while `value` is null. */
  defaultValue: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  value,
  defaultValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const picker = useDisclosure();
  const formatValue = mode === 'date' ? formatDay : formatTime;

  function selectValue(selectedValue: string): void {
    picker.close();
    onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        valueText={value === null ? null : formatValue(value)}
        onPress={picker.open}
        {...fieldProps}
      />
      <DateTimePicker
        isOpen={picker.isOpen}
        title={fieldProps.label}
        mode={mode}
        initialValue={value ?? defaultValue}
        onSelect={selectValue}
        onClose={picker.close}
      />
    </>
  );
}
