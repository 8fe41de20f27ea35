import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { createAuthApi, INVITE_CODE, verifyEmail } from './authSteps';
import { createErrorResponse } from '../../../testing/FakeApi';
import { enterText, pressButton, renderApp } from '../../../testing/renderApp';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const linkPath = `i/${INVITE_CODE}`;

function createInvalidInviteApi() {
  const api = createAuthApi();
  api.setHandler('GET /invites/{code}', () => createErrorResponse(404, 'invite_invalid'));
  return api;
}

describe('signed out', () => {
  it('opens the invite in a pasted message', async () => {
    jest.mocked(getStringAsync).mockResolvedValue(`Join me: https://coincide.example/${linkPath}`);
    await renderApp({ api: createAuthApi(), isSignedIn: false });

    await pressButton('I have an invite');
    await pressButton('Paste');
    await pressButton('Continue');

    expect(await screen.findByText('Ana Duarte invited you')).toBeVisible();
  });

  it('joins the waitlist from an invalid invite', async () => {
    await renderApp({ api: createInvalidInviteApi(), isSignedIn: false, linkPath });
    await screen.findByText('This invite is no longer valid');

    await enterText('E-mail address', 'ben@example.com');
    await pressButton('Join the waitlist');

    expect(await screen.findByText("You're on the list")).toBeVisible();
  });

  it('loads the invite on retry after the server was unreachable', async () => {
    const api = createAuthApi();
    api.isReachable = false;
    await renderApp({ api, isSignedIn: false, isOnline: false, linkPath });
    await screen.findByText('No connection');
    api.isReachable = true;

    await pressButton('Retry');

    expect(await screen.findByText('Ana Duarte invited you')).toBeVisible();
  });

  it('redeems an accepted invite when the address belongs to a member', async () => {
    const { api } = await renderApp({ api: createAuthApi(), isSignedIn: false, linkPath });

    await pressButton('Accept invite');
    await verifyEmail();

    await screen.findByRole('tab', { name: 'Map' });
    const [request] = api.listRequests('POST /invites/{code}/redeem');
    expect(request.headers.get('Authorization')).toBe('Bearer new-token');
  });

  it('does not redeem an invite that the member dismissed', async () => {
    const { api } = await renderApp({ api: createAuthApi(), isSignedIn: false, linkPath });
    await pressButton('Accept invite');
    await pressButton('Back');
    await pressButton('Back');

    await pressButton('Sign in');
    await verifyEmail();

    await screen.findByRole('tab', { name: 'Map' });
    expect(api.listRequests('POST /invites/{code}/redeem')).toEqual([]);
  });
});

describe('signed in', () => {
  it('asks before redeeming', async () => {
    const { api } = await renderApp({ api: createAuthApi(), linkPath });

    expect(await screen.findByText('Become friends with Ana Duarte?')).toBeVisible();
    expect(api.listRequests('POST /invites/{code}/redeem')).toEqual([]);
  });

  it.each([
    ['befriended', 'You and Ana are now friends'],
    ['requested', 'Friend request sent'],
    ['already_friends', 'You and Ana are already friends'],
    ['own_invite', 'This is your own invite'],
    ['already_member', "You're already a member"],
  ])('describes the outcome %s', async (outcome, expectedTitle) => {
    const api = createAuthApi();
    api.setHandler('POST /invites/{code}/redeem', () => ({ outcome, inviterName: 'Ana Duarte' }));
    await renderApp({ api, linkPath });

    await pressButton('Accept invite');

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });

  it('does not offer the waitlist for an invalid invite', async () => {
    await renderApp({ api: createInvalidInviteApi(), linkPath });

    await screen.findByText('This invite is no longer valid');

    expect(screen.queryByRole('button', { name: 'Join the waitlist' })).toBeNull();
  });
});
