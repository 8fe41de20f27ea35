export function InviteScreen(): null {
  return null;
}
