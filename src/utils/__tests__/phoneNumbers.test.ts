import { normalizePhoneNumber } from '../phoneNumbers';

it.each([
  ['07700 900123', 'GB', '+447700900123'],
  ['0044 7700 900123', 'DE', '+447700900123'],
  ['+44 (0)7700 900123', null, '+447700900123'],
  ['(212) 555-0123', 'US', '+12125550123'],
  ['07700 900123', null, null],
  ['07700 900123', '001', null],
  ['0770', 'GB', null],
  ['', 'GB', null],
])('normalizes %j in region %s to %s', (text, regionCode, expected) => {
  expect(normalizePhoneNumber(text, regionCode)).toBe(expected);
});
