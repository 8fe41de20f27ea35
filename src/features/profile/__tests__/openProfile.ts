import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../testing/FakeApi';
import { openTab, renderApp } from '../../../testing/renderApp';

export async function openProfile(api = new FakeApi()) {
  api.setHandler('PATCH /me', ({ body }) => Object.assign(api.data.profile, body));
  const app = await renderApp({ api });
  await openTab('Profile');
  await screen.findByText(`Signed in as ${api.data.profile.email}`);
  return app;
}
