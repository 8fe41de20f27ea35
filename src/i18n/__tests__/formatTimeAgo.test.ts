import { formatTimeAgo } from '../formatTimeAgo';

const NOW_MS = Date.parse('2027-05-10T12:00:00Z');

it.each([
  ['2027-05-10T12:05:00Z', 'just now'],
  ['2027-05-10T11:59:01Z', 'just now'],
  ['2027-05-10T11:46:00Z', '14 min ago'],
  ['2027-05-10T11:00:00Z', '1 hour ago'],
  ['2027-05-09T12:00:01Z', '23 hours ago'],
  ['2027-05-09T12:00:00Z', '1 day ago'],
  ['2027-05-01T12:00:00Z', '9 days ago'],
])('formats %s as "%s"', (timestamp, expected) => {
  expect(formatTimeAgo(Date.parse(timestamp), NOW_MS)).toBe(expected);
});
