import { type ReactNode, useDeferredValue, useMemo } from 'react';

import { MapPin } from '../../../components/MapPin';
import { i18n } from '../../../i18n/i18n';
import { useServices } from '../../../services/DeviceServices';
import { type MapMarker, type MapViewProps } from '../../../services/mapView';
import { type Size } from '../../../utils/mapViewport';
import { unprojectPoint } from '../../../utils/mercator';
import { joinDetails } from '../../../utils/text';
import { type CityGroup, hasOverlap } from '../cityGroups';
import { layOutPins, listPinGroups, type Pin } from '../pinLayout';

const t = i18n.getFixedT(null, 'map');

interface PinMapProps extends Pick<MapViewProps, 'camera' | 'attributionInset' | 'onCameraChange'> {
  /** Earlier groups keep their pin and label when there is no room for all. */
  groups: CityGroup[];
  size: Size;
  onPinPress: (pin: Pin) => void;
}

export function formatPinTitle(cityName: string, extraCount: number): string {
  return extraCount === 0 ? cityName : t('pin.cluster', { city: cityName, count: extraCount });
}

function createMarker(pin: Pin): MapMarker {
  const { id, name } = pin.group.city;
  const groups = listPinGroups(pin);
  const props = { ...pin.props, extraCount: pin.clusteredGroups.length };
  return {
    key: id + JSON.stringify(props),
    ...unprojectPoint(pin.box),
    zIndex: props.hasOverlap ? 2 : 1,
    content: <MapPin {...props} />,
    accessibilityLabel: joinDetails(
      formatPinTitle(name, props.extraCount),
      i18n.t('tripCount', { count: groups.reduce((sum, group) => sum + group.trips.length, 0) }),
      groups.some(hasOverlap) && t('pin.overlap'),
    ),
  };
}

export function PinMap({ groups, size, camera, onPinPress, ...viewProps }: PinMapProps): ReactNode {
  const { MapView } = useServices();
  // The camera starts to move at once, and the pins for its destination follow in a background render.
  const layoutCamera = useDeferredValue(camera);
  const layoutGroups = useDeferredValue(groups);
  const pinMarkers = useMemo(
    () => layOutPins(layoutGroups, layoutCamera, size).map((pin) => ({ pin, marker: createMarker(pin) })),
    [layoutGroups, layoutCamera, size],
  );
  const markers = pinMarkers.map(({ pin, marker }) => ({ ...marker, onPress: () => onPinPress(pin) }));
  return <MapView isInteractive camera={camera} markers={markers} {...viewProps} />;
}
