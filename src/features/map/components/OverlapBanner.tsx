import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Avatar, AvatarStack } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { useToday } from '../../../hooks/useToday';
import { createStylesHook } from '../../../theme/createStylesHook';
import { MIN_TOUCH_SIZE, radii, shadows } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/text';
import { type OverlapIndex } from '../../overlaps/overlapIndex';
import { useProfile } from '../../profile/hooks/useProfile';
import { getOwner } from '../../trips/localTrips';
import { type BannerItem, formatBannerItem, listBannerItems } from '../bannerItems';

/** Shows the soonest overlap or visit, whatever the filters, and lists all of them in a sheet. */
export const OverlapBanner = memo(function OverlapBanner({ overlapIndex }: { overlapIndex: OverlapIndex }) {
  const { t } = useTranslation('map', { keyPrefix: 'banner' });
  const navigation = useNavigation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const today = useToday();
  const sheet = useDisclosure();
  const { data: profile } = useProfile();
  const items = useMemo(() => listBannerItems(overlapIndex), [overlapIndex]);
  const [soonestItem] = items;
  if (!soonestItem) return null;

  const { title, subtitle } = formatBannerItem(soonestItem, today);
  const friend = getOwner(soonestItem.friendTrip);

  function openTrip({ tripId }: BannerItem): void {
    navigation.navigate('TripDetail', { tripId });
  }

  return (
    <View style={styles.banner}>
      <Touchable
        aria-label={joinDetails(title, subtitle)}
        onPress={() => openTrip(soonestItem)}
        style={styles.item}
      >
        <AvatarStack people={profile && !isNarrow ? [profile, friend] : [friend]} />
        <View style={styles.texts}>
          <AppText weight="semibold" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        </View>
        {items.length === 1 && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={18} />
          </View>
        )}
      </Touchable>
      {items.length > 1 && (
        <Touchable
          aria-label={t('showAll', { count: items.length })}
          onPress={sheet.open}
          style={styles.showAll}
        >
          <Badge tone="overlap" label={`+${items.length - 1}`} />
        </Touchable>
      )}
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('title')}
        subtitle={t('subtitle', { count: items.length })}
      >
        <View>
          <PagedList
            items={items}
            renderItem={(item) => (
              <ListRow
                key={item.tripId + item.friendTrip.id}
                leading={<Avatar person={getOwner(item.friendTrip)} />}
                onPress={() => openTrip(item)}
                {...formatBannerItem(item, today)}
              />
            )}
          />
        </View>
      </Sheet>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    borderWidth: 1.5,
    borderColor: colors.overlap,
    borderRadius: radii.document,
    backgroundColor: colors.surface,
    boxShadow: shadows.large,
  },
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: 11, paddingVertical: 12 },
  texts: { flex: 1, paddingLeft: 9 },
  title: { fontSize: 15, lineHeight: 20 },
  chevron: { paddingLeft: 4, paddingRight: 14 },
  showAll: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'center', paddingLeft: 4, paddingRight: 12 },
}));
