export function ImportCalendarScreen(): null {
  return null;
}
