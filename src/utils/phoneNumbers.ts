import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/**
 * Returns `text` in E.164 format, or null if it is not a possible phone number.
 * `regionCode` (ISO 3166-1 alpha-2) supplies the country of a number in national format.
 */
export function normalizePhoneNumber(text: string, regionCode: string | null): string | null {
  const defaultCountry = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, defaultCountry);
  // isValid() would reject number ranges that were allocated after the bundled metadata was built.
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}
