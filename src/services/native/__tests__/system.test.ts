import NetInfo from '@react-native-community/netinfo';
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import { system } from '../system';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected=%p as isOnline=%p', (isConnected, isOnline) => {
  const listener = jest.fn();
  jest.mocked(NetInfo.addEventListener).mockImplementation((onChange) => onChange({ isConnected }));

  system.subscribeToConnectivity(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});

it('turns off the reachability requests to a third party', () => {
  system.subscribeToConnectivity(jest.fn());

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it('resolves when the user dismisses the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await expect(system.shareText('Join me')).resolves.toBeUndefined();
});

it.each([
  ['ios', 'maps://?q=B%26B%20%231&sll=48.85,2.35'],
  ['android', 'geo:48.85,2.35?q=B%26B%20%231'],
])('opens the maps app on %s with an escaped query', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await system.openMaps('B&B #1', { lat: 48.85, lng: 2.35 });

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});
