import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildFriend, buildOwnTrip } from '../../../testing/builders';
import { FakeApi } from '../../../testing/FakeApi';
import { enterText, openTab, pressButton, renderApp } from '../../../testing/renderApp';

async function openCircle(memberIds: string[], data: Partial<FakeApi['data']> = {}) {
  const circle = { id: 'circle-uni', name: 'Uni', memberIds };
  const api = new FakeApi({ friends: [buildFriend()], circles: [circle], ...data });
  api.setHandler('PATCH /circles/{circle_id}', ({ body }) => Object.assign(circle, body));
  await renderApp({ api });
  await openTab('Friends');
  await pressButton(/^Uni/);
  return api;
}

it('sends only the name after a rename', async () => {
  const api = await openCircle(['user-ana']);

  await enterText('Circle name', ' College ');
  await pressButton('Save circle');

  expect(await screen.findByLabelText('College · 1 friend')).toBeVisible();
  expect(api.listRequests('PATCH /circles/{circle_id}').map(({ body }) => body)).toEqual([
    { name: 'College' },
  ]);
});

it('drops a member who is no longer a friend from changed members', async () => {
  const api = await openCircle(['user-removed']);

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Ana Duarte' }));
  await pressButton('Save circle');

  await waitFor(() => expect(api.data.circles).toMatchObject([{ memberIds: ['user-ana'] }]));
});

it('blocks saving with an empty name', async () => {
  const api = await openCircle([]);

  await enterText('Circle name', '');
  await pressButton('Save circle');

  expect(await screen.findByText('Give the circle a name')).toBeVisible();
  expect(api.listRequests('PATCH /circles/{circle_id}')).toEqual([]);
});

it('rejects a 51st member and names the limit', async () => {
  const members = Array.from({ length: 50 }, (_, index) =>
    buildFriend({ id: `user-${index}`, displayName: `Member ${index}` }),
  );
  await openCircle(
    members.map(({ id }) => id),
    { friends: [...members, buildFriend()] },
  );

  await enterText('Search friends', 'Ana');

  expect(screen.getByRole('checkbox', { name: 'Ana Duarte' })).toBeDisabled();
  expect(screen.getByText('A circle holds at most 50 friends')).toBeVisible();
});

it('keeps the input when saving fails', async () => {
  const api = await openCircle([]);
  await enterText('Circle name', 'College');
  api.isReachable = false;

  await pressButton('Save circle');

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Circle name')).toHaveDisplayValue('College');
});

it('asks before discarding changes', async () => {
  await openCircle([]);
  await enterText('Circle name', 'College');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeVisible();
});

it("counts only this circle's trips in the deletion dialog", async () => {
  await openCircle([], {
    ownTrips: [buildOwnTrip(), buildOwnTrip({ visibility: 'circle', circleId: 'circle-uni' })],
  });

  await pressButton('Delete circle');

  expect(await screen.findByText(/^1 trip shared with this circle will become private/)).toBeVisible();
});

it('creates a circle and returns to the Friends tab', async () => {
  const { api } = await renderApp({ api: new FakeApi({ friends: [buildFriend()] }) });
  api.setHandler('POST /circles', ({ body }) => {
    api.data.circles = [{ id: 'circle-new', name: '', memberIds: [], ...body }];
    return api.data.circles[0];
  });
  await openTab('Friends');

  await pressButton('New circle');
  await enterText('Circle name', 'Family');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Ana Duarte' }));
  await pressButton('Create circle');

  expect(await screen.findByLabelText('Family · 1 friend')).toBeVisible();
});
