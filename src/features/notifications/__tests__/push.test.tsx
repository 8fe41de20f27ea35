import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { useAuthStore } from '../../../stores/authStore';
import { buildOwnTrip, USER_ID } from '../../../testing/builders';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { createFakePushNotifications } from '../../../testing/fakePushNotifications';
import { openTab, pressButton, renderApp } from '../../../testing/renderApp';

const trip = buildOwnTrip();
const linkPath = `trips/${trip.id}`;

async function renderWithPush(
  pushOptions: Parameters<typeof createFakePushNotifications>[0],
  appOptions: Parameters<typeof renderApp>[0] = {},
) {
  const api = new FakeApi({ ownTrips: [trip] });
  const registrations: object[] = [];
  api.setHandler('PUT /devices', ({ body, headers }) => {
    if (!onlineManager.isOnline()) return createErrorResponse(503, 'unavailable');
    registrations.push({ ...body, authorization: headers.get('Authorization') });
    return undefined;
  });
  const pushNotifications = createFakePushNotifications(pushOptions);
  const { services } = await renderApp({ api, services: { pushNotifications }, ...appOptions });
  return { api, registrations, pushNotifications, system: services.system };
}

describe('registration', () => {
  it('waits for the user to accept the explanation', async () => {
    const { registrations, pushNotifications } = await renderWithPush({}, { linkPath });
    await screen.findByText('Know when a friend will be there');
    expect(pushNotifications.requestPermission).not.toHaveBeenCalled();
    expect(registrations).toEqual([]);

    await pressButton('Turn on');

    await waitFor(() => expect(registrations).toMatchObject([{ token: 'device-token', platform: 'ios' }]));
  });

  it('repeats for a rotated device token', async () => {
    const { registrations, pushNotifications } = await renderWithPush({ status: 'granted' });
    await waitFor(() => expect(registrations).toHaveLength(1));

    pushNotifications.rotateToken('rotated');

    await waitFor(() =>
      expect(registrations).toMatchObject([{ token: 'device-token' }, { token: 'rotated' }]),
    );
  });

  it('repeats for a new auth token', async () => {
    const { registrations } = await renderWithPush({ status: 'granted' });
    await waitFor(() => expect(registrations).toHaveLength(1));

    await act(async () => useAuthStore.setState({ session: { token: 'renewed', userId: USER_ID } }));

    await waitFor(() => expect(registrations.at(-1)).toMatchObject({ authorization: 'Bearer renewed' }));
  });

  it('is retried on reconnect', async () => {
    const { api, registrations } = await renderWithPush({ status: 'granted' }, { isOnline: false });
    await waitFor(() => expect(api.listRequests('PUT /devices')).toHaveLength(1));

    await act(async () => onlineManager.setOnline(true));

    await waitFor(() => expect(registrations).toHaveLength(1));
  });
});

describe('tap', () => {
  it('opens the trip from a cold start, above the Map', async () => {
    await renderWithPush({ launchData: { tripId: trip.id } });
    await screen.findByText('Friends there');

    await pressButton('Back');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('opens Friends from another screen', async () => {
    const { pushNotifications } = await renderWithPush({}, { linkPath });
    await screen.findByText('Friends there');

    await act(async () => pushNotifications.tapPush({ screen: 'friends' }));

    expect(await screen.findByRole('tab', { name: 'Friends' })).toBeSelected();
  });
});

describe('prompt', () => {
  it('remembers "Not now" after a restart', async () => {
    await renderWithPush({}, { linkPath });
    await pressButton('Not now');
    await waitFor(() => expect(screen.queryByText('Not now')).toBeNull());
    await screen.unmountAsync();

    await renderWithPush({}, { linkPath });
    await pressButton('More actions');

    expect(screen.queryByText('Not now', { includeHiddenElements: true })).toBeNull();
  });

  it('offers Settings in Profile after a denial', async () => {
    const { system } = await renderWithPush({ promptResult: 'denied' });
    await openTab('Profile');
    await pressButton(/^Turn on notifications/);

    await pressButton(/^Notifications are off/);

    expect(system.openSettings).toHaveBeenCalled();
  });
});
