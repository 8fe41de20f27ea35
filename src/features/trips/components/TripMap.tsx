import { type ReactNode, useMemo } from 'react';

import { type City } from '../../../api/types';
import { type Person } from '../../../components/Avatar';
import { MapPin } from '../../../components/MapPin';
import { useServices } from '../../../services/DeviceServices';
import { getWorldSize, projectCoordinates, unprojectPoint } from '../../../utils/mercator';
import { removeDuplicateIds } from '../../../utils/removeDuplicateIds';
import { getOwner, type Trip } from '../localTrips';

const ZOOM = 4;
// Moves the pin down from the centre of the map, clear of the header buttons.
const PIN_OFFSET = 26;

interface TripMapProps {
  trip: Trip;
  /** The start of the dotted route. */
  homeCity: City | null | undefined;
  /** The people who overlap with the trip's owner. */
  overlappingPeople: Person[];
}

export function TripMap({ trip, homeCity, overlappingPeople }: TripMapProps): ReactNode {
  const { MapView } = useServices();
  const { lat, lng, name } = trip.city;
  const camera = useMemo(() => {
    const { x, y } = projectCoordinates({ lat, lng });
    return { ...unprojectPoint({ x, y: y - PIN_OFFSET / getWorldSize(ZOOM) }), zoom: ZOOM };
  }, [lat, lng]);
  const people = removeDuplicateIds([getOwner(trip), ...overlappingPeople]);
  const marker = {
    key: people.map((person) => person.id + person.displayName).join(),
    lat,
    lng,
    accessibilityLabel: name,
    content: <MapPin people={people} hasOverlap={overlappingPeople.length > 0} />,
  };
  return (
    <MapView
      isInteractive={false}
      camera={camera}
      markers={[marker]}
      route={homeCity ? [homeCity, trip.city] : undefined}
    />
  );
}
