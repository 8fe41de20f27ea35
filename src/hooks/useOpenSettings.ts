import { showError } from '../components/messages';
import { useServices } from '../services/DeviceServices';

/** Returns the function that opens the app's page in the system settings. */
export function useOpenSettings(): () => void {
  const { system } = useServices();
  return () => void system.openSettings().catch(showError);
}
