import { type ReactNode, useState } from 'react';
import { Calendar } from 'react-native-calendars';

import { Button } from '../../src/components/Button';
import { Icon } from '../../src/components/Icon';
import { Sheet } from '../../src/components/Sheet';
import { type DateTimePickerProps } from '../../src/services/dateTimePicker';
import { radii } from '../../src/theme/metrics';
import { useAppTheme } from '../../src/theme/theme';
import { fontFamilies } from '../../src/theme/typography';

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <PickerContent {...props} />
    </Sheet>
  );
}

function PickerContent({ mode, initialValue, onSelect }: DateTimePickerProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <>
      {mode === 'date' && (
        <div data-stand-in>
          <Calendar
            current={initialValue}
            firstDay={1}
            showSixWeeks
            markedDates={{ [value]: { selected: true } }}
            onDayPress={(day) => setValue(day.dateString)}
            renderArrow={(direction) => (
              <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} color="link" />
            )}
            theme={{
              calendarBackground: colors.surface,
              monthTextColor: colors.text,
              dayTextColor: colors.text,
              textDisabledColor: colors.textMuted,
              textSectionTitleColor: colors.textSecondary,
              todayTextColor: colors.link,
              selectedDayBackgroundColor: colors.primary,
              selectedDayTextColor: colors.onPrimary,
              textMonthFontFamily: fontFamilies.bold,
              textDayFontFamily: fontFamilies.medium,
              textDayHeaderFontFamily: fontFamilies.medium,
            }}
          />
        </div>
      )}
      <input
        aria-label={`Type a ${mode}`}
        type={mode}
        max="2199-12-31"
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={{
          padding: 14,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radii.input,
          font: `16px ${fontFamilies.medium}`,
          color: colors.text,
          background: colors.surface,
          colorScheme: dark ? 'dark' : 'light',
        }}
      />
      <Button label="Done" isDisabled={value === ''} onPress={() => onSelect(value)} />
    </>
  );
}
