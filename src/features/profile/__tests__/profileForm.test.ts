import { profileFormSchema } from '../profileForm';

it.each([
  [{ displayName: '  ' }, 'Enter your name'],
  [{ displayName: 'a'.repeat(51) }, 'at most 50 characters'],
  [{ displayName: 'Ma\0ya' }, 'hidden character'],
  [{ displayName: 'Maya', phoneNumber: '0770' }, "doesn't look like a phone number"],
])('rejects %j', (values, expectedMessage) => {
  expect(() => profileFormSchema.validateSync(values)).toThrow(expectedMessage);
});

it('counts an emoji as one character', () => {
  expect(profileFormSchema.isValidSync({ displayName: '🌍'.repeat(50) })).toBe(true);
});
