export interface DateTimePickerProps {
  isOpen: boolean;
  title: string;
  /** Values are YYYY-MM-DD in "date" mode and HH:MM in "time" mode. */
  mode: 'date' | 'time';
  initialValue: string;
  onSelect: (value: string) => void;
  onClose: () => void;
}
