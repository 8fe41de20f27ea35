export function FriendScreen(): null {
  return null;
}
