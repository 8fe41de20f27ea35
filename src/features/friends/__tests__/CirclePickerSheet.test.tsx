import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { enterText, pressButton, renderApp } from '../../../testing/renderApp';

async function openPicker() {
  const { api } = await renderApp({
    api: new FakeApi({ circles: [{ id: 'circle-uni', name: 'Uni', memberIds: [] }] }),
  });
  await pressButton('New trip');
  await userEvent.press(await screen.findByRole('radio', { name: /A circle/ }));
  return api;
}

function waitForPickerToClose() {
  return waitFor(() => expect(screen.queryAllByText('Choose a circle').length).toBe(0));
}

it('selects an existing circle for the trip', async () => {
  await openPicker();

  await userEvent.press(await screen.findByRole('radio', { name: /Uni/ }));
  await waitForPickerToClose();

  expect(await screen.findByRole('radio', { name: /A circle/, checked: true })).toHaveTextContent(/Uni/);
});

it('keeps the draft and names the limit when the server rejects a new circle', async () => {
  const api = await openPicker();
  api.setHandler('POST /circles', () => createErrorResponse(409, 'circle_limit_reached'));

  await pressButton('New circle');
  await waitForPickerToClose();
  await enterText('Circle name', 'Family');
  await pressButton('Create circle');

  expect(await screen.findByText(/limit of 100 circles/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Circle name')).toHaveDisplayValue('Family');
});
