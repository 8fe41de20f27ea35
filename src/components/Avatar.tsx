import { type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { usePersonColor } from '../hooks/usePersonColor';
import { createStylesHook } from '../theme/createStylesHook';
import { radii } from '../theme/metrics';
import { getInitial } from '../utils/text';

export interface Person {
  id: string;
  displayName: string;
}

interface AvatarProps {
  person: Person;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function Avatar({ person, size = 40, style }: AvatarProps): ReactNode {
  const styles = useStyles();
  const { solid } = usePersonColor(person.id);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: solid }, style]}>
      <AppText
        weight="bold"
        color="onSolid"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {getInitial(person.displayName)}
      </AppText>
    </View>
  );
}

interface AvatarStackProps {
  people: Person[];
  size?: number;
  maxCount?: number;
}

export function AvatarStack({ people, size = 36, maxCount = 3 }: AvatarStackProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {people.slice(0, maxCount).map((person, index) => (
        <Avatar
          key={person.id}
          person={person}
          size={size}
          style={[styles.stacked, index > 0 && { marginLeft: -size * 0.28 }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  stack: { flexDirection: 'row' },
  stacked: { borderWidth: 2, borderColor: colors.surface },
}));
