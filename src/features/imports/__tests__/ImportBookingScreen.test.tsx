import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../testing/FakeApi';
import { enterText, pressButton, renderApp } from '../../../testing/renderApp';
import { MAX_BOOKING_TEXT_LENGTH } from '../../bookings';
import { createFileServices } from '../../documents/__tests__/fixtures';

const ONE_WAY = 'BA 492 LHR → LIS 14 Jul 2025';

async function openImport({ text = ONE_WAY, isOnline = true } = {}) {
  const api = new FakeApi();
  api.isReachable = isOnline;
  await renderApp({ api, isOnline, services: createFileServices(api, { text }) });
  await pressButton('New trip');
  await pressButton('From screenshot');
  return api;
}

async function pasteText(text: string) {
  await pressButton(/Paste an e-mail/);
  await enterText('Booking text', text);
  await pressButton('Find my flights');
}

it('prefills both dates from a one-way flight while offline', async () => {
  await openImport({ isOnline: false });

  await pressButton(/Choose a screenshot/);

  expect(await screen.findByLabelText('Destination: Lisbon, Portugal')).toBeVisible();
  expect(screen.getByLabelText('Start date: 14 Jul 2025')).toBeVisible();
  expect(screen.getByLabelText('End date: 14 Jul 2025')).toBeVisible();
});

it("keeps the screenshot as the trip's flight document", async () => {
  const api = await openImport();
  await pressButton(/Choose a screenshot/);

  await pressButton('Save trip');

  await waitFor(() =>
    expect(api.data.documents).toMatchObject([{ type: 'flight', tripId: api.data.ownTrips[0]?.id }]),
  );
});

it('saves no document when the user declines to keep the screenshot', async () => {
  await openImport();
  await pressButton(/Choose a screenshot/);

  await userEvent.press(await screen.findByRole('switch', { name: /Keep as a flight document/ }));
  await pressButton('Save trip');

  expect(await screen.findByText('No documents yet')).toBeVisible();
});

it('shows the empty form when the screenshot has no flight', async () => {
  await openImport({ text: 'Milk, eggs, bread' });

  await pressButton(/Choose a screenshot/);

  expect(await screen.findByText("Couldn't find flight details")).toBeVisible();
  expect(screen.getByLabelText('Start date: Choose')).toBeVisible();
});

it('reads the end date from the return flight in pasted text', async () => {
  await openImport();

  await pasteText(`${ONE_WAY}\nBA 493 LIS → LHR 18 Jul 2025`);

  expect(await screen.findByLabelText('End date: 18 Jul 2025')).toBeVisible();
});

it('rejects text past the length limit', async () => {
  await openImport();

  await pasteText(ONE_WAY.padEnd(MAX_BOOKING_TEXT_LENGTH + 1, '.'));

  expect(
    await screen.findByText('That text is too long. The limit is 100,000 characters.'),
  ).toBeOnTheScreen();
});

it('states the default audience in the footer', async () => {
  await openImport();

  await pressButton(/Choose a screenshot/);

  expect(await screen.findByText('All your friends will see this trip')).toBeVisible();
});

it('updates the audience in the footer when the visibility changes', async () => {
  await openImport();
  await pressButton(/Choose a screenshot/);

  await userEvent.press(await screen.findByRole('radio', { name: /Private/ }));

  expect(await screen.findByText('Only you will see this trip')).toBeVisible();
});

it('reports a validation failure in the footer', async () => {
  await openImport({ text: 'Milk, eggs, bread' });
  await pressButton(/Choose a screenshot/);

  await pressButton('Save trip');

  expect(await screen.findByText(/Some of those details aren't valid/)).toBeVisible();
});
