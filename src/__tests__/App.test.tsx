import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { buildOwnTrip } from '../testing/builders';
import { FakeApi } from '../testing/FakeApi';
import { openTab, pressButton, renderApp } from '../testing/renderApp';

it('returns to the tabs from the error boundary', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const MapView = jest.fn(() => {
    throw new Error('MapView failed to render');
  });
  await renderApp({ services: { MapView } });
  await screen.findByText('Something went wrong');
  MapView.mockImplementation(() => null);
  consoleError.mockRestore();

  await pressButton('Back to Coincide');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeVisible();
});

it('hides the screen behind an open sheet from screen readers', async () => {
  await renderApp();
  await pressButton('New trip');

  await pressButton(/^Destination:/);

  await screen.findByLabelText('City or airport');
  expect(screen.queryByRole('button', { name: /^Destination:/ })).toBeNull();
});

it('closes only the top sheet on Android back', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp();
  await pressButton('New trip');
  await pressButton(/^Destination:/);
  await screen.findByLabelText('City or airport');
  // Android calls the newest handler first and stops at the first one that returns true.
  const handlers = addEventListener.mock.calls.map(([, handler]) => handler).reverse();

  await act(async () => handlers.some((handler) => handler()));

  await waitFor(() => expect(screen.queryByLabelText('City or airport')).toBeNull());
  expect(screen.getByText('Where to?')).toBeVisible();
});

/** React Native cannot render these strings, but the browser preview and Jest accept them. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listStringsOutsideText);
}

it('renders every string of the tabs and Trip detail inside a Text', async () => {
  await renderApp({ api: new FakeApi({ ownTrips: [buildOwnTrip({ title: 'Reunion' })] }) });
  for (const name of ['Calendar', 'Friends', 'Profile', 'Map']) await openTab(name);
  await pressButton(/^Reunion/);
  await screen.findByText('Friends there');

  expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
});
