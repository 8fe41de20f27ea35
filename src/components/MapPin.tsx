import { dequal } from 'dequal';
import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { AvatarStack, type Person } from './Avatar';
import { createStylesHook } from '../theme/createStylesHook';
import { radii, shadows } from '../theme/metrics';
import { type Size } from '../utils/mapViewport';

export const MAX_PIN_AVATAR_COUNT = 3;

const AVATAR_SIZE = 32;
const STACKED_AVATAR_WIDTH = 23;
const PADDING = 3;
const OVERLAP_PADDING = 2;
const OVERLAP_BORDER_WIDTH = 3;
const LABEL_PADDING = { paddingLeft: 5, paddingRight: 10 };
const MAX_LABEL_WIDTH = 140;
const AVERAGE_CHARACTER_WIDTH = 7.8;

export interface MapPinProps {
  people: Person[];
  label?: string;
  hasOverlap?: boolean;
  /** The number of other cities that are clustered into this pin. */
  extraCount?: number;
}

/** Returns the size without the halo. Markers are positioned before the native map measures their text. */
export function estimatePinSize({ people, label, hasOverlap }: MapPinProps): Size {
  const height = AVATAR_SIZE + 2 * (hasOverlap ? OVERLAP_PADDING + OVERLAP_BORDER_WIDTH : PADDING);
  const width = height + (Math.min(people.length, MAX_PIN_AVATAR_COUNT) - 1) * STACKED_AVATAR_WIDTH;
  if (label === undefined) return { width, height };
  const labelWidth =
    LABEL_PADDING.paddingLeft + label.length * AVERAGE_CHARACTER_WIDTH + LABEL_PADDING.paddingRight;
  return { width: width + Math.min(labelWidth, MAX_LABEL_WIDTH), height };
}

/** Compares props by value, because each pin layout builds new `people` arrays. */
export const MapPin = memo(function MapPin({
  people,
  label,
  hasOverlap = false,
  extraCount = 0,
}: MapPinProps) {
  const styles = useStyles();
  // The halo is padding, not a shadow, because Android clips a marker to its layout bounds.
  return (
    <View collapsable={false} style={[styles.bounds, hasOverlap && styles.halo]}>
      <View style={[styles.pin, hasOverlap && styles.overlapPin]}>
        <AvatarStack people={people} size={AVATAR_SIZE} maxCount={MAX_PIN_AVATAR_COUNT} />
        {label !== undefined && (
          <AppText
            variant="secondary"
            weight="bold"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </AppText>
        )}
      </View>
      {extraCount > 0 && (
        <View style={styles.count}>
          <AppText variant="chip" weight="bold" color="onPrimary" allowFontScaling={false}>
            +{extraCount}
          </AppText>
        </View>
      )}
    </View>
  );
}, dequal);

const useStyles = createStylesHook((colors) => ({
  bounds: { padding: 7, borderRadius: radii.round },
  halo: { backgroundColor: colors.overlapHalo },
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: PADDING - 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.small,
  },
  overlapPin: { padding: OVERLAP_PADDING, borderWidth: OVERLAP_BORDER_WIDTH, borderColor: colors.overlap },
  label: { maxWidth: MAX_LABEL_WIDTH, ...LABEL_PADDING, fontSize: 13 },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 5,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
}));
