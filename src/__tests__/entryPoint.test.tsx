// Runs index.ts with the native services, once under the iOS preset and once under the Android preset.

import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';

import { buildOwnTrip, USER_ID } from '../testing/builders';
import { FakeApi } from '../testing/FakeApi';
import { nativeState } from '../testing/nativeModules';
import { enterText, openTab, pressButton } from '../testing/renderApp';

const trip = buildOwnTrip();
const INVITE_URL = 'https://coincide.example/i/K7MQ2XW9PA';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../index');
const [, getRootComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main')!;
const RootComponent = getRootComponent();

async function launchApp({ isSignedIn }: { isSignedIn: boolean }) {
  if (isSignedIn) nativeState.secureItems.set('session', JSON.stringify({ token: 'token', userId: USER_ID }));
  await renderAsync(<RootComponent />);
}

function setLaunchUrl(url: string | null, delayMs = 0) {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, delayMs, url)));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const api = new FakeApi({ ownTrips: [trip] });
  api.setHandler('POST /auth/code', () => undefined);
  api.setHandler('GET /invites/{code}', ({ params }) => ({
    code: params.code,
    inviterName: 'Ana Duarte',
    expiresAt: '2031-06-03T12:00:00Z',
  }));
  Object.assign(nativeState, { api, secureItems: new Map(), launchResponse: null });
  setLaunchUrl(null);
});

describe('signed out', () => {
  it('sends a JSON body through expo/fetch', async () => {
    await launchApp({ isSignedIn: false });
    await pressButton('Sign in');
    await enterText('E-mail address', 'maya@example.com');

    await pressButton('Send code');

    await screen.findByLabelText('6-digit code');
    const [request] = nativeState.api.listRequests('POST /auth/code');
    expect(request.body).toEqual({ email: 'maya@example.com' });
    expect(request.headers.get('Content-Type')).toBe('application/json');
  });

  it('opens an HTTPS invite link that the system reports after a second', async () => {
    setLaunchUrl(INVITE_URL, 1000);

    await launchApp({ isSignedIn: false });

    expect(await screen.findByText('Ana Duarte invited you')).toBeVisible();
  });

  it('shows the welcome screen for a trip link', async () => {
    setLaunchUrl(`coincide://trips/${trip.id}`);

    await launchApp({ isSignedIn: false });

    expect(await screen.findByRole('button', { name: 'I have an invite' })).toBeVisible();
  });
});

describe('signed in', () => {
  it('loads the profile with the stored token', async () => {
    await launchApp({ isSignedIn: true });

    await openTab('Profile');

    expect(await screen.findByText('Maya Lindqvist')).toBeVisible();
    expect(nativeState.api.listRequests('GET /me')[0].headers.get('Authorization')).toBe('Bearer token');
  });

  it('opens the trip of the push that launched the app', async () => {
    const request = { identifier: 'push-1', content: { data: { tripId: trip.id } } };
    nativeState.launchResponse = { notification: { request } };

    await launchApp({ isSignedIn: true });

    expect(await screen.findByText('Friends there')).toBeVisible();
  });

  it.each(['coincide://i/%E0%A4%A', 'coincide://unknown/path'])(
    'shows the map for the link %s',
    async (url) => {
      setLaunchUrl(url);

      await launchApp({ isSignedIn: true });

      expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
    },
  );
});
