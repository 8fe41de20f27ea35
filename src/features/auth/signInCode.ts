export const SIGN_IN_CODE_LENGTH = 6;

/**
 * Returns the code after the input changed from `currentCode` to `text`. Appended digits that do not fit
 * start a new code, so the user can type or paste over a rejected one.
 */
export function getNextSignInCode(currentCode: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const isOverflow = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(currentCode);
  return (isOverflow ? digits.slice(currentCode.length) : digits).slice(0, SIGN_IN_CODE_LENGTH);
}
