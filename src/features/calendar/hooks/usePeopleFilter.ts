import { useCallback, useMemo, useState } from 'react';

import { type Circle, type Friend } from '../../../api/types';
import { useAccount } from '../../../sync/AccountContext';
import { useCircles } from '../../friends/hooks/useCircles';
import { useFriends } from '../../friends/hooks/useFriends';
import { type Trip } from '../../trips/localTrips';

export interface PeopleFilter {
  friends: Friend[];
  circles: Circle[];
  /** User ids and circle ids. An empty selection shows everyone. */
  selectedIds: string[];
  isActive: boolean;
  includesTrip: (trip: Trip) => boolean;
  toggleId: (id: string) => void;
  clearSelection: () => void;
}

export function usePeopleFilter(): PeopleFilter {
  const { userId } = useAccount();
  const { data: friendsData } = useFriends();
  const { data: circlesData } = useCircles();
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const toggleId = useCallback(
    (id: string) =>
      setToggledIds((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])),
    [],
  );

  return useMemo(() => {
    const friends = friendsData ?? [];
    const circles = circlesData ?? [];
    // A removed friend or a deleted circle has no chip to deselect, so it must stop filtering.
    const selectedIds = [{ id: userId }, ...friends, ...circles]
      .map(({ id }) => id)
      .filter((id) => toggledIds.includes(id));
    const ownerIds = new Set(
      selectedIds.flatMap((id) => circles.find((circle) => circle.id === id)?.memberIds ?? id),
    );
    const isActive = selectedIds.length > 0;
    return {
      friends,
      circles,
      selectedIds,
      isActive,
      includesTrip: (trip) => !isActive || ownerIds.has(trip.ownerId),
      toggleId,
      clearSelection: () => setToggledIds([]),
    };
  }, [userId, friendsData, circlesData, toggledIds, toggleId]);
}
