import { screen, userEvent } from '@testing-library/react-native';

import { createAuthApi, enterAndAcceptInvite, INVITE_CODE, NEW_IDENTITY, verifyEmail } from './authSteps';
import { createErrorResponse } from '../../../testing/FakeApi';
import { enterText, pressButton, renderApp } from '../../../testing/renderApp';

describe('with an invite', () => {
  async function acceptInvite() {
    const api = createAuthApi({ hasAccount: false });
    await renderApp({ api, isSignedIn: false, linkPath: `i/${INVITE_CODE}` });
    await pressButton('Accept invite');
    return api;
  }

  async function submitName() {
    await enterText('Your name', 'Ben Carter');
    await pressButton('Join Coincide');
  }

  it('creates the account from the form', async () => {
    const api = await acceptInvite();
    await verifyEmail();

    await userEvent.press(await screen.findByRole('switch', { name: /Let friends find me/ }));
    await pressButton(/^Home city:/);
    await enterText('City or airport', 'Lis');
    await pressButton('Lisbon, Portugal');
    await submitName();

    await screen.findByRole('tab', { name: 'Map' });
    expect(api.listRequests('POST /auth/signup')[0].body).toEqual({
      signupToken: 'signup-token',
      inviteCode: INVITE_CODE,
      displayName: 'Ben Carter',
      homeCityId: 'LIS',
      isDiscoverable: false,
    });
  });

  it('prefills the name from Google', async () => {
    const api = await acceptInvite();
    api.setHandler('POST /auth/google', () => ({ ...NEW_IDENTITY, displayName: 'Ben C' }));

    await pressButton('Continue with Google');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Ben C');
  });

  it('keeps the input while a concurrently redeemed invite is replaced', async () => {
    const api = await acceptInvite();
    api.setHandler('POST /auth/signup', () => createErrorResponse(404, 'invite_invalid'));
    await verifyEmail();
    await submitName();

    await pressButton('Enter another invite');
    await enterAndAcceptInvite('ABCDE23456');
    await pressButton('Join Coincide');

    expect(api.listRequests('POST /auth/signup')[1].body).toMatchObject({
      inviteCode: 'ABCDE23456',
      displayName: 'Ben Carter',
    });
  });

  it('keeps the input while an expired sign-up token is replaced', async () => {
    const api = await acceptInvite();
    api.setHandler('POST /auth/signup', () => createErrorResponse(422, 'signup_token_invalid'));
    await verifyEmail();
    await submitName();
    api.setHandler('POST /auth/verify', () => ({ ...NEW_IDENTITY, signupToken: 'second-token' }));

    await pressButton('Sign in again');
    await verifyEmail();
    await pressButton('Join Coincide');

    expect(api.listRequests('POST /auth/signup')[1].body).toMatchObject({
      signupToken: 'second-token',
      displayName: 'Ben Carter',
    });
  });
});

describe('without an invite', () => {
  async function verifyUnknownAddress() {
    const api = createAuthApi({ hasAccount: false });
    await renderApp({ api, isSignedIn: false });
    await pressButton('Sign in');
    await verifyEmail();
    await screen.findByText('No account yet');
    return api;
  }

  it('adds the verified address to the waitlist', async () => {
    const api = await verifyUnknownAddress();

    await pressButton('Join the waitlist');

    expect(await screen.findByText("You're on the list")).toBeVisible();
    expect(api.listRequests('POST /waitlist')).toMatchObject([{ body: { email: 'ben@example.com' } }]);
  });

  it('continues to the profile form without a second code once an invite is entered', async () => {
    await verifyUnknownAddress();

    await pressButton('I have an invite');
    await enterAndAcceptInvite(INVITE_CODE);

    expect(await screen.findByLabelText('Your name')).toBeVisible();
  });
});
