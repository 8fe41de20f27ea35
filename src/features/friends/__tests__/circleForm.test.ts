import { applyMembership, circleFormSchema } from '../circleForm';

it.each([
  ['   ', 'Give the circle a name'],
  ['a'.repeat(41), 'Use at most 40 characters'],
  ['U\u0000ni', "This has a hidden character that can't be saved. Try typing it again."],
])('rejects the name %j', async (name, expectedMessage) => {
  await expect(circleFormSchema.validate({ name })).rejects.toThrow(expectedMessage);
});

it('counts the name length in code points', () => {
  expect(circleFormSchema.isValidSync({ name: '🎉'.repeat(40) })).toBe(true);
});

it('restores an equal member list when a removal is undone', () => {
  const remainingIds = applyMembership(['a', 'b', 'c'], 'a', false);

  expect(applyMembership(remainingIds, 'a', true)).toEqual(['a', 'b', 'c']);
});
