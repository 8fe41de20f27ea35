import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createAuthApi, requestCode, verifyEmail } from './authSteps';
import { useAuthStore } from '../../../stores/authStore';
import { buildProfile, USER_ID } from '../../../testing/builders';
import { createErrorResponse } from '../../../testing/FakeApi';
import { createFakeGoogleSignIn } from '../../../testing/fakeGoogleSignIn';
import { enterText, openTab, pressButton, renderApp } from '../../../testing/renderApp';

async function openSignIn(googleSignIn = createFakeGoogleSignIn()) {
  const api = createAuthApi();
  await renderApp({ api, isSignedIn: false, services: { googleSignIn } });
  await pressButton('Sign in');
  return api;
}

describe('with an e-mail code', () => {
  it('signs in on the sixth digit', async () => {
    await openSignIn();

    await verifyEmail();

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeVisible();
  });

  it('sends no code to a malformed address', async () => {
    const api = await openSignIn();

    await enterText('E-mail address', 'ben@example');
    await pressButton('Send code');

    expect(await screen.findByText("That doesn't look like an e-mail address")).toBeVisible();
    expect(api.listRequests('POST /auth/code')).toEqual([]);
  });

  it('ignores the Send key while a code request is pending', async () => {
    const api = await openSignIn();
    api.setHandler('POST /auth/code', () => new Promise(() => undefined));
    await requestCode();
    await screen.findByRole('button', { name: 'Send code', busy: true });

    await userEvent.type(screen.getByLabelText('E-mail address'), ' ', { submitEditing: true });
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(api.listRequests('POST /auth/code')).toHaveLength(1);
  });

  it('retries the code request after the server was unreachable', async () => {
    const api = await openSignIn();
    api.isReachable = false;
    await requestCode();
    await screen.findByText(/We can't reach Coincide/);
    api.isReachable = true;

    await pressButton('Retry');

    expect(await screen.findByText(/we sent to ben@example.com/)).toBeVisible();
  });

  it('retries the entered code after the server was unreachable', async () => {
    const api = await openSignIn();
    await requestCode();
    await screen.findByLabelText('6-digit code');
    api.isReachable = false;
    await enterText('6-digit code', '123456');
    await screen.findByText(/We can't reach Coincide/);
    api.isReachable = true;

    await pressButton('Retry');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeVisible();
  });

  it.each([
    [422, 'code_invalid', /That code isn't right/],
    [422, 'code_expired', /That code has expired/],
    [429, 'too_many_attempts', /Too many wrong codes/],
  ])('explains status %i with code %s', async (status, code, expectedText) => {
    const api = await openSignIn();
    api.setHandler('POST /auth/verify', () => createErrorResponse(status, code));

    await verifyEmail();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('accepts an earlier code while sending is rate-limited', async () => {
    const api = await openSignIn();
    api.setHandler('POST /auth/code', () => createErrorResponse(429, 'too_many_codes'));
    await requestCode();

    await pressButton('I already have a code');
    await enterText('6-digit code', '123456');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeVisible();
  });

  it('sends a new code after the resend delay', async () => {
    const api = await openSignIn();
    await requestCode();
    await screen.findByText(/You can ask for a new code in/);
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 30_000);

    await pressButton('Send a new code').finally(() => clock.mockRestore());

    await waitFor(() => expect(api.listRequests('POST /auth/code')).toHaveLength(2));
  });
});

describe('with Google', () => {
  it('hides the button when no client id is configured', async () => {
    await openSignIn({ ...createFakeGoogleSignIn(), isConfigured: false });

    expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  });

  it('exchanges the ID token for a session', async () => {
    const api = await openSignIn();

    await pressButton('Continue with Google');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeVisible();
    expect(api.listRequests('POST /auth/google')).toMatchObject([{ body: { idToken: 'google-id-token' } }]);
  });

  it('does nothing when the account chooser is cancelled', async () => {
    const api = await openSignIn(createFakeGoogleSignIn(null));

    await pressButton('Continue with Google');

    expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
    expect(api.listRequests('POST /auth/google')).toEqual([]);
  });

  it('continues with an e-mail code when the address is unverified', async () => {
    const api = await openSignIn();
    api.setHandler('POST /auth/google', () => createErrorResponse(422, 'google_email_unverified'));

    await pressButton('Continue with Google');

    expect(await screen.findByText(/we sent to maya@example.com/)).toBeVisible();
  });
});

describe('after the token expired', () => {
  async function openExpiredSignIn() {
    const api = createAuthApi();
    await renderApp({ api });
    await openTab('Profile');
    await screen.findByText('Maya Lindqvist');
    await act(async () => useAuthStore.setState({ isExpired: true }));
    await pressButton(/Sign in again/);
    return api;
  }

  it("prefills the member's address", async () => {
    await openExpiredSignIn();

    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue('maya@example.com');
  });

  it('returns to the tabs with the new token', async () => {
    await openExpiredSignIn();

    await verifyEmail();

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeVisible();
    expect(useAuthStore.getState()).toMatchObject({ isExpired: false, session: { token: 'new-token' } });
  });

  it.each([
    ['Cancel', USER_ID],
    ['Switch accounts', 'user-ben'],
  ])('asks before replacing the account, and "%s" leaves %s signed in', async (choice, expectedUserId) => {
    const api = await openExpiredSignIn();
    api.setHandler('POST /auth/verify', () => ({
      token: 'other-token',
      user: buildProfile({ id: 'user-ben' }),
    }));
    await verifyEmail();

    await pressButton(choice);

    await waitFor(() => expect(screen.queryByLabelText('6-digit code')).not.toBeOnTheScreen());
    await waitFor(() => expect(useAuthStore.getState().session?.userId).toBe(expectedUserId));
  });
});
