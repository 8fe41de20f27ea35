import { getErrorCodeText } from '../getErrorText';

it.each([
  ['body_too_large', 'The limit is 1 MB'],
  ['internal_error', 'on our side'],
])('has a specific text for code=%s', (code, expectedText) => {
  expect(getErrorCodeText(code)).toContain(expectedText);
});

it('returns the generic text for an unknown code', () => {
  expect(getErrorCodeText('undefined_code')).toBe('Something went wrong. Please try again.');
});
