import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { MapPin } from '../../../components/MapPin';
import { useAppTheme } from '../../../theme/theme';
import illustration from '../welcomeMap.generated.json';

const PIN_BOX = { width: 200, height: 56 };

// An id only selects the avatar's colour.
const TRAVELLER = { id: '5', displayName: 'M' };
const PINS = [
  { city: 'copenhagen', people: [{ id: '2', displayName: 'P' }] },
  { city: 'rome', people: [{ id: '1', displayName: 'T' }] },
  { city: 'athens', people: [{ id: '3', displayName: 'J' }] },
  { city: 'lisbon', people: [TRAVELLER] },
  { city: 'paris', people: [TRAVELLER, { id: '0', displayName: 'A' }] },
] as const;

const { lisbon, paris } = illustration.cities;
const ROUTE_PATH = `M${lisbon.x} ${lisbon.y}Q${lisbon.x + 24} ${paris.y + 16} ${paris.x} ${paris.y}`;

/** A decorative map that fills the space above the Welcome text. */
export function WelcomeMap(): ReactNode {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View aria-hidden style={styles.map} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      {layout && <Illustration width={layout.width} height={layout.height} />}
    </View>
  );
}

function Illustration({ width, height }: { width: number; height: number }): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'welcome.cities' });
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const scale = width / illustration.width;
  const offsetY = (height - illustration.height * scale) / 2;
  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.7} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={colors.mapWater} />
        <G transform={`translate(0 ${offsetY}) scale(${scale})`} fill="none">
          <Path d={illustration.landPath} fill={colors.mapLand} />
          <Path
            d={illustration.borderPath}
            stroke={colors.mapBorder}
            strokeWidth={0.7}
            strokeLinejoin="round"
          />
          <Path
            d={ROUTE_PATH}
            stroke={colors.brandSky}
            strokeWidth={2.5}
            strokeDasharray="1 7"
            strokeLinecap="round"
          />
        </G>
        <Rect width={width} height={height} fill="url(#fade)" />
      </Svg>
      {PINS.map(({ city, people }) => {
        const { x, y } = illustration.cities[city];
        const left = x * scale - PIN_BOX.width / 2;
        const top = y * scale + offsetY - PIN_BOX.height / 2;
        if (top < insets.top || top + PIN_BOX.height > height) return null;
        return (
          <View key={city} style={[styles.pin, { left, top }]}>
            <MapPin people={[...people]} label={t(city)} hasOverlap={people.length > 1} />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 150, overflow: 'hidden' },
  pin: { ...PIN_BOX, position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
