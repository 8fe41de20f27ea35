import { screen } from '@testing-library/react-native';

import { openProfile } from './openProfile';
import { pressButton } from '../../../testing/renderApp';

const FEED_URL = 'https://coincide.example/calendar/secret.ics';

async function openActiveSubscription() {
  const app = await openProfile();
  app.api.setHandler('GET /me/calendar-feed', () => ({ url: FEED_URL }));
  app.api.setHandler('DELETE /me/calendar-feed', () => undefined);
  await pressButton(/Calendar subscription/);
  return app;
}

it('opens the feed with the webcal scheme', async () => {
  const { services } = await openActiveSubscription();

  await pressButton('Add to my calendar');

  expect(services.system.openUrl).toHaveBeenCalledWith('webcal://coincide.example/calendar/secret.ics');
});

it('explains the manual steps when no app handles the webcal scheme', async () => {
  const { services } = await openActiveSubscription();
  jest.mocked(services.system.openUrl).mockRejectedValue(new Error('No activity found'));

  await pressButton('Add to my calendar');

  expect(await screen.findByText(/No app on this phone opens calendar links/)).toBeVisible();
});

it('shares the HTTPS URL', async () => {
  const { services } = await openActiveSubscription();

  await pressButton('Share');

  expect(services.system.shareText).toHaveBeenCalledWith(FEED_URL);
});

it('keeps the URL when the revocation is cancelled', async () => {
  const { api } = await openActiveSubscription();

  await pressButton('Turn off link');
  await pressButton('Cancel');

  expect(api.listRequests('DELETE /me/calendar-feed')).toEqual([]);
});
