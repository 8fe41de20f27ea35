import { type CSSProperties, type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { BaseMap } from './BaseMap';
import { type ScreenOffset } from './useMapGestures';
import { useViewCamera } from './useViewCamera';
import { type MapMarker, type MapViewProps } from '../../src/services/mapView';
import { useAppTheme } from '../../src/theme/theme';
import { getWrappedDelta, type Size } from '../../src/utils/mapViewport';
import { type Coordinates, getWorldSize, projectCoordinates } from '../../src/utils/mercator';

export function MapView({
  camera: targetCamera,
  markers,
  route = [],
  isInteractive,
  onCameraChange,
}: MapViewProps): ReactNode {
  const { colors } = useAppTheme();
  const [size, setSize] = useState<Size | null>(null);
  const { camera, gestureHandlers } = useViewCamera(targetCamera, size?.height ?? 0, onCameraChange);
  const worldSize = getWorldSize(camera.zoom);
  const center = projectCoordinates(camera);

  function getOffset(coordinates: Coordinates): ScreenOffset {
    const { x, y } = projectCoordinates(coordinates);
    return { x: getWrappedDelta(center.x, x) * worldSize, y: (y - center.y) * worldSize };
  }

  function measureView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports an empty layout. Ignoring it keeps the paths mounted for its return.
    if (layout.width > 0) setSize(layout);
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={measureView}>
      <div
        style={{ ...styles.map, ...(isInteractive && styles.interactive), background: colors.mapWater }}
        {...(isInteractive && gestureHandlers)}
      >
        {size && (
          <svg aria-hidden width="100%" height="100%" style={styles.baseLayer}>
            <BaseMap camera={camera} size={size} />
            <polyline
              transform={`translate(${size.width / 2} ${size.height / 2})`}
              points={route
                .map(getOffset)
                .map(({ x, y }) => `${x},${y}`)
                .join(' ')}
              fill="none"
              stroke={colors.brandSky}
              strokeWidth={3}
              strokeDasharray="0 7"
              strokeLinecap="round"
            />
          </svg>
        )}
        {markers.map((marker) => (
          <Marker key={marker.key} marker={marker} offset={getOffset(marker)} />
        ))}
      </div>
    </View>
  );
}

function Marker({ marker, offset }: { marker: MapMarker; offset: ScreenOffset }): ReactNode {
  const { accessibilityLabel, content, zIndex, onPress } = marker;
  return (
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      tabIndex={onPress && 0}
      onClick={onPress}
      onKeyDown={(event) => event.key === 'Enter' && onPress?.()}
      style={{
        ...styles.marker,
        zIndex,
        cursor: onPress && 'pointer',
        translate: `calc(${offset.x}px - 50%) calc(${offset.y}px - 50%)`,
      }}
    >
      {content}
    </div>
  );
}

const styles = {
  map: { position: 'absolute', inset: 0, overflow: 'clip', userSelect: 'none' },
  interactive: { cursor: 'grab', touchAction: 'none' },
  // A compositor layer of its own keeps the countries from being repainted under each animating control.
  baseLayer: { display: 'block', willChange: 'transform' },
  marker: { position: 'absolute', left: '50%', top: '50%', width: 'max-content' },
} satisfies Record<string, CSSProperties>;
