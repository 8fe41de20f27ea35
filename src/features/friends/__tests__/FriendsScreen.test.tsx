import { screen, waitFor } from '@testing-library/react-native';

import {
  buildFriend,
  buildFriendTrip,
  buildOverlap,
  buildOwnTrip,
  getFutureDate,
} from '../../../testing/builders';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { enterText, openTab, pressButton, renderApp } from '../../../testing/renderApp';

const REQUEST = {
  userId: 'user-jo',
  displayName: 'Jo Becker',
  mutualFriendCount: 2,
  createdAt: '2027-01-01T00:00:00Z',
};

async function openFriendsTab(api: FakeApi) {
  await renderApp({ api });
  await openTab('Friends');
}

it('offers an invite to a member with no friends', async () => {
  await openFriendsTab(new FakeApi());

  expect(await screen.findByRole('button', { name: 'Invite a friend' })).toBeVisible();
});

it("shows a friend's next trip with the overlap badge", async () => {
  const ownTrip = buildOwnTrip();
  const friendTrip = buildFriendTrip({ startDate: getFutureDate(4) });
  const overlaps = [buildOverlap(ownTrip, friendTrip)];

  await openFriendsTab(
    new FakeApi({ friends: [buildFriend()], ownTrips: [ownTrip], friendTrips: [friendTrip], overlaps }),
  );

  expect(await screen.findByLabelText('Ana Duarte · Paris in 4 days · Overlap')).toBeVisible();
});

it('ignores accents and letter case in a search', async () => {
  await openFriendsTab(
    new FakeApi({ friends: [buildFriend(), buildFriend({ id: 'user-zoe', displayName: 'Zoë Müller' })] }),
  );

  await pressButton('Search friends');
  await enterText('Search friends', 'ZOE mul');

  expect(screen.getByText('Zoë Müller')).toBeVisible();
  expect(screen.queryByText('Ana Duarte')).toBeNull();
});

it('lists the sender of an accepted request as a friend', async () => {
  const api = new FakeApi({ friendRequests: [REQUEST] });
  api.setHandler('POST /friend-requests/{user_id}/accept', ({ params }) => {
    api.data.friendRequests = [];
    api.data.friends = [buildFriend({ id: params.user_id, displayName: 'Jo Becker' })];
  });
  await openFriendsTab(api);

  await pressButton('Accept Jo Becker');

  expect(await screen.findByLabelText('Jo Becker · Lives in Lisbon')).toBeVisible();
});

it('removes a request after the decline is confirmed', async () => {
  const api = new FakeApi({ friendRequests: [REQUEST] });
  api.setHandler('DELETE /friend-requests/{user_id}', () => {
    api.data.friendRequests = [];
  });
  await openFriendsTab(api);

  await pressButton('Decline Jo Becker');
  await pressButton('Decline');

  await waitFor(() => expect(screen.queryAllByText('Jo Becker').length).toBe(0));
});

it('loads the list on Retry after a failure', async () => {
  const api = new FakeApi();
  api.setHandler('GET /friends', () => createErrorResponse(400, 'unknown'));
  await openFriendsTab(api);
  await screen.findByText("Couldn't load this");
  api.setHandler('GET /friends', () => [buildFriend()]);

  await pressButton('Retry');

  expect(await screen.findByText('Ana Duarte')).toBeVisible();
});
