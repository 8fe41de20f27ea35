import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useAppTheme } from '../../theme/theme';
import { getDeviceDate } from '../../utils/dates';
import { type DateTimePickerProps } from '../dateTimePicker';

type Mode = DateTimePickerProps['mode'];

// The picker works in the device's time zone. Noon and 1 January avoid daylight saving transitions.
function parseValue(mode: Mode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `2020-01-01T${value}`);
}

function formatValue(mode: Mode, instant: Date): string {
  return mode === 'date' ? getDeviceDate(instant) : lightFormat(instant, 'HH:mm');
}

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  if (Platform.OS === 'android') return props.isOpen && <AndroidDialog {...props} />;
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <IosPicker {...props} />
    </Sheet>
  );
}

function AndroidDialog({ mode, initialValue, onSelect, onClose }: DateTimePickerProps): null {
  // The declarative component reopens the dialog, and resets its selection, whenever a callback changes.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, initialValue),
      onValueChange: (_event, instant) => onSelect(formatValue(mode, instant)),
      onDismiss: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({ mode, initialValue, onSelect }: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const [instant, setInstant] = useState(() => parseValue(mode, initialValue));
  return (
    <>
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={instant}
        onValueChange={(_event, nextInstant) => setInstant(nextInstant)}
        accentColor={theme.colors.link}
        themeVariant={theme.dark ? 'dark' : 'light'}
        style={styles.picker}
      />
      <Button label={t('done')} onPress={() => onSelect(formatValue(mode, instant))} />
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
