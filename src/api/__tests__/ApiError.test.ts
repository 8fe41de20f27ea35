import { createResponseError } from '../ApiError';

jest.useFakeTimers({ now: new Date('2027-01-09T12:00:00Z') });

it.each([
  ['120', 120],
  ['Sat, 09 Jan 2027 12:01:30 GMT', 90],
  ['Sat, 09 Jan 2027 11:00:00 GMT', null],
  ['soon', null],
  [null, null],
])('reads Retry-After %p as %p seconds', (retryAfter, expectedSeconds) => {
  expect(createResponseError(429, '', retryAfter).retryAfterSeconds).toBe(expectedSeconds);
});

it("treats a proxy's size limit as final, so that the upload does not block the queue", () => {
  const error = createResponseError(413, '<html>Request Entity Too Large</html>');

  expect(error).toMatchObject({ code: 'file_too_large', isTransient: false });
});
