import { type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';

/** Centred on its coordinates. An approximate location is a shaded area, so it points at no address. */
export function HotelPin({ isApproximate = false }: { isApproximate?: boolean }): ReactNode {
  const styles = useStyles();
  if (isApproximate) return <View collapsable={false} style={styles.area} />;
  return (
    <View collapsable={false} style={styles.pin}>
      <Icon name="bed" size={17} color="surface" />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  area: { width: 56, height: 56, opacity: 0.25, borderRadius: radii.round, backgroundColor: colors.violet },
  pin: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.round,
    backgroundColor: colors.violet,
  },
}));
