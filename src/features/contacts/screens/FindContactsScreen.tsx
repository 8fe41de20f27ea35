export function FindContactsScreen(): null {
  return null;
}
