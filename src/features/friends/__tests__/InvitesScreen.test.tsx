import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { setStringAsync } from 'expo-clipboard';

import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { openTab, pressButton, renderApp } from '../../../testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

function buildInvite(code: string, remainingDayCount: number) {
  return {
    code,
    url: `https://coincide.example/i/${code}`,
    expiresAt: addDays(new Date(), remainingDayCount).toISOString(),
  };
}

const INVITE = buildInvite('ABCDE23456', 7);

async function openInvites(invites = [INVITE]) {
  const app = await renderApp({ api: new FakeApi({ invites }) });
  await openTab('Friends');
  await pressButton(/^Invites/);
  return app;
}

it('lists only unexpired invites', async () => {
  await openInvites([INVITE, buildInvite('EXPRED2345', -1)]);

  expect(await screen.findByText('Expires in 7 days')).toBeVisible();
  expect(screen.queryByText('EXPRED2345')).toBeNull();
});

it('shares the link of a new invite', async () => {
  const { api, services } = await openInvites([]);
  api.setHandler('POST /invites', () => INVITE);

  await pressButton('New invite');

  await waitFor(() =>
    expect(services.system.shareText).toHaveBeenCalledWith(expect.stringContaining(INVITE.url)),
  );
});

it('shares an open invite again', async () => {
  const { services } = await openInvites();

  await pressButton(`Share invite ${INVITE.code}`);

  expect(services.system.shareText).toHaveBeenCalledWith(expect.stringContaining(INVITE.url));
});

it('copies the link', async () => {
  await openInvites();

  await pressButton(`Copy link of invite ${INVITE.code}`);

  expect(setStringAsync).toHaveBeenCalledWith(INVITE.url);
});

it.each([/^Copy code/, /^Copy link/])('shows an error when the clipboard write of %s fails', async (name) => {
  await openInvites();
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('setStringAsync failed'));

  await pressButton(name);

  expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

it('names the limit of open invites', async () => {
  const { api } = await openInvites();
  api.setHandler('POST /invites', () => createErrorResponse(409, 'invite_limit_reached'));

  await pressButton('New invite');

  expect(await screen.findByText(/limit of 100 open invites/)).toBeOnTheScreen();
});

it('opens the form for a code that someone sent', async () => {
  await openInvites();

  await pressButton(/^Enter an invite code/);

  expect(await screen.findByLabelText('Invite link or code')).toBeVisible();
});
