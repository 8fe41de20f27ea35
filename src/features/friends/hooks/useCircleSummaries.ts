import { useMemo } from 'react';

import { useFriends } from './useFriends';
import { type Circle, type Friend } from '../../../api/types';

export interface CircleSummary extends Circle {
  members: Friend[];
}

/** Resolves the member ids of `circles` to friends. */
export function useCircleSummaries(circles: Circle[] | undefined): CircleSummary[] {
  const { data: friends } = useFriends();
  return useMemo(() => {
    const friendsById = new Map(friends?.map((friend) => [friend.id, friend]));
    return (circles ?? []).map((circle) => ({
      ...circle,
      members: circle.memberIds.flatMap((id) => friendsById.get(id) ?? []),
    }));
  }, [circles, friends]);
}
