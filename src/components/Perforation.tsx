import { type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { radii } from '../theme/metrics';

const NOTCH_SIZE = 24;

interface PerforationProps {
  /** The horizontal padding of the parent card. */
  cardPadding?: number;
  style?: StyleProp<ViewStyle>;
  /** The line between the notches. */
  children: ReactNode;
}

/** The divider of a ticket-shaped card, with a notch centred on each edge of the card. */
export function Perforation({ cardPadding = 0, style, children }: PerforationProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, { marginHorizontal: -cardPadding - NOTCH_SIZE / 2 }, style]}>
      <View style={styles.notch} />
      {children}
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
}));
