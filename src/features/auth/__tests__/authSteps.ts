import { FakeApi } from '../../../testing/FakeApi';
import { enterText, pressButton } from '../../../testing/renderApp';
import { resetSignup } from '../signupStore';

export const INVITE_CODE = 'K7MQ2XW9PA';
export const NEW_IDENTITY = { signupToken: 'signup-token', email: 'ben@example.com', displayName: null };

beforeEach(resetSignup);

/** Returns an API that accepts every invite and sign-in code. */
export function createAuthApi({ hasAccount = true } = {}) {
  const api = new FakeApi();
  const signedIn = { token: 'new-token', user: api.data.profile };
  api.setHandler('GET /invites/{code}', ({ params }) => ({
    code: params.code,
    inviterName: 'Ana Duarte',
    expiresAt: '2031-06-03T12:00:00Z',
  }));
  api.setHandler('POST /invites/{code}/redeem', () => ({ outcome: 'befriended', inviterName: 'Ana Duarte' }));
  api.setHandler('POST /waitlist', () => undefined);
  api.setHandler('POST /auth/code', () => undefined);
  api.setHandler('POST /auth/verify', () => (hasAccount ? signedIn : NEW_IDENTITY));
  api.setHandler('POST /auth/google', () => signedIn);
  api.setHandler('POST /auth/signup', () => signedIn);
  return api;
}

export async function requestCode() {
  await enterText('E-mail address', 'ben@example.com');
  await pressButton('Send code');
}

export async function verifyEmail() {
  await requestCode();
  await enterText('6-digit code', '123456');
}

export async function enterAndAcceptInvite(code: string) {
  await enterText('Invite link or code', code);
  await pressButton('Continue');
  await pressButton('Accept invite');
}
