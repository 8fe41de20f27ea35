import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { REIMS, SYDNEY, VINCENNES } from './mapFixtures';
import { Button } from '../../../components/Button';
import { requestMapFocus } from '../../../stores/mapFocusStore';
import { useSessionControls } from '../../../sync/AccountContext';
import {
  buildFriendTrip,
  buildOverlap,
  buildOwnTrip,
  buildProfile,
  getFutureDate,
  LISBON,
  LONDON,
} from '../../../testing/builders';
import { FakeApi } from '../../../testing/FakeApi';
import { createFakeServices } from '../../../testing/fakeServices';
import { chooseDateTime, pressButton, renderApp } from '../../../testing/renderApp';

const ownTrip = buildOwnTrip();
const friendTrip = buildFriendTrip();
const overlapData = {
  ownTrips: [ownTrip],
  friendTrips: [friendTrip],
  overlaps: [buildOverlap(ownTrip, friendTrip)],
};
const laterDates = { startDate: getFutureDate(150), endDate: getFutureDate(153) };
const laterTrip = buildFriendTrip({ city: LISBON, ...laterDates });
const visit = buildFriendTrip({
  ownerId: 'user-leo',
  ownerName: 'Leo Martin',
  city: LONDON,
  startDate: getFutureDate(20),
  endDate: getFutureDate(22),
});

async function renderMap(data: Partial<FakeApi['data']>) {
  const MapView = jest.fn(createFakeServices().MapView);
  const { services } = await renderApp({ api: new FakeApi(data), services: { MapView } });
  return { services, getViewProps: () => MapView.mock.lastCall![0] };
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function chooseFilter(chipName: RegExp, optionName: RegExp) {
  await pressButton(chipName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

describe('states', () => {
  it('offers Add Trip when there are no trips', async () => {
    await renderMap({});
    await screen.findByText('No trips yet');

    await pressButton('Add Trip');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
  });

  it('shows the empty state when all trips are past', async () => {
    await renderMap({
      ownTrips: [buildOwnTrip({ startDate: getFutureDate(-9), endDate: getFutureDate(-1) })],
    });

    expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen();
  });

  it('loads the pins on Retry after a failure', async () => {
    const api = new FakeApi({ ownTrips: [ownTrip] });
    api.isReachable = false;
    await renderApp({ api, isOnline: false });
    await findButton('Retry');
    api.isReachable = true;

    await pressButton('Retry');

    expect(await findButton('Paris · 1 trip')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('shows a trip beyond 90 days only under a wider preset', async () => {
    await renderMap({ friendTrips: [friendTrip, laterTrip] });
    await findButton('Paris · 1 trip');
    expect(screen.queryByRole('button', { name: 'Lisbon · 1 trip' })).toBeNull();

    await chooseFilter(/^Dates: Next 90 days/, /Next 12 months/);

    expect(await findButton('Lisbon · 1 trip')).toBeOnTheScreen();
  });

  it("keeps only the circle's trips and the user's own", async () => {
    const circle = { id: 'circle-uni', name: 'Uni', memberIds: [visit.ownerId] };
    await renderMap({ ...overlapData, circles: [circle] });
    await findButton('Paris · 2 trips · Overlap');

    await chooseFilter(/^Whose trips/, /Uni/);

    expect(await findButton('Paris · 1 trip')).toBeOnTheScreen();
  });

  it('resets a custom range that matches no trip', async () => {
    await renderMap({ ownTrips: [ownTrip] });
    await chooseFilter(/^Dates/, /Choose dates/);
    await chooseDateTime('From', getFutureDate(60));
    await pressButton('Show trips');

    await pressButton('Reset filters');

    expect(await findButton('Paris · 1 trip')).toBeOnTheScreen();
  });

  it('resets when the account changes', async () => {
    function AccountSwitch() {
      const { signIn } = useSessionControls();
      const user = buildProfile({ id: 'user-leo' });
      return <Button label="Switch account" onPress={() => signIn({ token: 'other-token', user })} />;
    }
    await renderApp({ services: { MapView: AccountSwitch } });
    await chooseFilter(/^Dates/, /Next 30 days/);
    await findButton('Dates: Next 30 days');

    await pressButton('Switch account');

    expect(await findButton('Dates: Next 90 days')).toBeOnTheScreen();
  });

  it('blocks a custom range that ends before it starts', async () => {
    await renderMap({});
    await chooseFilter(/^Dates/, /Choose dates/);

    await chooseDateTime('To', getFutureDate(-1));

    expect(screen.getByText('End date must be after start')).toBeOnTheScreen();
    expect(await findButton('Show trips')).toBeDisabled();
  });
});

describe('widening', () => {
  it('shows a notice when the default 90 days hold no trips', async () => {
    await renderMap({ friendTrips: [laterTrip] });

    expect(await findButton('Dates: Next 12 months')).toBeOnTheScreen();
    expect(screen.getByText(/^Nothing within 90 days/)).toBeOnTheScreen();
  });

  it('covers all upcoming trips after sign-up', async () => {
    requestMapFocus({ kind: 'allUpcoming' });

    await renderMap({ friendTrips: [friendTrip, laterTrip] });

    expect(await findButton('Lisbon · 1 trip')).toBeOnTheScreen();
  });

  it('brings a distant, later trip into view once it is saved', async () => {
    const savedTrip = buildOwnTrip({ city: SYDNEY, ...laterDates });
    await renderMap({ ownTrips: [ownTrip, savedTrip] });

    await act(async () => requestMapFocus({ kind: 'trip', tripId: savedTrip.id }));

    expect(await findButton('Sydney · 1 trip')).toBeOnTheScreen();
  });

  it('covers each of several trips that are saved before the Map renders', async () => {
    const savedTrip = buildOwnTrip({ city: LISBON, ...laterDates });
    requestMapFocus({ kind: 'trip', tripId: savedTrip.id });
    requestMapFocus({ kind: 'trip', tripId: ownTrip.id });

    await renderMap({ ownTrips: [ownTrip, savedTrip] });

    expect(await findButton('Lisbon · 1 trip')).toBeOnTheScreen();
  });

  it("is overridden by the user's next selection", async () => {
    requestMapFocus({ kind: 'allUpcoming' });
    await renderMap({ friendTrips: [laterTrip] });

    await chooseFilter(/^Dates: Next 12 months/, /Next 30 days/);

    expect(await screen.findByText('No trips match')).toBeOnTheScreen();
  });
});

describe('pins', () => {
  it('opens a summary that offers to message the overlapping friend', async () => {
    const { services } = await renderMap(overlapData);
    await pressButton('Paris · 2 trips · Overlap');
    await screen.findByText('France · 2 trips in the next 90 days');

    await pressButton('Message Ana');

    expect(services.system.shareText).toHaveBeenCalledWith(expect.stringContaining("we're both in Paris"));
  });

  it('splits a cluster on press', async () => {
    await renderMap({
      friendTrips: [friendTrip, ...[REIMS, LISBON].map((city) => buildFriendTrip({ city }))],
    });

    await pressButton(/^Paris and 1 more place/);

    expect(await findButton('Reims · 1 trip')).toBeOnTheScreen();
  });

  it('lists a cluster that zooming cannot split', async () => {
    await renderMap({ friendTrips: [friendTrip, buildFriendTrip({ city: VINCENNES })] });

    await pressButton(/^Paris and 1 more place/);

    expect(await screen.findByText('2 trips in the next 90 days')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('moves to the city of the card that is scrolled into view', async () => {
    const { getViewProps } = await renderMap({
      friendTrips: [friendTrip, buildFriendTrip({ city: SYDNEY })],
    });
    const carousel = await screen.findByTestId('trip-carousel');
    const size = { width: 2000, height: 100 };

    await fireEventAsync.scroll(carousel, {
      nativeEvent: {
        contentOffset: { x: carousel.props.snapToInterval },
        contentSize: size,
        layoutMeasurement: size,
      },
    });

    expect(getViewProps().camera.lng).toBeCloseTo(SYDNEY.lng);
  });

  it('fits the pins again after the user has panned away', async () => {
    const { getViewProps } = await renderMap({ ownTrips: [ownTrip] });
    await findButton('Paris · 1 trip');
    const fittedCamera = getViewProps().camera;
    await act(async () => getViewProps().onCameraChange?.({ lat: 0, lng: 100, zoom: 4 }));

    await pressButton('Fit the map to all trips');

    expect(getViewProps().camera).toEqual(fittedCamera);
  });
});

describe('banner', () => {
  it("opens the user's trip from an overlap", async () => {
    await renderMap(overlapData);

    await pressButton(/^You and Ana overlap in Paris/);

    expect(await screen.findByText('Friends there')).toBeOnTheScreen();
  });

  it('announces a visit', async () => {
    await renderMap({ visits: [visit] });

    expect(await screen.findByText('Leo is coming to London')).toBeOnTheScreen();
  });

  it('describes a visit in progress', async () => {
    await renderMap({ visits: [{ ...visit, startDate: getFutureDate(0) }] });

    expect(await screen.findByText('Leo is in London')).toBeOnTheScreen();
  });

  it('shows a later item only in the list', async () => {
    await renderMap({ ...overlapData, visits: [visit] });
    await findButton('See all 2 chances to meet');
    expect(screen.queryByText('Leo is coming to London')).toBeNull();

    await pressButton('See all 2 chances to meet');

    expect(await screen.findByText('Leo is coming to London')).toBeOnTheScreen();
  });
});
