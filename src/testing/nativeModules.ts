// Importing this module replaces native modules only, so that the JavaScript of every library still runs.

import { NativeModules } from 'react-native';

import { type FakeApi } from './FakeApi';

interface NativeState {
  api: FakeApi;
  secureItems: Map<string, string>;
  /** The tap on a push that launched the app. */
  launchResponse: object | null;
}

export const nativeState = {} as NativeState;

class NativeResponse extends globalThis.expo.SharedObject {
  source!: Response;
  get status() {
    return this.source.status;
  }
  get _rawHeaders() {
    return [...this.source.headers];
  }
  text() {
    return this.source.text();
  }
}

class NativeRequest {
  constructor(private readonly response: NativeResponse) {}
  async start(url: string, init: RequestInit, bytes: Uint8Array | null) {
    const body = bytes && Buffer.from(bytes).toString();
    this.response.source = await nativeState.api.handleRequest(new Request(url, { ...init, body }));
  }
  cancel() {}
}

/** Members that jest-expo's mock of each Expo module lacks or leaves without a result. */
const EXPO_MODULE_MEMBERS: Record<string, object> = {
  CalendarNext: {
    ExpoCalendar: class {},
    ExpoCalendarAttendee: class {},
    ExpoCalendarEvent: class {},
    ExpoCalendarReminder: class {},
  },
  ExpoContactsNext: { Contact: class {} },
  ExpoFetchModule: { NativeRequest, NativeResponse },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => nativeState.launchResponse },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => nativeState.secureItems.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => nativeState.secureItems.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => nativeState.secureItems.delete(key),
  },
};

const expoModulesCore = jest.requireMock('expo-modules-core');
const { requireOptionalNativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name: string) => {
  if (name === 'ExpoGo') throw new Error('A build of the app has no ExpoGo module');
  const eventMembers = { addListener: () => ({ remove: jest.fn() }) };
  return Object.assign(requireOptionalNativeModule(name) ?? {}, eventMembers, EXPO_MODULE_MEMBERS[name]);
};

const REACT_NATIVE_MODULES = {
  ReactNativeBlobUtil: {
    getConstants: () => ({}),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: {
    configure: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  RNCTimePicker: {},
  RNGoogleSignin: { getConstants: () => ({}) },
  RNMapsAirModule: {},
};
for (const [name, value] of Object.entries(REACT_NATIVE_MODULES)) {
  Object.defineProperty(NativeModules, name, { value });
}

// React Native's Request has no `body` property, unlike Node's.
const fetchPolyfill = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, { Headers: fetchPolyfill.Headers, Request: fetchPolyfill.Request });
