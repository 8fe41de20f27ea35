export function EnterInviteScreen(): null {
  return null;
}
