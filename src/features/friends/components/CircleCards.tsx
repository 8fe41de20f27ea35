import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';

import { type Circle } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { AvatarStack } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii, SCREEN_MARGIN } from '../../../theme/metrics';
import { joinDetails } from '../../../utils/text';
import { type CircleSummary, useCircleSummaries } from '../hooks/useCircleSummaries';

const CARD_WIDTH = 136;

export function CircleCards({ circles }: { circles: Circle[] }): ReactNode {
  const styles = useStyles();
  const summaries = useCircleSummaries(circles);
  return (
    <FlatList
      horizontal
      data={summaries}
      renderItem={({ item }) => <CircleCard circle={item} />}
      initialNumToRender={4}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

const CircleCard = memo(function CircleCard({ circle }: { circle: CircleSummary }) {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const memberCountText = t('friendCount', { count: circle.memberIds.length });
  return (
    <Touchable
      aria-label={joinDetails(circle.name, memberCountText)}
      onPress={() => navigation.navigate('Circle', { circleId: circle.id })}
      style={[styles.card, { width: CARD_WIDTH * Math.max(fontScale, 1) }]}
    >
      {circle.members.length > 0 ? (
        <AvatarStack people={circle.members} size={40} />
      ) : (
        <IconTile icon="person-add-outline" tone="neutral" />
      )}
      <AppText weight="semibold" numberOfLines={2} style={styles.name}>
        {circle.name}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {memberCountText}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook((colors) => ({
  list: { marginHorizontal: -SCREEN_MARGIN },
  listContent: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
  card: { flexGrow: 1, padding: 14, borderRadius: radii.group, backgroundColor: colors.surface },
  name: { marginTop: 6 },
}));
