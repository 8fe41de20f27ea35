import { getFirstName, getInitial, normalizeSearchText } from '../text';

it.each([
  [' São Paulo', 'sao paulo'],
  ['Søren', 'soren'],
  ['Łukasz', 'lukasz'],
  ['Rene\u0301e', 'renee'],
])('normalizes %s for search', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});

it('isolates a right-to-left first name', () => {
  expect(getFirstName('محمد عبد الرحمن')).toBe('\u2068محمد\u2069');
});

it('keeps an initial outside the Basic Multilingual Plane whole', () => {
  expect(getInitial('𠮷田')).toBe('𠮷');
});
