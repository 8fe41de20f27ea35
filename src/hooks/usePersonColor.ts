import { useIsCurrentUser } from '../stores/authStore';
import { getFriendColor, type PersonColor } from '../theme/personColors';
import { useAppTheme } from '../theme/theme';

export function usePersonColor(userId: string): PersonColor {
  const { personPalette } = useAppTheme();
  return useIsCurrentUser(userId) ? personPalette.self : getFriendColor(personPalette, userId);
}
