import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import NativeMap, { type LatLng, Marker, Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { convertCameraToRegion, convertRegionToCamera } from './mapRegion';
import { createMapStyle } from '../../theme/mapStyle';
import { useAppTheme } from '../../theme/theme';
import { type Coordinates } from '../../utils/mercator';
import { CAMERA_ANIMATION_MS, type MapCamera, type MapMarker, type MapViewProps } from '../mapView';

/** Google Maps anchors a marker at its bottom edge by default. Apple Maps centres it and ignores this. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const ROUTE_DASH_PATTERN = [1, 7];

function convertCoordinates({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function MapView({
  camera,
  markers,
  route,
  isInteractive,
  attributionInset,
  onCameraChange,
}: MapViewProps): ReactNode {
  const { colors, dark } = useAppTheme();
  const colorScheme = dark ? 'dark' : 'light';
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<NativeMap>(null);
  const reportedCameraRef = useRef<MapCamera>(null);
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [initialRegion] = useState(() => convertCameraToRegion(camera, width));
  const [isReady, setIsReady] = useState(false);
  const mapStyle = useMemo(() => createMapStyle(colors), [colors]);

  // Android drops a camera command that arrives before the map is ready.
  useEffect(() => {
    if (!isReady || camera === reportedCameraRef.current) return;
    reportedCameraRef.current = null;
    const durationMs = isMotionReduced ? 0 : CAMERA_ANIMATION_MS;
    mapRef.current?.animateToRegion(convertCameraToRegion(camera, width), durationMs);
  }, [camera, width, isReady, isMotionReduced]);

  function measureWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setWidth(layout.width);
  }

  function reportRegion(region: Region): void {
    reportedCameraRef.current = convertRegionToCamera(region, width);
    onCameraChange?.(reportedCameraRef.current);
  }

  // Equal top and bottom padding lifts the logo and keeps the centre. Android throws on it before onMapReady.
  const mapPadding =
    isReady && attributionInset
      ? { top: attributionInset, bottom: attributionInset, left: 0, right: 0 }
      : undefined;

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]} onLayout={measureWidth}>
      <NativeMap
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
        customMapStyle={mapStyle}
        userInterfaceStyle={colorScheme}
        mapPadding={mapPadding}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        zoomControlEnabled={false}
        showsCompass={false}
        showsUserLocation={false}
        showsMyLocationButton={false}
        showsPointsOfInterests={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={reportRegion}
      >
        {route && (
          <Polyline
            coordinates={route.map(convertCoordinates)}
            geodesic
            strokeColor={colors.brandSky}
            strokeWidth={3}
            lineCap="round"
            lineDashPattern={ROUTE_DASH_PATTERN}
          />
        )}
        {/* A new key replaces the cached bitmap when the colour scheme changes. */}
        {markers.map((marker) => (
          <ContentMarker key={`${marker.key}/${colorScheme}`} marker={marker} />
        ))}
      </NativeMap>
    </View>
  );
}

/** Android redraws a marker's bitmap while tracksViewChanges is on, and once more when it turns off. */
function ContentMarker({ marker }: { marker: MapMarker }): ReactNode {
  const [isDrawn, setIsDrawn] = useState(false);
  return (
    <Marker
      coordinate={convertCoordinates(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={!isDrawn}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress?.()}
    >
      <View
        accessible
        role={marker.onPress ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
        collapsable={false}
        onLayout={() => setIsDrawn(true)}
      >
        {marker.content}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
