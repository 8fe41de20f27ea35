export function CalendarSubscriptionScreen(): null {
  return null;
}
