import { Pressable, TextInput, View } from 'react-native';

import { createFakeFileStore } from './fakeFileStore';
import { createFakeGoogleSignIn } from './fakeGoogleSignIn';
import { createFakePushNotifications } from './fakePushNotifications';
import { type DateTimePickerProps } from '../services/dateTimePicker';
import { type MapViewProps } from '../services/mapView';

function FakeMapView({ markers }: MapViewProps) {
  return markers.map(({ key, accessibilityLabel, onPress }) => (
    <Pressable key={key} role="button" aria-label={accessibilityLabel} onPress={onPress} />
  ));
}

function FakeDateTimePicker({ isOpen, onSelect }: DateTimePickerProps) {
  return isOpen && <TextInput aria-label="Picker value" onChangeText={onSelect} />;
}

/** Returns the services that most screens touch. A test passes any other service that it needs. */
export function createFakeServices() {
  const secureItems = new Map<string, string>();
  return {
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    PdfViewer: () => <View testID="pdf-viewer" />,
    fileStore: createFakeFileStore(),
    googleSignIn: createFakeGoogleSignIn(),
    pushNotifications: createFakePushNotifications(),
    secureStore: {
      getItem: async (key: string) => secureItems.get(key) ?? null,
      setItem: async (key: string, value: string) => void secureItems.set(key, value),
      deleteItem: async (key: string) => void secureItems.delete(key),
    },
    system: {
      subscribeToConnectivity: () => () => undefined,
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
      openMaps: jest.fn().mockResolvedValue(undefined),
    },
  };
}
