import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useAppTheme } from '../../../../theme/theme';

/** Fills the free width of a row. It is SVG because iOS cannot dash the border of a single side. */
export function DashedLine(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.line}>
      <Svg width="100%" height={2}>
        <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.onSolidSecondary} strokeDasharray="3 3" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flex: 1, opacity: 0.5 } });
