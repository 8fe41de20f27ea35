export function WaitlistConfirmationScreen(): null {
  return null;
}
