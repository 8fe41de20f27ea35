export function VerifyCodeScreen(): null {
  return null;
}
