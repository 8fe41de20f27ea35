import { type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { AvatarStack, type Person } from './Avatar';
import { createStylesHook } from '../theme/createStylesHook';
import { radii, shadows } from '../theme/metrics';

interface MapPinProps {
  people: Person[];
  label?: string;
  hasOverlap?: boolean;
}

export function MapPin({ people, label, hasOverlap = false }: MapPinProps): ReactNode {
  const styles = useStyles();
  // The halo is padding, not a shadow, because Android clips a marker to its layout bounds.
  return (
    <View collapsable={false} style={[styles.bounds, hasOverlap && styles.halo]}>
      <View style={[styles.pin, hasOverlap && styles.overlapPin]}>
        <AvatarStack people={people} size={32} />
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
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bounds: { padding: 7, borderRadius: radii.round },
  halo: { backgroundColor: colors.overlapHalo },
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.small,
  },
  overlapPin: { padding: 2, borderWidth: 3, borderColor: colors.overlap },
  label: { maxWidth: 140, paddingLeft: 5, paddingRight: 10, fontSize: 13 },
}));
