import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { radii } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';
import { type Tone, tones } from '../theme/tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** "disc" is the large round tile of empty states and dialogs. */
  shape?: 'square' | 'disc';
}

export function IconTile({ icon, tone = 'info', shape = 'square' }: IconTileProps): ReactNode {
  const { colors } = useAppTheme();
  const { container, content } = tones[tone];
  return (
    <View style={[styles.tile, styles[shape], { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={shape === 'disc' ? 30 : 20} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  square: { width: 40, height: 40, borderRadius: 12 },
  disc: { width: 68, height: 68, borderRadius: radii.round },
});
