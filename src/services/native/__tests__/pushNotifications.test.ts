import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushNotifications } from '../pushNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

function buildResponse(identifier: string, data: object) {
  return {
    notification: { request: { identifier, content: { data } } },
  } as Notifications.NotificationResponse;
}

function mockPromptResult(result: { granted: boolean; canAskAgain: boolean }) {
  library.requestPermissionsAsync.mockResolvedValue(result as Notifications.NotificationPermissionsStatus);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

it.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])('reports granted=$granted, canAskAgain=$canAskAgain as $expected', async ({ expected, ...result }) => {
  mockPromptResult(result);

  expect(await pushNotifications.requestPermission()).toBe(expected);
});

it('creates the Android channel before it requests the permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockPromptResult({ granted: true, canAskAgain: true });

  await pushNotifications.requestPermission();

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0]!,
  );
});

it.each(['ios', 'android'] as const)('returns the native %s token', async (platform) => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: 'native-token' });

  expect(await pushNotifications.getDevice()).toEqual({ token: 'native-token', platform });
});

it('reports a rotated token', () => {
  const listener = jest.fn();
  pushNotifications.subscribeToDevice(listener);

  library.addPushTokenListener.mock.lastCall![0]({ type: 'android', data: 'rotated' });

  expect(listener).toHaveBeenCalledWith({ token: 'rotated', platform: 'android' });
});

describe('after a launch from a push', () => {
  const launchResponse = buildResponse('first', { tripId: 'paris' });

  beforeEach(() => library.getLastNotificationResponse.mockReturnValue(launchResponse));

  it('reports each tap once', () => {
    const listener = jest.fn();
    pushNotifications.subscribeToTaps(listener);
    const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall!;

    emitResponse(launchResponse);
    emitResponse(buildResponse('second', { tripId: 'lisbon' }));

    expect(listener.mock.calls).toEqual([[{ tripId: 'paris' }], [{ tripId: 'lisbon' }]]);
  });

  it('clears the response, so that the next sign-in does not replay it', () => {
    pushNotifications.subscribeToTaps(jest.fn());

    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
