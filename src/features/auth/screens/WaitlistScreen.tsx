export function WaitlistScreen(): null {
  return null;
}
