import { useMemo, useState } from 'react';

import { type Friend } from '../../../api/types';
import { normalizeSearchText } from '../../../utils/text';

export interface FriendSearch {
  query: string;
  setQuery: (query: string) => void;
  results: Friend[];
}

/** Filters `friends` by name, ignoring letter case and accents. */
export function useFriendSearch(friends: Friend[] | undefined): FriendSearch {
  const [query, setQuery] = useState('');
  const entries = useMemo(
    () => (friends ?? []).map((friend) => ({ friend, searchText: normalizeSearchText(friend.displayName) })),
    [friends],
  );
  const results = useMemo(() => {
    const queryText = normalizeSearchText(query);
    return entries.filter(({ searchText }) => searchText.includes(queryText)).map(({ friend }) => friend);
  }, [entries, query]);
  return { query, setQuery, results };
}
