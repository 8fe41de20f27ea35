import { getFirstName, getInitial, normalizeSearchText } from '../text';

it.each([
  [' São Paulo', 'sao paulo'],
  ['Søren', 'soren'],
  ['Łukasz', 'lukasz'],
  ['Rene\u0301e', 'renee'],
])('normalizes %s for search', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

it('wraps a right-to-left first name in left-to-right marks', () => {
  expect(getFirstName('محمد عبد الرحمن')).toBe('\u200eمحمد\u200e');
});

it('keeps an initial outside the Basic Multilingual Plane whole', () => {
  expect(getInitial('𠮷田')).toBe('𠮷');
});
