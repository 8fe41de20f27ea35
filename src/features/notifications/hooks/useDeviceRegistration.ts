import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePushPermission } from './usePushPermission';
import { api, unwrapResponse } from '../../../api/client';
import { useServices } from '../../../services/DeviceServices';
import { type PushDevice } from '../../../services/pushNotifications';
import { useAuthStore } from '../../../stores/authStore';

const DEVICE_KEY = ['push', 'device'];

async function registerDevice(device: PushDevice): Promise<PushDevice> {
  await unwrapResponse(api.PUT('/devices', { body: device }));
  return device;
}

/** Keeps the device's push token registered with the current auth session while the permission is granted. */
export function useDeviceRegistration(): void {
  const { pushNotifications } = useServices();
  const queryClient = useQueryClient();
  const authToken = useAuthStore((state) => state.session?.token);
  const isEnabled = usePushPermission().status === 'granted' && authToken !== undefined;

  const { data: device } = useQuery({
    queryKey: DEVICE_KEY,
    queryFn: () => pushNotifications.getDevice(),
    enabled: isEnabled,
    staleTime: Infinity,
  });
  useEffect(
    () =>
      pushNotifications.subscribeToDevice((nextDevice) => queryClient.setQueryData(DEVICE_KEY, nextDevice)),
    [pushNotifications, queryClient],
  );

  // The PUT is idempotent. As a query, it runs for each new key and, after a failure, on reconnect and focus.
  useQuery({
    queryKey: ['push', 'registration', device, authToken],
    queryFn: isEnabled && device ? () => registerDevice(device) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
}
