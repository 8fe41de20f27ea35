import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEventAsync,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../App';
import { FakeApi } from './FakeApi';
import { createFakeServices } from './fakeServices';
import { useDialogStore } from '../components/dialogs';
import { type DeviceServices } from '../services/DeviceServices';
import { writeStoredSession } from '../sync/storedSession';

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setNotifyFunction((notify) => act(notify));

interface RenderOptions {
  api?: FakeApi;
  services?: Partial<DeviceServices>;
  isSignedIn?: boolean;
  isOnline?: boolean;
  /** The path of the deep link that launches the app, such as "trips/42". */
  linkPath?: string;
}

beforeEach(() => AsyncStorage.clear());
// Sheets and flash messages do not cancel their timers when they unmount.
afterEach(() => jest.clearAllTimers());

/** Renders the whole app against the in-memory API. */
export async function renderApp({
  api = new FakeApi(),
  isSignedIn = true,
  isOnline = true,
  ...options
}: RenderOptions = {}) {
  const services = { ...createFakeServices(), ...options.services };
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  api.install();
  onlineManager.setOnline(isOnline);
  useDialogStore.setState({ dialog: null });
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(options.linkPath ? `coincide://${options.linkPath}` : null);
  if (isSignedIn)
    await writeStoredSession(services.secureStore, { token: 'token', userId: api.data.profile.id });
  await renderAsync(<App services={services as DeviceServices} />);
  return { api, services };
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function chooseDateTime(fieldLabel: string, value: string) {
  await pressButton(new RegExp(`^${fieldLabel}:`));
  await enterText('Picker value', value);
}
