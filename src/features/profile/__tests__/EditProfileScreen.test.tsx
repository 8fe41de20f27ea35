import { screen } from '@testing-library/react-native';

import { openProfile } from './openProfile';
import { buildProfile } from '../../../testing/builders';
import { FakeApi } from '../../../testing/FakeApi';
import { enterText, pressButton } from '../../../testing/renderApp';

async function openForm() {
  const { api } = await openProfile(new FakeApi({ profile: buildProfile({ phoneNumber: '+447700900999' }) }));
  await pressButton('Edit profile');
  return api;
}

async function saveForm(api: FakeApi) {
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'Profile' });
  return api.listRequests('PATCH /me')[0].body;
}

it('sends only the changed field', async () => {
  const api = await openForm();

  await enterText('Your name', 'Maya Berg');

  expect(await saveForm(api)).toEqual({ displayName: 'Maya Berg' });
});

it("adds the device's country code to a national phone number", async () => {
  const api = await openForm();

  await enterText('Phone number', '07700 900123');

  expect(await saveForm(api)).toEqual({ phoneNumber: '+447700900123' });
});

it('sends null for removed optional fields', async () => {
  const api = await openForm();

  await enterText('Phone number', '');
  await pressButton('Remove home city');

  expect(await saveForm(api)).toEqual({ phoneNumber: null, homeCityId: null });
});

it('saves the kept input after a failed attempt', async () => {
  const api = await openForm();
  await enterText('Your name', 'Maya Berg');
  api.isReachable = false;
  await pressButton('Save');
  await screen.findByText(/We can't reach Coincide/);

  api.isReachable = true;

  expect(await saveForm(api)).toEqual({ displayName: 'Maya Berg' });
});
