import { screen, waitFor } from '@testing-library/react-native';

import { buildOwnTrip } from '../../../testing/builders';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { pressButton, renderApp } from '../../../testing/renderApp';
import { type Notification } from '../hooks/useNotifications';

const trip = buildOwnTrip();
const overlap: Notification = {
  id: 'notification-overlap',
  kind: 'overlap',
  actorId: 'user-ana',
  actorName: 'Ana Duarte',
  tripId: trip.id,
  city: trip.city,
  fromDate: trip.startDate,
  toDate: trip.endDate,
  createdAt: '2020-01-01T00:00:00Z',
  isRead: false,
};
const friendRequest: Notification = {
  ...overlap,
  id: 'notification-request',
  kind: 'friend_request',
  tripId: null,
  city: null,
  fromDate: null,
  toDate: null,
  isRead: true,
};

function createApi(notifications: Notification[]) {
  const api = new FakeApi({ ownTrips: [trip], notifications });
  api.setHandler('POST /notifications/read', () => undefined);
  return api;
}

it('marks only the unread notifications as read', async () => {
  const { api } = await renderApp({ api: createApi([overlap, friendRequest]) });

  await pressButton('Notifications, 1 unread');

  await waitFor(() =>
    expect(api.listRequests('POST /notifications/read')).toMatchObject([{ body: { ids: [overlap.id] } }]),
  );
});

it('keeps a row highlighted after it is marked as read', async () => {
  await renderApp({ api: createApi([overlap]) });

  await pressButton('Notifications, 1 unread');
  await screen.findByLabelText('Notifications', { includeHiddenElements: true });

  expect(screen.getByRole('button', { name: /4 days together.*Unread$/ })).toBeOnTheScreen();
});

it('leaves notifications unread when the request fails', async () => {
  const api = createApi([overlap]);
  api.setHandler('POST /notifications/read', () => createErrorResponse(503, 'unavailable'));
  await renderApp({ api });

  await pressButton('Notifications, 1 unread');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

it('opens Friends from a friend request', async () => {
  await renderApp({ api: createApi([friendRequest]) });
  await pressButton('Notifications');

  await pressButton(/^Ana Duarte wants to be friends/);

  expect(await screen.findByRole('tab', { name: 'Friends' })).toBeSelected();
});

it('explains an empty list', async () => {
  await renderApp();

  await pressButton('Notifications');

  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
});
