import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, unwrapResponse } from '../../../api/client';
import { type City } from '../../../api/types';
import { useDelayedFlag } from '../../../hooks/useDelayedFlag';
import { useIsOnline } from '../../../sync/useIsOnline';
import { searchDeviceCities } from '../searchDeviceCities';

const SLOW_RESPONSE_MS = 1500;

interface CitySearch {
  /** Undefined until the first results arrive. */
  cities: City[] | undefined;
  /** The server is unreachable or slow, so `cities` come from the device. */
  isFromDevice: boolean;
}

export function useCitySearch(query: string, knownCities: City[]): CitySearch {
  const isOnline = useIsOnline();
  const { data, isError, isFetching } = useQuery({
    queryKey: ['cities', query],
    queryFn: () => unwrapResponse(api.GET('/cities', { params: { query: { query } } })),
    enabled: isOnline,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    retry: false,
  });

  const isSlow = useDelayedFlag(isFetching, SLOW_RESPONSE_MS);

  const isFromDevice = !isOnline || isError || isSlow;
  const cities = useMemo(
    () => (isFromDevice ? searchDeviceCities(query, knownCities) : data),
    [isFromDevice, query, knownCities, data],
  );
  return { cities, isFromDevice };
}
