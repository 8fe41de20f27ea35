export function FriendsScreen(): null {
  return null;
}
