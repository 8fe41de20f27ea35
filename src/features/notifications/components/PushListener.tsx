import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../../services/DeviceServices';
import { type PushData } from '../../../services/pushNotifications';
import { useDeviceRegistration } from '../hooks/useDeviceRegistration';
import { useOpenNotification } from '../hooks/useOpenNotification';

/** Registers the device for push and opens the screen of each tapped push. */
export function PushListener(): null {
  const { pushNotifications } = useServices();
  const openNotification = useOpenNotification();
  useDeviceRegistration();

  const handleTap = useEffectEvent(({ tripId, screen }: PushData) => {
    if (typeof tripId === 'string') openNotification(tripId);
    else if (screen === 'friends') openNotification(null);
  });
  useEffect(() => pushNotifications.subscribeToTaps((data) => handleTap(data)), [pushNotifications]);

  return null;
}
