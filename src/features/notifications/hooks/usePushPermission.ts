import { usePermission } from '../../../hooks/usePermission';
import { useServices } from '../../../services/DeviceServices';

export function usePushPermission(): ReturnType<typeof usePermission> {
  return usePermission('notifications', useServices().pushNotifications);
}
