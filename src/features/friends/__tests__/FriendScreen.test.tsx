import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildFriend, buildFriendTrip } from '../../../testing/builders';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { openTab, pressButton, renderApp } from '../../../testing/renderApp';

async function openFriend(data: Partial<FakeApi['data']> = {}) {
  const { api } = await renderApp({ api: new FakeApi({ friends: [buildFriend()], ...data }) });
  await openTab('Friends');
  await pressButton(/^Ana Duarte/);
  await screen.findByText('Lives in Lisbon, Portugal');
  return api;
}

it("lists only this friend's trips", async () => {
  await openFriend({
    friendTrips: [buildFriendTrip(), buildFriendTrip({ ownerId: 'user-tom', title: 'Surf week' })],
  });

  expect(screen.getByText('Design week')).toBeVisible();
  expect(screen.queryByText('Surf week')).toBeNull();
});

it('adds the friend to a circle and keeps its other members', async () => {
  const circle = { id: 'circle-uni', name: 'Uni', memberIds: ['user-tom'] };
  const api = await openFriend({ circles: [circle] });
  api.setHandler('PATCH /circles/{circle_id}', ({ body }) => Object.assign(circle, body));

  await userEvent.press(screen.getByRole('checkbox', { name: /Uni/ }));

  await waitFor(() => expect(circle.memberIds).toEqual(['user-ana', 'user-tom']));
});

it('turns "Hide my trips" off again when the server is unreachable', async () => {
  const api = await openFriend();
  api.isReachable = false;

  await userEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(await screen.findByRole('switch', { checked: false })).toBeVisible();
});

it('keeps the friend when the removal is cancelled', async () => {
  const api = await openFriend();
  api.setHandler('DELETE /friends/{user_id}', () => undefined);

  await pressButton('Remove friend');
  await pressButton('Cancel');

  expect(api.listRequests('DELETE /friends/{user_id}')).toEqual([]);
});

it('explains a friendship that ended while the screen was open', async () => {
  const api = await openFriend();
  api.data.friends = [];
  api.setHandler('PATCH /friends/{user_id}', () => createErrorResponse(404, 'friend_not_found'));

  await userEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText("You're no longer friends")).toBeVisible();
});
