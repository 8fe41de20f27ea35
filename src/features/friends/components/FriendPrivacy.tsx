import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Friend } from '../../../api/types';
import { confirmAction } from '../../../components/dialogs';
import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { showSuccess } from '../../../components/messages';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { getFirstName } from '../../../utils/text';
import { useSetTripsHidden } from '../hooks/useFriends';
import { type ListMutation } from '../hooks/useListMutation';

export interface FriendPrivacyProps {
  friend: Friend;
  removal: ListMutation<void>;
}

/** "Hide my trips" and "Remove friend". */
export function FriendPrivacy({ friend, removal }: FriendPrivacyProps): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'friend' });
  const navigation = useNavigation();
  const visibilityUpdate = useSetTripsHidden(friend.id);
  const name = getFirstName(friend.displayName);

  function handleRemoval(): void {
    navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true });
    showSuccess(t('removed', { name }));
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'person-remove',
      title: t('removeTitle', { name }),
      message: t('removeMessage', { name }),
      confirmLabel: t('removeConfirm'),
    });
    if (isConfirmed) removal.mutate(undefined, { onSuccess: handleRemoval });
  }

  return (
    <Section title={t('privacy')}>
      <Group>
        <SwitchRow
          leading={<IconTile icon="eye-off-outline" />}
          title={t('hideTrips')}
          // The switch moves at once, but the text changes only when the server has confirmed.
          subtitle={t(friend.areMyTripsHidden ? 'hideTripsOn' : 'hideTripsOff', { name })}
          isOn={visibilityUpdate.isPending ? visibilityUpdate.variables : friend.areMyTripsHidden}
          onChange={(isHidden) => visibilityUpdate.mutate(isHidden)}
        />
        <ListRow
          leading={<IconTile icon="person-remove-outline" tone="error" />}
          title={t('remove')}
          titleColor="error"
          trailing={null}
          disabled={removal.isPending}
          onPress={confirmRemoval}
        />
      </Group>
    </Section>
  );
}
