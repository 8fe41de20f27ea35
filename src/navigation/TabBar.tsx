import { type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTabPreloading } from './useTabPreloading';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { createStylesHook } from '../theme/createStylesHook';
import { radii, SCREEN_MARGIN, shadows, TAB_BAR_HEIGHT } from '../theme/metrics';
import { type TabParamList } from '../types/navigation';

const TAB_ICONS = { Map: 'map', Calendar: 'calendar', Friends: 'people', Profile: 'person' } as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'tabs' });
  const styles = useStyles();
  const { bottomOffset } = useTabBarLayout();
  useTabPreloading(navigation);
  const selectedName = state.routeNames[state.index];

  return (
    <View style={[styles.bar, { bottom: bottomOffset }]}>
      <View role="tablist" style={styles.tabList}>
        <Tab name="Map" isSelected={selectedName === 'Map'} onSelect={navigation.navigate} />
        <Tab name="Calendar" isSelected={selectedName === 'Calendar'} onSelect={navigation.navigate} />
      </View>
      <Touchable
        aria-label={t('add')}
        onPress={() => navigation.navigate('AddTrip')}
        style={styles.addButton}
      >
        <Icon name="add" size={30} color="onSolid" />
      </Touchable>
      <View role="tablist" style={styles.tabList}>
        <Tab name="Friends" isSelected={selectedName === 'Friends'} onSelect={navigation.navigate} />
        <Tab name="Profile" isSelected={selectedName === 'Profile'} onSelect={navigation.navigate} />
      </View>
    </View>
  );
}

interface TabProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onSelect: (name: keyof TabParamList) => void;
}

function Tab({ name, isSelected, onSelect }: TabProps): ReactNode {
  const { t } = useTranslation('common', { keyPrefix: 'tabs' });
  const styles = useStyles();
  const color = isSelected ? 'link' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={t(name)}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} color={color} />
      <AppText variant="chip" color={color} numberOfLines={1} allowFontScaling={false} style={styles.label}>
        {t(name)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    boxShadow: shadows.large,
  },
  tabList: { flex: 1, flexDirection: 'row', alignSelf: 'stretch' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11 },
  addButton: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
