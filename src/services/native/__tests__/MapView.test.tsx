import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { darkTheme } from '../../../theme/theme';
import { type MapViewProps } from '../../mapView';
import { MapView } from '../MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function NativeMap({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="map" {...props} />;
    },
    Marker: (props: object) => <View testID="marker" {...props} />,
  };
});

// At zoom 2 the world is 1024 points wide, so this view spans 90 degrees of longitude.
const VIEW_WIDTH = 256;
const CAMERA = { lat: 40, lng: 10, zoom: 2 };
const MARKER = { key: 'PAR', lat: 48.85, lng: 2.35, content: <Text>M</Text>, accessibilityLabel: 'Paris' };

function buildMap(props: Partial<MapViewProps>) {
  return (
    <ThemeProvider theme={darkTheme}>
      <MapView isInteractive camera={CAMERA} markers={[MARKER]} {...props} />
    </ThemeProvider>
  );
}

function renderMap(props: Partial<MapViewProps> = {}) {
  render(buildMap(props));
  const map = screen.getByTestId('map');
  fireEvent(map, 'layout', { nativeEvent: { layout: { width: VIEW_WIDTH } } });
  return map;
}

afterEach(() => {
  jest.restoreAllMocks();
  mockAnimateToRegion.mockClear();
});

it.each([
  ['ios', 'mutedStandard'],
  ['android', 'standard'],
] as const)('styles the %s map from the theme', (platform, mapType) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const { props } = renderMap();

  expect(props).toMatchObject({ mapType, userInterfaceStyle: 'dark' });
  expect(JSON.stringify(props.customMapStyle)).toContain(darkTheme.colors.mapWater);
});

it('applies the camera once the map is ready', () => {
  const map = renderMap();
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(map, 'mapReady');

  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({
    latitude: 40,
    longitude: 10,
    longitudeDelta: 90,
  });
});

// The view reaches from the equator to 66.51° north, so its centre is at 40.98°.
it.each([
  ['ios', { latitude: 40.98, longitudeDelta: 90 }],
  ['android', { latitude: 66.513 / 2, longitudeDelta: -270 }],
] as const)('converts an %s region across the antimeridian', (platform, region) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const onCameraChange = jest.fn();
  const map = renderMap({ onCameraChange });

  fireEvent(map, 'regionChangeComplete', { longitude: 170, latitudeDelta: 66.513, ...region });

  expect(onCameraChange).toHaveBeenCalledWith({ lat: expect.closeTo(40.98), lng: 170, zoom: 2 });
});

it('does not animate to the camera that it reported', () => {
  const onCameraChange = jest.fn();
  const map = renderMap({ onCameraChange });
  fireEvent(map, 'mapReady');
  fireEvent(map, 'regionChangeComplete', { latitude: 0, longitude: 0, latitudeDelta: 9, longitudeDelta: 9 });
  mockAnimateToRegion.mockClear();

  screen.rerender(buildMap({ camera: onCameraChange.mock.lastCall[0] }));

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

it('stops tracking a marker once its content is laid out', () => {
  renderMap();
  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', true);

  fireEvent(screen.getByText('M'), 'layout');

  expect(screen.getByTestId('marker')).toHaveProp('tracksViewChanges', false);
});

it('forwards a marker press', () => {
  const onPress = jest.fn();
  renderMap({ markers: [{ ...MARKER, onPress }] });

  fireEvent.press(screen.getByTestId('marker'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
