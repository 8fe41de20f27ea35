import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Icon } from '../../../components/Icon';
import { useAppTheme } from '../../../theme/theme';

const SCAN_CORNERS =
  'M4 36V20A16 16 0 0 1 20 4h16M204 4h16a16 16 0 0 1 16 16v16M236 124v16a16 16 0 0 1-16 16h-16M36 156H20a16 16 0 0 1-16-16v-16';

/** A boarding pass inside the corners of a scanner. */
export function BookingIllustration(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={240} height={160}>
        <Rect x={22} y={22} width={196} height={116} rx={18} fill={colors.boardingPass} />
        <G fill="none" strokeLinecap="round">
          <Path d={SCAN_CORNERS} stroke={colors.brandSky} strokeWidth={4} />
          <Path d="M48 54h34M158 54h34" stroke={colors.onSolid} strokeWidth={18} />
          <Path d="M43 76h30M167 76h30" stroke={colors.onSolidContainer} strokeWidth={8} />
          <Path d="M40 96h160" stroke={colors.onSolidContainer} strokeWidth={2} strokeDasharray="4 6" />
          <Path d="M44 117h28M106 117h28" stroke={colors.onSolidContainer} strokeWidth={10} />
          <Path d="M164 117h32" stroke={colors.onSolidAccent} strokeWidth={10} />
        </G>
        <Circle cx={22} cy={96} r={9} fill={colors.background} />
        <Circle cx={218} cy={96} r={9} fill={colors.background} />
      </Svg>
      <View style={styles.airplane}>
        <Icon name="airplane" size={30} color="onSolidAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', marginBottom: 14 },
  airplane: { position: 'absolute', top: 38 },
});
