import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { countryOutlines, OUTLINE_EXTENT } from './countryOutlines';
import { type MapViewProps } from '../../src/services/mapView';
import { useAppTheme } from '../../src/theme/theme';
import { type Coordinates, getWorldSize, projectCoordinates } from '../../src/utils/mercator';

const countryPaths = countryOutlines.map((outline, index) => (
  <path key={index} d={outline} vectorEffect="non-scaling-stroke" />
));

export function MapView({ camera, markers, route = [] }: MapViewProps): ReactNode {
  const { colors } = useAppTheme();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const worldSize = getWorldSize(camera.zoom);
  const center = projectCoordinates(camera);
  const origin = { x: size.width / 2 - center.x * worldSize, y: size.height / 2 - center.y * worldSize };

  function getPosition(coordinates: Coordinates): { left: number; top: number } {
    const { x, y } = projectCoordinates(coordinates);
    return { left: origin.x + x * worldSize, top: origin.y + y * worldSize };
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      <svg aria-hidden width="100%" height="100%" style={{ background: colors.mapWater }}>
        <g
          transform={`translate(${origin.x} ${origin.y}) scale(${worldSize / OUTLINE_EXTENT})`}
          fill={colors.mapLand}
          stroke={colors.mapBorder}
          strokeWidth={0.7}
        >
          {countryPaths}
        </g>
        <polyline
          points={route
            .map(getPosition)
            .map(({ left, top }) => `${left},${top}`)
            .join(' ')}
          fill="none"
          stroke={colors.brandSky}
          strokeWidth={3}
          strokeDasharray="0 7"
          strokeLinecap="round"
        />
      </svg>
      {markers.map((marker) => (
        <div
          key={marker.key}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.accessibilityLabel}
          onClick={marker.onPress}
          style={{
            position: 'absolute',
            width: 'max-content',
            translate: '-50% -50%',
            zIndex: marker.zIndex,
            ...getPosition(marker),
          }}
        >
          {marker.content}
        </div>
      ))}
    </View>
  );
}
