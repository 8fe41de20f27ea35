import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteRow, MatchRow } from './ContactRows';
import { GroupList } from '../../../components/GroupList';
import { SearchField } from '../../../components/SearchField';
import { normalizeSearchText } from '../../../utils/text';
import { NoSearchResults } from '../../friends/components/NoSearchResults';
import { useFriends } from '../../friends/hooks/useFriends';
import { buildContactItems, type ContactItem, getCurrentStatus, isMatchItem } from '../contactItems';
import { type ContactInvites } from '../hooks/useContactInvites';
import { type ContactScan, useSendFriendRequest } from '../hooks/useContactScan';

interface ContactListProps {
  scan: ContactScan;
  invites: ContactInvites;
  notices: ReactNode;
}

/** The members among the contacts, then the contacts to invite, under one search field. */
export function ContactList({ scan, invites, notices }: ContactListProps): ReactNode {
  const { t } = useTranslation('contacts');
  const [query, setQuery] = useState('');
  const request = useSendFriendRequest();
  const { data: friends } = useFriends();
  const friendIds = useMemo(() => friends && new Set(friends.map(({ id }) => id)), [friends]);
  const items = useMemo(() => buildContactItems(scan.contacts, scan.matches), [scan.contacts, scan.matches]);
  const results = useMemo(() => {
    const queryText = normalizeSearchText(query);
    return items.filter((item) => item.searchText.includes(queryText));
  }, [items, query]);

  function renderRow(item: ContactItem): ReactNode {
    return isMatchItem(item) ? (
      <MatchRow
        item={item}
        status={getCurrentStatus(item.match, friendIds)}
        isSending={request.isPending && request.variables.userId === item.id}
        onAdd={request.mutate}
      />
    ) : (
      <InviteRow
        contact={item}
        hasInvite={invites.hasInvite(item.id)}
        isDisabled={invites.isCreating}
        onInvite={invites.inviteContact}
      />
    );
  }

  return (
    <GroupList
      items={results}
      renderRow={renderRow}
      getItemType={(item) => (isMatchItem(item) ? 'match' : 'invite')}
      getSectionTitle={(item) => t(isMatchItem(item) ? 'match.section' : 'invite.section')}
      header={
        <>
          <SearchField label={t('search')} value={query} onChangeText={setQuery} />
          {notices}
        </>
      }
      placeholder={<NoSearchResults />}
    />
  );
}
