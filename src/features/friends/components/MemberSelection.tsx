import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoSearchResults } from './NoSearchResults';
import { QueryPlaceholder } from './QueryPlaceholder';
import { type Friend } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { OptionRow } from '../../../components/OptionRow';
import { SearchField } from '../../../components/SearchField';
import { Section } from '../../../components/Section';
import { StatusMessage } from '../../../components/StatusMessage';
import { isCircleFull } from '../circleForm';
import { type CircleForm } from '../hooks/useCircleForm';
import { useFriends } from '../hooks/useFriends';
import { type FriendSearch } from '../hooks/useFriendSearch';

export function MemberListHeader({ form, search }: { form: CircleForm; search: FriendSearch }): ReactNode {
  const { t } = useTranslation('friends');
  const hasFriends = Boolean(useFriends().data?.length);
  const label = t('circle.memberCount', { count: form.values.memberIds.length });
  return (
    <Section title={t('circle.members')} badge={{ label, tone: 'info' }}>
      {hasFriends && (
        <SearchField label={t('search.label')} value={search.query} onChangeText={search.setQuery} />
      )}
    </Section>
  );
}

/** Explains why the member list has no rows. */
export function MemberListPlaceholder(): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'circle' });
  const friends = useFriends();
  if (!friends.data) return <QueryPlaceholder query={friends} />;
  if (friends.data.length > 0) return <NoSearchResults />;
  return <StatusMessage icon="people" title={t('noFriendsTitle')} message={t('noFriendsMessage')} />;
}

export function renderMemberRow(form: CircleForm, friend: Friend): ReactNode {
  const isMember = form.values.memberIds.includes(friend.id);
  return (
    <MemberRow
      friend={friend}
      isMember={isMember}
      isDisabled={!isMember && isCircleFull(form.values)}
      onChange={form.setMembership}
    />
  );
}

interface MemberRowProps {
  friend: Friend;
  isMember: boolean;
  isDisabled: boolean;
  onChange: CircleForm['setMembership'];
}

const MemberRow = memo(function MemberRow({ friend, isMember, isDisabled, onChange }: MemberRowProps) {
  const { t } = useTranslation('friends');
  return (
    <OptionRow
      role="checkbox"
      leading={<Avatar person={friend} />}
      title={friend.displayName}
      subtitle={friend.areMyTripsHidden ? t('circle.tripsHidden') : undefined}
      isSelected={isMember}
      disabled={isDisabled}
      onPress={() => onChange(friend.id, !isMember)}
    />
  );
});
