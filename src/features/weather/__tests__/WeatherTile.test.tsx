import { screen } from '@testing-library/react-native';

import { buildOwnTrip, buildProfile } from '../../../testing/builders';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { renderApp } from '../../../testing/renderApp';

const trip = buildOwnTrip();
const seasonal = {
  month: 5,
  meanC: 15.2,
  precipitationMm: 64,
  monthlyMeansC: [4, 5, 8, 11, 15, 18, 20, 20, 16, 12, 8, 5],
};
const forecast = [{ date: trip.startDate, highC: 19.4, lowC: 10, condition: 'partly_cloudy' }];

function renderWeather(weather, units = 'metric') {
  const api = new FakeApi({ ownTrips: [trip], profile: buildProfile({ units }) });
  api.setHandler('GET /weather', () => weather);
  return renderApp({ api, linkPath: `trips/${trip.id}` });
}

it.each([
  ['metric', '19°'],
  ['imperial', '67°'],
])('shows the arrival forecast in %s units', async (units, expectedText) => {
  await renderWeather({ forecast, seasonal, isBeyondForecastRange: false }, units);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it.each([
  ['metric', '64 mm of rain in the month'],
  ['imperial', '2.5 in of rain in the month'],
])('shows the seasonal rainfall in %s units', async (units, expectedText) => {
  await renderWeather({ forecast: [], seasonal, isBeyondForecastRange: true }, units);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('shows the forecast notice for an arrival beyond its range', async () => {
  await renderWeather({ forecast: [], seasonal, isBeyondForecastRange: true });

  expect(await screen.findByText('Forecast available 10 days before')).toBeVisible();
});

it('shows only typical values when a near arrival has no forecast', async () => {
  await renderWeather({ forecast: [], seasonal, isBeyondForecastRange: false });

  expect(await screen.findByText('Typical for May')).toBeVisible();
  expect(screen.queryByText(/Forecast/)).toBeNull();
});

it('offers a retry when the request fails', async () => {
  await renderWeather(createErrorResponse(422, 'invalid_input'));

  expect(await screen.findByRole('button', { name: "Weather isn't available right now" })).toBeVisible();
});
