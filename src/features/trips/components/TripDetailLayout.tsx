import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Deferred } from '../../../components/Deferred';
import { IconButton } from '../../../components/IconButton';
import { useRefreshControl } from '../../../sync/useRefreshControl';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii, SCREEN_MARGIN, shadows } from '../../../theme/metrics';

const VISIBLE_MAP_HEIGHT = 168;
// The scroll offset at which the sheet's top edge reaches the header buttons.
const COLLAPSED_SCROLL_OFFSET = 104;

interface TripDetailLayoutProps {
  title: string;
  map: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

/** A sheet that scrolls up over the map, under a header that turns opaque. */
export function TripDetailLayout({ title, map, actions, children }: TripDetailLayoutProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const sheetTop = insets.top + VISIBLE_MAP_HEIGHT;

  return (
    <View style={styles.screen}>
      <View style={[styles.map, { height: sheetTop + radii.card }]}>
        <Deferred>{map}</Deferred>
      </View>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSED_SCROLL_OFFSET)}
        contentContainerStyle={[styles.scrollContent, { paddingTop: sheetTop }]}
      >
        <View style={[styles.sheet, { paddingBottom: insets.bottom + 24 }]}>
          <View style={styles.handle} />
          {children}
        </View>
      </ScrollView>
      <View style={[styles.header, { paddingTop: insets.top + 12 }]}>
        <Animated.View
          style={[
            styles.headerBackground,
            { opacity: isCollapsed ? 1 : 0, transitionProperty: 'opacity', transitionDuration: 150 },
          ]}
        />
        <IconButton icon="chevron-back" accessibilityLabel={t('back')} onPress={navigation.goBack} />
        <AppText aria-hidden variant="cardTitle" numberOfLines={1} style={styles.headerTitle}>
          {isCollapsed && title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { position: 'absolute', top: 0, left: 0, right: 0 },
  scrollContent: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
    boxShadow: shadows.large,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 8,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 10,
    pointerEvents: 'box-none',
  },
  headerBackground: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  headerTitle: { flex: 1 },
}));
