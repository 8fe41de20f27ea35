import { screen, waitFor } from '@testing-library/react-native';

import { buildFriendTrip, buildOverlap, buildOwnTrip, getFutureDate } from '../../../testing/builders';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { chooseDateTime, enterText, pressButton, renderApp } from '../../../testing/renderApp';

async function renderOwnTrip(fields = {}) {
  const trip = buildOwnTrip(fields);
  return renderApp({ api: new FakeApi({ ownTrips: [trip] }), linkPath: `trips/${trip.id}` });
}

it('labels a trip with equal dates "1 day trip"', async () => {
  await renderOwnTrip({ startDate: getFutureDate(3), endDate: getFutureDate(3) });

  expect(await screen.findByText('1 day trip')).toBeVisible();
});

it('lists an overlapping friend with the shared day count', async () => {
  const trip = buildOwnTrip();
  const api = new FakeApi({ ownTrips: [trip], overlaps: [buildOverlap(trip, buildFriendTrip())] });

  await renderApp({ api, linkPath: `trips/${trip.id}` });

  expect(await screen.findByRole('button', { name: /Ana Duarte/ })).toHaveTextContent(/4 days together/);
});

it('sends only the edited field', async () => {
  const { api } = await renderOwnTrip();

  await pressButton('Edit trip');
  await enterText('Title', 'Reunion');
  await pressButton('Save trip');

  await waitFor(() =>
    expect(api.listRequests('PATCH /trips/{trip_id}')[0]?.body).toEqual({ title: 'Reunion' }),
  );
});

it('deletes the trip after confirmation', async () => {
  const { api } = await renderOwnTrip();
  await pressButton('More actions');
  await pressButton('Delete trip');

  await pressButton('Delete');

  await waitFor(() => expect(api.data.ownTrips).toEqual([]));
});

it("offers no edit button on a friend's trip", async () => {
  const trip = buildFriendTrip();

  await renderApp({ api: new FakeApi({ friendTrips: [trip] }), linkPath: `trips/${trip.id}` });

  expect(await screen.findByRole('button', { name: "I'm going too" })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Edit trip' })).toBeNull();
});

it('reports a trip that returns 404 as unavailable', async () => {
  await renderApp({ linkPath: 'trips/missing' });

  expect(await screen.findByText('Trip not available')).toBeVisible();
});

it('offers a retry when an uncached trip fails to load', async () => {
  const api = new FakeApi();
  api.setHandler('GET /trips/{trip_id}', () => createErrorResponse(503, 'service_unavailable'));
  await renderApp({ api, linkPath: 'trips/past' });
  await screen.findByText("Couldn't load this");
  api.setHandler('GET /trips/{trip_id}', () => buildFriendTrip({ id: 'past', title: 'Last summer' }));

  await pressButton('Retry');

  expect(await screen.findByText('Last summer')).toBeVisible();
});

it('omits a past overlap outside the dates of a pending edit', async () => {
  const dates = { startDate: getFutureDate(-20), endDate: getFutureDate(-10) };
  const trip = buildOwnTrip(dates);
  const overlap = buildOverlap(trip, buildFriendTrip(dates), { fromDate: getFutureDate(-12) });
  const api = new FakeApi({ ownTrips: [trip], overlaps: [overlap] });
  await renderApp({ api, linkPath: `trips/${trip.id}` });
  await screen.findByText('Ana Duarte');
  api.isReachable = false;

  await pressButton('Edit trip');
  await chooseDateTime('End date', getFutureDate(-15));
  await pressButton('Save trip');

  await screen.findByText('6 day trip');
  expect(screen.queryByText('Ana Duarte')).toBeNull();
});
