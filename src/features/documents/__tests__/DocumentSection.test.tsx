import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { arrangeTrip, buildDocument, findCard, showDocument } from './fixtures';
import { getFutureDate, PARIS } from '../../../testing/builders';
import { createErrorResponse } from '../../../testing/FakeApi';
import { pressButton } from '../../../testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const FLIGHT = {
  flightNo: 'AF1081',
  depAirport: 'LHR',
  arrAirport: 'CDG',
  depDate: getFutureDate(8),
  depTime: '07:35',
  boardingTime: '06:55',
};
const SEASONAL = { month: 5, meanC: 15, precipitationMm: 60, monthlyMeansC: Array(12).fill(15) };

describe('flight card', () => {
  it('shows the airline, cities, times and confirmation code', async () => {
    await showDocument('flight', { confirmation: 'X7K2QP', segments: [FLIGHT] });

    expect(await screen.findByLabelText('Flight AF 1081')).toHaveTextContent(
      /Air France.*AF 1081LHR.*CDGLondon.*Paris.*Boarding06:55Departs07:35ConfirmationX7K2QP/,
    );
  });

  it('shows each flight of a booking with its boarding time', async () => {
    await showDocument('flight', { segments: [FLIGHT, { flightNo: 'AF1180', boardingTime: '18:30' }] });

    expect(await screen.findByLabelText('Flight AF 1081')).toHaveTextContent(
      /AF 1081.*Boarding 06:55.*AF 1180.*Boarding 18:30/,
    );
  });

  it('omits empty fields', async () => {
    await showDocument('flight', { segments: [{ flightNo: 'AF1081' }] });

    expect((await findCard('Flight AF 1081')).queryByText(/Boarding|Departs|Confirmation/)).toBeNull();
  });

  it('shows the forecast of the arrival date', async () => {
    const { api, openTrip } = arrangeTrip({ documents: [buildDocument('flight', { segments: [FLIGHT] })] });
    api.data.weather.forecast = [{ date: FLIGHT.depDate, highC: 19, lowC: 10, condition: 'rain' }];

    await openTrip();

    expect(await screen.findByText('19° / 10° on arrival · Rain')).toBeVisible();
  });

  it('labels seasonal weather as typical', async () => {
    const { api, openTrip } = arrangeTrip({ documents: [buildDocument('flight', { segments: [FLIGHT] })] });
    api.data.weather.seasonal = SEASONAL;

    await openTrip();

    expect(await screen.findByText(/^Typical for \w+ · Around 15°$/)).toBeVisible();
  });
});

describe('hotel card', () => {
  it('labels the map as approximate without coordinates', async () => {
    await showDocument('hotel');

    expect(await screen.findByText('Approximate location')).toBeVisible();
  });

  it('treats a longitude of 0 as an exact location', async () => {
    await showDocument('hotel', { lat: 51.48, lng: 0 });

    expect((await findCard('Hotel')).queryByText('Approximate location')).toBeNull();
  });

  it('passes the address to the maps app', async () => {
    const { services } = await showDocument('hotel', { name: 'Le Marais', address: '14 Rue de Bretagne' });

    await pressButton('Open in Maps');

    expect(services.system.openMaps).toHaveBeenCalledWith('14 Rue de Bretagne', {
      lat: PARIS.lat,
      lng: PARIS.lng,
    });
  });
});

it('shows the country, validity and number of a visa', async () => {
  await showDocument('visa', {
    country: 'India',
    validFrom: '2031-01-02',
    validTo: '2032-01-01',
    number: 'V77',
  });

  expect(await screen.findByLabelText('Visa for India')).toHaveTextContent(/2 Jan 2031.*1 Jan 2032.*V77/);
});

it('shows the venue, time and code of a reservation', async () => {
  await showDocument('reservation', {
    venue: 'Chez Odile',
    date: '2020-05-06',
    time: '20:00',
    confirmation: 'R-5',
  });

  expect(await screen.findByLabelText('Chez Odile')).toHaveTextContent(/6 May 2020 · 20:00.*R-5/);
});

it('copies a code on tap', async () => {
  await showDocument('reservation', { confirmation: 'R-5521' });

  await pressButton('Confirmation R-5521, copy');

  expect(setStringAsync).toHaveBeenCalledWith('R-5521');
});

it('renders the cards past the first page on request', async () => {
  await arrangeTrip({ documents: Array.from({ length: 11 }, () => buildDocument('visa')) }).openTrip();
  expect(await screen.findAllByText('Open original')).toHaveLength(10);

  await pressButton('Show more documents');

  expect(screen.getAllByText('Open original')).toHaveLength(11);
});

it('loads the documents again after an error', async () => {
  const { api, openTrip } = arrangeTrip();
  api.setHandler('GET /documents', () => createErrorResponse(400, 'unknown'));
  await openTrip();
  await screen.findByText("Couldn't load this");
  api.setHandler('GET /documents', () => []);

  await pressButton('Retry');

  expect(await screen.findByText('No documents yet')).toBeVisible();
});
