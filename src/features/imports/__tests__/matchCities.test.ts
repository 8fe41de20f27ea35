import { LISBON } from '../../../testing/builders';
import { FakeApi } from '../../../testing/FakeApi';
import { matchCities } from '../matchCities';

function installApi() {
  const api = new FakeApi();
  api.setHandler('POST /cities/match', ({ body }) =>
    (body.locations as string[]).map((location) => (location === 'Lisboa' ? LISBON : null)),
  );
  api.install();
  return api;
}

function listBatches(api: FakeApi) {
  return api.listRequests('POST /cities/match').map(({ body }) => body.locations as string[]);
}

it('matches a location in a later batch', async () => {
  installApi();

  const cities = await matchCities([...Array(1200).fill('Room 4'), 'Lisboa']);

  expect([...cities]).toEqual([['Lisboa', LISBON]]);
});

it('keeps a request of the longest locations under 1 MB', async () => {
  const api = installApi();

  await matchCities(Array(1000).fill('東'.repeat(500)));

  expect(Buffer.byteLength(JSON.stringify(listBatches(api)[0]))).toBeLessThan(1_000_000);
});

it('does not send a location that is too long to match', async () => {
  const api = installApi();

  await matchCities(['a'.repeat(501), 'Lisboa']);

  expect(listBatches(api)).toEqual([['Lisboa']]);
});
