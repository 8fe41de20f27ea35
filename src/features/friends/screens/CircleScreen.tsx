export function CircleScreen(): null {
  return null;
}
