export function ImportBookingScreen(): null {
  return null;
}
