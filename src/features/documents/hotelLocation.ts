import { type Schemas } from '../../api/types';
import { type MapCamera } from '../../services/mapView';
import { type Coordinates } from '../../utils/mercator';

const STREET_ZOOM = 15;
const CITY_ZOOM = 11;

export function findHotelPin({ lat, lng }: Schemas['HotelFields']): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Shows the streets around `pin`, or the whole city when there is none. */
export function getHotelCamera(pin: Coordinates | null, city: Coordinates): MapCamera {
  return pin ? { ...pin, zoom: STREET_ZOOM } : { lat: city.lat, lng: city.lng, zoom: CITY_ZOOM };
}
