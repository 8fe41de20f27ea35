import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api, unwrapResponse } from '../../../api/client';
import { type Schemas } from '../../../api/types';
import { type DateRange } from '../../../utils/dates';

/** Returns the weather for a stay in `cityId` that starts with an arrival on `startDate`. */
export function useWeather(
  cityId: string,
  { startDate, endDate }: DateRange,
): UseQueryResult<Schemas['Weather']> {
  const query = { cityId, date: startDate, endDate };
  return useQuery({
    queryKey: ['weather', query],
    queryFn: () => unwrapResponse(api.GET('/weather', { params: { query } })),
  });
}
