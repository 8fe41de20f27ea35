import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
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
  const { contentInset } = useTabBarLayout();
  return (
    <LinearGradient
      colors={[colors.backgroundGradient, colors.background]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.45, y: 0.45 }}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {title !== undefined && <LargeTitleRow title={title} action={action} />}
      {children}
      <LinearGradient
        colors={[colors.transparentBackground, colors.background]}
        locations={[0, 0.55]}
        style={[styles.bottomFade, { height: contentInset }]}
      />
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
  bottomFade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  title: { flex: 1 },
});
