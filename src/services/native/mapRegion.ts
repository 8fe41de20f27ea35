import { Platform } from 'react-native';
import { type Region } from 'react-native-maps';

import { getWorldSize, projectCoordinates, unprojectPoint } from '../../utils/mercator';
import { type MapCamera } from '../mapView';

/**
 * Both platforms zoom until the whole region fits. A region with almost no height leaves the zoom to its
 * width, and has one centre although Android and iOS define a region's centre differently.
 */
const LATITUDE_DELTA = 0.00001;

export function convertCameraToRegion({ lat, lng, zoom }: MapCamera, viewWidth: number): Region {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: LATITUDE_DELTA,
    longitudeDelta: (360 * viewWidth) / getWorldSize(zoom),
  };
}

/** iOS reports the latitude at the centre of the view, and Android the mean of the two edge latitudes. */
function getCenterLatitude({ latitude, latitudeDelta }: Region): number {
  if (Platform.OS === 'ios') return latitude;
  const north = projectCoordinates({ lat: latitude + latitudeDelta / 2, lng: 0 });
  const south = projectCoordinates({ lat: latitude - latitudeDelta / 2, lng: 0 });
  return unprojectPoint({ x: north.x, y: (north.y + south.y) / 2 }).lat;
}

export function convertRegionToCamera(region: Region, viewWidth: number): MapCamera {
  // Android subtracts west from east, which is negative for a view across the antimeridian.
  const longitudeSpan = region.longitudeDelta <= 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return {
    lat: getCenterLatitude(region),
    lng: region.longitude,
    zoom: Math.log2((360 * viewWidth) / longitudeSpan / getWorldSize(0)),
  };
}
