import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { PagedList } from '../../../components/PagedList';
import { Sheet } from '../../../components/Sheet';
import { StatusMessage } from '../../../components/StatusMessage';
import { formatDay } from '../../../utils/dateFormats';
import { type OverlapIndex } from '../../overlaps/overlapIndex';
import { TripCard } from '../../trips/components/TripCard';
import { formatTripCounts } from '../calendarTexts';
import { type DayLayout } from '../monthLayout';

interface DaySheetProps {
  day: DayLayout;
  overlapIndex: OverlapIndex;
  /** False while a filter, a pending request or a failed one may leave trips out. */
  hasAllTrips: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function DaySheet({ day, overlapIndex, hasAllTrips, isOpen, onClose }: DaySheetProps): ReactNode {
  const { t } = useTranslation('calendar', { keyPrefix: 'day' });
  const navigation = useNavigation();
  const range = { startDate: day.date, endDate: day.date };
  const isEmpty = day.trips.length === 0;
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={formatDay(day.date)}
      subtitle={isEmpty ? undefined : formatTripCounts(day.trips, overlapIndex, range)}
      footer={
        <Button
          icon="add"
          label={t('addTrip')}
          onPress={() => navigation.navigate('AddTrip', { prefill: range })}
        />
      }
    >
      {isEmpty ? (
        <StatusMessage
          icon="sunny"
          title={t('emptyTitle')}
          message={t(hasAllTrips ? 'empty' : 'emptyPartial')}
        />
      ) : (
        <PagedList
          items={day.trips}
          renderItem={(trip) => <TripCard key={trip.id} trip={trip} overlapIndex={overlapIndex} />}
        />
      )}
    </Sheet>
  );
}
