import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { type IconName } from '../../../components/Icon';
import { StackScreen } from '../../../components/StackScreen';
import { StatusMessage } from '../../../components/StatusMessage';
import { requestMapFocus } from '../../../stores/mapFocusStore';
import { describeRedemption, type Redemption } from '../redemption';

const OUTCOME_ICONS: Record<Redemption['outcome'], IconName> = {
  befriended: 'people',
  requested: 'paper-plane',
  already_friends: 'people',
  own_invite: 'ticket',
  already_member: 'checkmark-circle',
};

export function RedemptionResult({ redemption }: { redemption: Redemption }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const isNewFriendship = redemption.outcome === 'befriended';

  function openMap(): void {
    requestMapFocus({ kind: 'allUpcoming' });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
  }

  return (
    <StackScreen isCentered>
      <StatusMessage
        icon={OUTCOME_ICONS[redemption.outcome]}
        tone={isNewFriendship ? 'success' : 'info'}
        {...describeRedemption(redemption)}
      >
        {isNewFriendship ? (
          <Button label={t('redemption.seeTrips')} onPress={openMap} />
        ) : (
          <Button label={t('common:done')} onPress={() => navigation.dispatch(StackActions.popToTop())} />
        )}
      </StatusMessage>
    </StackScreen>
  );
}
