import { millisecondsInDay } from 'date-fns/constants';

import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { matchContacts } from '../matchContacts';
import { buildHashedContact, buildMatch } from './builders';

function buildContacts(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildHashedContact({ emailHashes: [`email-${index}`], phoneHashes: [`phone-${index}`] }),
  );
}

function installMatchHandler() {
  const api = new FakeApi();
  const handler = jest.fn().mockReturnValue([]);
  api.setHandler('POST /contacts/match', ({ body }) => handler(body));
  api.install();
  return handler;
}

it('sends at most 5,000 hashes per request', async () => {
  const handler = installMatchHandler();

  await matchContacts(buildContacts(3000));

  expect(handler.mock.calls.map(([body]) => body.emailHashes.length + body.phoneHashes.length)).toEqual([
    5000, 1000,
  ]);
});

it('sends a hash that two contacts share once', async () => {
  const handler = installMatchHandler();

  await matchContacts([...buildContacts(1), ...buildContacts(1)]);

  expect(handler.mock.calls).toEqual([[{ emailHashes: ['email-0'], phoneHashes: ['phone-0'] }]]);
});

it('sends only the hashes that the previous result has not checked', async () => {
  const handler = installMatchHandler();

  await matchContacts(buildContacts(2), await matchContacts(buildContacts(1)));

  expect(handler).toHaveBeenLastCalledWith({ emailHashes: ['email-1'], phoneHashes: ['phone-1'] });
});

it('replaces a match whose token has expired', async () => {
  const renewedMatch = buildMatch({ matchedHashes: ['email-0'], matchToken: 'renewed' });
  installMatchHandler().mockReturnValue([renewedMatch]);

  const result = await matchContacts(buildContacts(1), {
    matches: [buildMatch({ matchedHashes: ['email-0'] })],
    checkTimesByHash: new Map([['email-0', Date.now() - millisecondsInDay]]),
  });

  expect(result.matches).toEqual([renewedMatch]);
});

it('keeps earlier matches when a later request exceeds the daily limit', async () => {
  const match = buildMatch({ matchedHashes: ['email-0'] });
  installMatchHandler()
    .mockReturnValueOnce([match])
    .mockReturnValueOnce(createErrorResponse(429, 'rate_limited'));

  const result = await matchContacts(buildContacts(3000));

  expect(result).toMatchObject({ matches: [match], error: { status: 429 } });
});
