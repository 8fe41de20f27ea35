import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { openProfile } from './openProfile';
import { useAuthStore } from '../../../stores/authStore';
import { buildOwnTrip, USER_ID } from '../../../testing/builders';
import { FakeApi } from '../../../testing/FakeApi';
import { pressButton } from '../../../testing/renderApp';

function getOverlapSwitch() {
  return screen.getByRole('switch', { name: /A trip overlaps mine/ });
}

it('shows the travel totals', async () => {
  const ownTrips = [buildOwnTrip({ startDate: '2031-06-03', endDate: '2031-06-06' })];

  await openProfile(new FakeApi({ ownTrips }));

  expect(await screen.findByLabelText('Days away: 4')).toBeVisible();
});

it('changes a switch before the server responds', async () => {
  const { api } = await openProfile();
  let sendResponse;
  api.setHandler('PATCH /me', () => new Promise((resolve) => (sendResponse = resolve)));

  await userEvent.press(getOverlapSwitch());

  await waitFor(() => expect(getOverlapSwitch()).not.toBeChecked());
  await act(async () => sendResponse(api.data.profile));
});

it('restores a switch and shows the error when the update fails', async () => {
  const { api } = await openProfile();
  api.isReachable = false;

  await userEvent.press(getOverlapSwitch());

  expect(await screen.findByText(/We can't reach Coincide/)).toBeOnTheScreen();
  await waitFor(() => expect(getOverlapSwitch()).toBeChecked());
});

it('shares the export from the account directory', async () => {
  const { services } = await openProfile();

  await pressButton(/Export my data/);

  await waitFor(() =>
    expect(services.system.shareFile).toHaveBeenCalledWith(
      `file:///accounts/${USER_ID}/coincide-export.zip`,
      'application/zip',
    ),
  );
});

it('deletes nothing when the deletion dialog is cancelled', async () => {
  const { api } = await openProfile();
  api.setHandler('DELETE /me', () => undefined);

  await pressButton(/Delete account/);
  await pressButton('Cancel');

  expect(api.listRequests('DELETE /me')).toEqual([]);
});

it('stays signed in when the deletion fails', async () => {
  const { api } = await openProfile();
  api.isReachable = false;

  await pressButton(/Delete account/);
  await pressButton('Delete everything');

  expect(await screen.findByText(/We can't reach Coincide/)).toBeOnTheScreen();
  expect(useAuthStore.getState().session).not.toBeNull();
});
