import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ListMutation, useListMutation } from './useListMutation';
import { api, unwrapResponse } from '../../../api/client';
import { type Circle, type Schemas } from '../../../api/types';
import { offlineQueries } from '../../../sync/offlineQueries';
import { removeDuplicateIds } from '../../../utils/removeDuplicateIds';

const CIRCLES_KEY = offlineQueries.circles.queryKey;

export function useCircles(): UseQueryResult<Circle[]> {
  return useQuery(offlineQueries.circles);
}

export function useCircle(circleId: string | null): Circle | undefined {
  return useCircles().data?.find(({ id }) => id === circleId);
}

export function useCreateCircle(): ListMutation<Schemas['CircleCreate'], Circle> {
  return useListMutation({
    listKey: CIRCLES_KEY,
    sendRequest: (body: Schemas['CircleCreate']) => unwrapResponse(api.POST('/circles', { body })),
    // The refetch after the WebSocket event can deliver the circle before the response does.
    updateList: (circles: Circle[], circle) => removeDuplicateIds([...circles, circle]),
  });
}

export function useUpdateCircle(circleId: string): ListMutation<Schemas['CircleUpdate'], Circle> {
  const params = { path: { circle_id: circleId } };
  return useListMutation({
    listKey: CIRCLES_KEY,
    sendRequest: (body: Schemas['CircleUpdate']) =>
      unwrapResponse(api.PATCH('/circles/{circle_id}', { params, body })),
    updateList: (circles: Circle[], updatedCircle) =>
      circles.map((circle) => (circle.id === circleId ? updatedCircle : circle)),
  });
}

export function useDeleteCircle(circleId: string): ListMutation<void> {
  const params = { path: { circle_id: circleId } };
  return useListMutation({
    listKey: CIRCLES_KEY,
    sendRequest: () => unwrapResponse(api.DELETE('/circles/{circle_id}', { params })),
    updateList: (circles: Circle[]) => circles.filter((circle) => circle.id !== circleId),
    affectedResources: ['trips'],
  });
}
