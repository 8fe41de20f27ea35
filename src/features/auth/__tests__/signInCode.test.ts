import { getNextSignInCode } from '../signInCode';

it.each([
  ['appends a typed digit', '12', '123', '123'],
  ['removes a deleted digit', '123456', '12345', '12345'],
  ['ignores separators', '', '123 456', '123456'],
  ['reads a pasted e-mail', '', 'Your code is 123456. It expires in 10 minutes.', '123456'],
  ['replaces a partial code with a pasted one', '12', '12654321', '654321'],
  ['starts again after a complete code', '123456', '1234569', '9'],
])('%s', (_description, currentCode, text, expectedCode) => {
  expect(getNextSignInCode(currentCode, text)).toBe(expectedCode);
});
