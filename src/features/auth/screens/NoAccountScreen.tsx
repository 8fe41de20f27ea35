export function NoAccountScreen(): null {
  return null;
}
