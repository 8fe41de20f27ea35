import { extractPhysicalLocation, shortenLocation } from '../eventLocations';

it.each([
  'https://video.example/j/555?pwd=secret',
  'meet.video.example/abc-defg-hij',
  'www.video.example',
  'Microsoft Teams Meeting',
  'Zoom: https://video.example/j/555',
  'Google Meet (https://video.example/abc)',
  'Online',
  '  ',
])('finds no location in "%s"', (location) => {
  expect(extractPhysicalLocation(location)).toBe('');
});

it.each([
  'Hotel Avenida, 1250-096 Lisboa, Portugal',
  'Google, Gordon House, Dublin',
  'Booking.com, Amsterdam',
  'C/ Mallorca 401, Barcelona',
  'St.Gallen/Altenrhein',
  'Drinks@Lisbon',
  '東京都新宿区',
])('keeps "%s"', (location) => {
  expect(extractPhysicalLocation(location)).toBe(location);
});

it.each([
  ['Microsoft Teams Meeting; Torstraße 140, Berlin', 'Torstraße 140, Berlin'],
  ['Berlin, https://video.example/j/555?pwd=secret', 'Berlin'],
  ['Hotel Avenida\n1250-096 Lisboa\r\nPortugal', 'Hotel Avenida, 1250-096 Lisboa, Portugal'],
])('reduces %j to its address', (location, expected) => {
  expect(extractPhysicalLocation(location)).toBe(expected);
});

it('shortens a location to 100 characters', () => {
  expect(shortenLocation('a'.repeat(101))).toBe(`${'a'.repeat(100)}…`);
});
