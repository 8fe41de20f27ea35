import { type ColorName } from './colors';

interface MapStyleRule {
  featureType?: string;
  elementType?: string;
  stylers: object[];
}

/** Returns the Google Maps style for Android. Apple Maps cannot be styled. */
export function createMapStyle(colors: Record<ColorName, string>): MapStyleRule[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textMuted }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: colors.mapBorder }] },
    { featureType: 'poi', stylers: [{ visibility: 'off' }] },
    { featureType: 'transit', stylers: [{ visibility: 'off' }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.divider }] },
    { featureType: 'road', elementType: 'geometry.stroke', stylers: [{ color: colors.mapBorder }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.mapWater }] },
  ];
}
