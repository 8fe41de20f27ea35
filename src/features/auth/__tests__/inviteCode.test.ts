import { parseInviteCode } from '../inviteCode';

it.each([
  ['a code', 'K7MQ2XW9PA'],
  ['lower case', 'k7mq2xw9pa'],
  ['spaces and newlines', ' K7MQ2\r\n XW9PA\n'],
  ['a hyphen', 'K7MQ2-XW9PA'],
  ['a zero-width space', 'K7MQ2\u200bXW9PA'],
  ['a link with a query', 'https://coincide.example/i/K7MQ2XW9PA?source=chat'],
  ['an app link', 'coincide://i/k7mq2xw9pa'],
  ['a wrapped link', 'https://coincide.example/i/K7MQ\n2XW9PA'],
  ['a message with a link', 'Join me:\nhttps://coincide.example/i/K7MQ2XW9PA\nSee you there'],
  ['a message with a code', 'Travelling soon? My code is K7MQ2XW9PA.'],
])('reads the code from %s', (_description, text) => {
  expect(parseInviteCode(text)).toBe('K7MQ2XW9PA');
});

it.each(['', 'K7MQ2XW9P', 'K7MQ2XW9PAB', 'https://coincide.example/i/', 'Are you travelling soon?', '..'])(
  'returns null for %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);
