import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPinTitle } from './PinMap';
import { type City } from '../../../api/types';
import { PagedList } from '../../../components/PagedList';
import { Sheet } from '../../../components/Sheet';
import { compareStartDates } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { MessageButton } from '../../overlaps/components/MessageButton';
import { type OverlapIndex } from '../../overlaps/overlapIndex';
import { TripCard } from '../../trips/components/TripCard';
import { type CityGroup } from '../cityGroups';
import { type DateFilter } from '../dateFilter';

interface TripSummarySheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The city of the pressed pin. */
  city: City;
  /** The current groups of that pin. A group disappears when its last trip is deleted or hidden. */
  groups: CityGroup[];
  dateFilter: DateFilter;
  overlapIndex: OverlapIndex;
}

export function TripSummarySheet({
  city,
  groups,
  dateFilter,
  overlapIndex,
  ...sheetProps
}: TripSummarySheetProps): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const trips = groups.flatMap((group) => group.trips).sort(compareStartDates);
  const otherCityCount = groups.filter((group) => group.city.id !== city.id).length;
  const summary = t(`summary.${dateFilter.kind}`, { trips: t('common:tripCount', { count: trips.length }) });
  const [overlap] = groups.flatMap((group) => group.overlaps);
  const visit = trips.find((trip) => overlapIndex.visitTripIds.has(trip.id));

  return (
    <Sheet
      title={formatPinTitle(city.name, otherCityCount)}
      subtitle={joinDetails(otherCityCount === 0 && city.countryName, summary)}
      footer={overlap ? <MessageButton overlap={overlap} /> : visit && <MessageButton visit={visit} />}
      {...sheetProps}
    >
      <PagedList
        items={trips}
        renderItem={(trip) => (
          <TripCard
            key={trip.id}
            trip={trip}
            overlapIndex={overlapIndex}
            context={otherCityCount === 0 ? 'city' : undefined}
          />
        )}
      />
    </Sheet>
  );
}
