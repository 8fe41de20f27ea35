import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { i18n } from '../../../i18n/i18n';
import { lightTheme } from '../../../theme/theme';
import { type DateTimePickerProps } from '../../dateTimePicker';
import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const SELECTIONS = [
  ['date', '2027-06-06T00:00', '2027-06-06'],
  ['date', '2027-06-06T23:59', '2027-06-06'],
  ['time', '2020-01-01T08:55', '08:55'],
] as const;

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <PaperProvider theme={lightTheme}>{children}</PaperProvider>
    </I18nextProvider>
  );
}

async function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const props: DateTimePickerProps = {
    isOpen: true,
    title: 'Start date',
    mode: 'date',
    initialValue: '2027-06-03',
    onSelect: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  await renderAsync(<DateTimePicker {...props} />, { wrapper: Providers });
  return props;
}

function getNativeOptions() {
  const nativeMock =
    Platform.OS === 'android' ? jest.mocked(DateTimePickerAndroid.open) : jest.mocked(NativePicker);
  return nativeMock.mock.lastCall?.[0];
}

async function changeNativeValue(localDateTime: string) {
  await act(async () => getNativeOptions()?.onValueChange?.(CHANGE_EVENT, new Date(localDateTime)));
}

beforeEach(() => jest.clearAllMocks());

describe.each(['android', 'ios'] as const)('opening on %s', (platform) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('shows nothing while closed', async () => {
    await renderPicker({ isOpen: false });

    expect(getNativeOptions()).toBeUndefined();
  });

  it("starts on the initial date in the device's time zone", async () => {
    await renderPicker();

    expect(getNativeOptions()?.value.toDateString()).toBe('Thu Jun 03 2027');
  });

  it('starts at the initial wall-clock time', async () => {
    await renderPicker({ mode: 'time', initialValue: '02:30' });

    expect(getNativeOptions()?.value.toTimeString()).toMatch(/^02:30/);
  });
});

describe('the Android dialog', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it.each(SELECTIONS)('in %s mode reports local %s as %s', async (mode, localDateTime, expected) => {
    const { onSelect } = await renderPicker({ mode, initialValue: mode === 'date' ? '2027-06-03' : '12:00' });

    await changeNativeValue(localDateTime);

    expect(onSelect).toHaveBeenCalledWith(expected);
  });

  it('closes without a value when dismissed', async () => {
    const { onSelect, onClose } = await renderPicker();

    getNativeOptions()?.onDismiss?.();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onSelect).not.toHaveBeenCalled();
  });

  it('does not reopen when its callbacks change', async () => {
    const props = await renderPicker();

    await screen.rerenderAsync(<DateTimePicker {...props} onSelect={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('the iOS sheet', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it.each(SELECTIONS)('in %s mode reports local %s as %s', async (mode, localDateTime, expected) => {
    const { onSelect } = await renderPicker({ mode, initialValue: mode === 'date' ? '2027-06-03' : '12:00' });
    await changeNativeValue(localDateTime);

    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect).toHaveBeenCalledWith(expected);
  });

  it('reports the initial date when the user changes nothing', async () => {
    const { onSelect } = await renderPicker();

    await userEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect).toHaveBeenCalledWith('2027-06-03');
  });

  it('discards the change when closed', async () => {
    const { onSelect, onClose } = await renderPicker();
    await changeNativeValue('2027-06-06T12:00');

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onSelect).not.toHaveBeenCalled();
  });
});
