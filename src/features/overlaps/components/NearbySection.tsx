import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { CollapsibleGroup } from '../../../components/CollapsibleGroup';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { formatDateRange } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { useUnits } from '../../profile/hooks/useProfile';
import { getOwner, type LocalTrip } from '../../trips/localTrips';
import { useNearbyTrips } from '../hooks/useNearbyTrips';
import { formatNearbyTitle } from '../overlapTexts';

export function NearbySection({ trip }: { trip: LocalTrip }): ReactNode {
  const { t } = useTranslation('overlaps');
  const navigation = useNavigation();
  const units = useUnits();
  const nearbyTrips = useNearbyTrips(trip);

  if (nearbyTrips.length === 0) return null;
  return (
    <Section title={t('nearby.title')}>
      <CollapsibleGroup>
        {nearbyTrips.map((nearby) => (
          <ListRow
            key={nearby.trip.id}
            leading={<Avatar person={getOwner(nearby.trip)} />}
            title={formatNearbyTitle(nearby, units)}
            subtitle={joinDetails(nearby.trip.city.name, formatDateRange(nearby.trip))}
            onPress={() => navigation.navigate('TripDetail', { tripId: nearby.trip.id }, { pop: true })}
          />
        ))}
      </CollapsibleGroup>
    </Section>
  );
}
