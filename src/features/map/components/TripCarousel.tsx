import { type ReactNode, useMemo, useRef } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { SCREEN_MARGIN } from '../../../theme/metrics';
import { type OverlapIndex } from '../../overlaps/overlapIndex';
import { TripCard } from '../../trips/components/TripCard';
import { type Trip } from '../../trips/localTrips';

const CARD_GAP = 10;
/** Leaves the edge of the next card in view. */
const CARD_WIDTH_RATIO = 0.85;
/** A scroll view clips its content, so the list extends past the cards by the size of their shadow. */
const SHADOW_EXTENT = { top: 16, bottom: 32 };

interface TripCarouselProps {
  trips: Trip[];
  overlapIndex: OverlapIndex;
  /** Called when the user scrolls another trip's card into the leading position. */
  onActiveTripChange: (trip: Trip) => void;
}

export function TripCarousel({ trips, overlapIndex, onActiveTripChange }: TripCarouselProps): ReactNode {
  const { width } = useWindowDimensions();
  const activeIndexRef = useRef(0);
  const cardWidth = trips.length === 1 ? width - 2 * SCREEN_MARGIN : Math.round(width * CARD_WIDTH_RATIO);
  const itemWidth = cardWidth + CARD_GAP;
  const cardStyle = useMemo(() => [styles.card, { width: cardWidth }], [cardWidth]);

  function updateActiveTrip({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / itemWidth);
    const trip = trips[index];
    if (!trip || index === activeIndexRef.current) return;
    activeIndexRef.current = index;
    onActiveTripChange(trip);
  }

  // The cards have one known width, so FlatList virtualizes them without the measuring pass of FlashList.
  return (
    <FlatList
      testID="trip-carousel"
      horizontal
      data={trips}
      renderItem={({ item }) => (
        <TripCard isFloating trip={item} overlapIndex={overlapIndex} style={cardStyle} />
      )}
      getItemLayout={(_, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      pagingEnabled
      snapToInterval={itemWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      onScroll={updateActiveTrip}
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingRight: width - itemWidth }]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginTop: -SHADOW_EXTENT.top, marginBottom: -SHADOW_EXTENT.bottom },
  content: { paddingTop: SHADOW_EXTENT.top, paddingBottom: SHADOW_EXTENT.bottom },
  card: { marginLeft: SCREEN_MARGIN, marginRight: CARD_GAP - SCREEN_MARGIN },
});
