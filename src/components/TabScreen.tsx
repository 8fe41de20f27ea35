import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { SCREEN_MARGIN } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';

interface TabScreenProps {
  title?: string;
  /** The control to the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** The gradient background and title row of a tab. Content pads itself with `useTabBarLayout`. */
export function TabScreen({ title, action, children }: TabScreenProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.backgroundGradient, colors.background]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.45, y: 0.45 }}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {title !== undefined && <LargeTitleRow title={title} action={action} />}
      {children}
    </LinearGradient>
  );
}

export function LargeTitleRow({ title, action }: { title: string; action: ReactNode }): ReactNode {
  return (
    <View style={styles.titleRow}>
      <AppText
        role="heading"
        variant="screenTitle"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  title: { flex: 1 },
});
