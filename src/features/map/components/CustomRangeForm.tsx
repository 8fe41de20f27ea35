import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/DateTimeField';
import { Notice } from '../../../components/Notice';
import { useToday } from '../../../hooks/useToday';
import { getErrorCodeText } from '../../../i18n/getErrorText';
import { getFriendTripsStartDate } from '../../../sync/offlineQueries';
import { formatDay } from '../../../utils/dateFormats';
import { type DateRange } from '../../../utils/dates';

interface CustomRangeFormProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
}

export function CustomRangeForm({ initialRange, onSubmit }: CustomRangeFormProps): ReactNode {
  const { t } = useTranslation('map', { keyPrefix: 'dates' });
  const friendTripsStartDate = getFriendTripsStartDate(useToday());
  const [range, setRange] = useState(initialRange);
  const isReversed = range.endDate < range.startDate;
  return (
    <>
      <View style={styles.fields}>
        {(['startDate', 'endDate'] as const).map((name) => (
          <DateTimeField
            key={name}
            mode="date"
            label={t(name)}
            placeholder={t('choose')}
            value={range[name]}
            defaultValue={range[name]}
            error={isReversed && name === 'endDate' ? getErrorCodeText('end_before_start') : undefined}
            onChange={(date) => setRange({ ...range, [name]: date })}
            style={styles.field}
          />
        ))}
      </View>
      {range.startDate < friendTripsStartDate && (
        <Notice
          icon="information-circle-outline"
          message={t('pastLimit', { date: formatDay(friendTripsStartDate) })}
        />
      )}
      <Button label={t('apply')} isDisabled={isReversed} onPress={() => onSubmit(range)} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 10, marginBottom: 4 },
  field: { flex: 1 },
});
