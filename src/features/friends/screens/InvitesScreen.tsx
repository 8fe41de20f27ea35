export function InvitesScreen(): null {
  return null;
}
