import { type ReactNode } from 'react';

import { PlaceholderScreen } from '../../../components/PlaceholderScreen';
import { Skeleton } from '../../../components/Skeleton';
import { type ScreenProps } from '../../../types/navigation';
import { FriendTripDetail } from '../components/FriendTripDetail';
import { MissingTrip } from '../components/MissingTrip';
import { OwnTripDetail } from '../components/OwnTripDetail';
import { useTrip } from '../hooks/useTrip';
import { isOwnTrip } from '../localTrips';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactNode {
  const result = useTrip(route.params.tripId);
  if (result.status === 'unavailable') return <MissingTrip />;
  if (result.status === 'notLoaded') {
    return (
      <PlaceholderScreen skeleton={<Skeleton shape="card" />} error={result.error} onRetry={result.refetch} />
    );
  }
  return isOwnTrip(result.trip) ? (
    <OwnTripDetail trip={result.trip} />
  ) : (
    <FriendTripDetail trip={result.trip} />
  );
}
