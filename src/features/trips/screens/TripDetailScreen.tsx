import { type ReactNode } from 'react';

import { type ScreenProps } from '../../../types/navigation';
import { FriendTripDetail } from '../components/FriendTripDetail';
import { OwnTripDetail } from '../components/OwnTripDetail';
import { TripPlaceholder } from '../components/TripPlaceholder';
import { useTrip } from '../hooks/useTrip';
import { isOwnTrip } from '../localTrips';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactNode {
  const result = useTrip(route.params.tripId);
  if (result.status !== 'found') return <TripPlaceholder result={result} />;
  return isOwnTrip(result.trip) ? (
    <OwnTripDetail trip={result.trip} />
  ) : (
    <FriendTripDetail trip={result.trip} />
  );
}
