import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../../components/IconButton';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTabBarLayout } from '../../../hooks/useTabBarLayout';
import { type MapCamera } from '../../../services/mapView';
import { useOverlaps } from '../../overlaps/hooks/useOverlaps';
import { useAllTrips } from '../../trips/hooks/useTrips';
import { type Trip } from '../../trips/localTrips';
import { centerCamera, CITY_ZOOM } from '../camera';
import { groupTripsByCity, hasOverlap, prioritizeGroups } from '../cityGroups';
import { MapHeader } from '../components/MapHeader';
import { MapStatusCard } from '../components/MapStatusCard';
import { PinMap } from '../components/PinMap';
import { TripCarousel } from '../components/TripCarousel';
import { TripSummarySheet } from '../components/TripSummarySheet';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapFilters } from '../hooks/useMapFilters';
import { ESTIMATED_CAROUSEL_HEIGHT, useMapFrame } from '../hooks/useMapFrame';
import { findExpansionCamera, includesCity, type Pin } from '../pinLayout';

export function MapScreen(): ReactNode {
  const { t } = useTranslation('map');
  const insets = useSafeAreaInsets();
  const { contentInset } = useTabBarLayout();
  const { frame, measureHeader, measureFooter } = useMapFrame();
  const latestTrips = useAllTrips();
  const latestFilters = useMapFilters(latestTrips.trips);
  // Pins and cards follow in a background render, so that the header or another screen paints first.
  const allTrips = useDeferredValue(latestTrips);
  const filters = useDeferredValue(latestFilters);
  const overlapIndex = useDeferredValue(useOverlaps());
  const { trips, range, focusedCityId, selectionKey } = filters;
  const summarySheet = useDisclosure();
  const [summary, setSummary] = useState<{ pin: Pin; previousCamera: MapCamera } | null>(null);
  const [activeCityId, setActiveCityId] = useState<string | null>(null);

  const groups = useMemo(
    () =>
      prioritizeGroups(groupTripsByCity(trips, overlapIndex, range), ({ city }) => city.id === focusedCityId),
    [trips, overlapIndex, range, focusedCityId],
  );
  const groupsByPinPriority = useMemo(
    () => prioritizeGroups(prioritizeGroups(groups, hasOverlap), ({ city }) => city.id === activeCityId),
    [groups, activeCityId],
  );
  const { camera, isFitted, setCamera, acceptViewCamera, resetCamera } = useMapCamera(
    groups,
    frame,
    selectionKey,
  );
  if (isFitted && activeCityId !== null) setActiveCityId(null);

  function showTripCity({ city }: Trip): void {
    setActiveCityId(city.id);
    setCamera(centerCamera(city, CITY_ZOOM, frame));
  }

  function openPin(pin: Pin): void {
    const expansionCamera = findExpansionCamera(pin, camera.zoom, frame);
    if (expansionCamera) return setCamera(expansionCamera);
    setSummary({ pin, previousCamera: camera });
    summarySheet.open();
    setCamera(centerCamera(pin.group.city, camera.zoom, { ...frame, bottomInset: frame.height / 2 }));
  }

  function closeSummary(previousCamera: MapCamera): void {
    summarySheet.close();
    setCamera(previousCamera);
  }

  return (
    <View style={styles.screen}>
      <PinMap
        groups={groupsByPinPriority}
        size={frame}
        camera={camera}
        attributionInset={contentInset + ESTIMATED_CAROUSEL_HEIGHT}
        onCameraChange={acceptViewCamera}
        onPinPress={openPin}
      />
      <View style={[styles.overlay, { paddingTop: insets.top, paddingBottom: contentInset }]}>
        <MapHeader filters={latestFilters} overlapIndex={overlapIndex} onLayout={measureHeader} />
        <View style={styles.mapArea}>
          {!isFitted && trips.length > 0 && (
            <View style={styles.fitButton}>
              <IconButton icon="scan-outline" accessibilityLabel={t('showAllPins')} onPress={resetCamera} />
            </View>
          )}
        </View>
        <View style={styles.footer} onLayout={measureFooter}>
          {trips.length > 0 ? (
            <TripCarousel
              key={selectionKey}
              trips={trips}
              overlapIndex={overlapIndex}
              onActiveTripChange={showTripCity}
            />
          ) : (
            <MapStatusCard allTrips={allTrips} filters={filters} />
          )}
        </View>
      </View>
      {summary && (
        <TripSummarySheet
          isOpen={summarySheet.isOpen}
          onClose={() => closeSummary(summary.previousCamera)}
          city={summary.pin.group.city}
          groups={groups.filter(({ city }) => includesCity(summary.pin, city.id))}
          dateFilter={filters.dateFilter}
          overlapIndex={overlapIndex}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  mapArea: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  fitButton: { position: 'absolute', right: 16, bottom: 12 },
  footer: { flexShrink: 1, pointerEvents: 'box-none' },
});
