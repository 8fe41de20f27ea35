import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildDeviceContact, buildMatch, hashText } from './builders';
import { type PermissionStatus } from '../../../services/system';
import { createErrorResponse, FakeApi } from '../../../testing/FakeApi';
import { enterText, openTab, pressButton, renderApp } from '../../../testing/renderApp';

const CONTACTS = [
  buildDeviceContact({ name: 'Prague hostel', phoneNumbers: ['07700 900123'] }),
  buildDeviceContact({ id: 'contact-2', name: 'Renée Aubert', emailAddresses: ['renee@example.com'] }),
];
const PHONE_MATCH = buildMatch({ matchedBy: 'phone', matchedHashes: [hashText('+447700900123')] });

async function openScreen(initialStatus: PermissionStatus) {
  let status = initialStatus;
  const contactReader = {
    getPermissionStatus: async () => status,
    requestPermission: jest.fn(async (): Promise<PermissionStatus> => (status = 'granted')),
    listContacts: jest.fn(async () => CONTACTS),
  };
  const api = new FakeApi();
  api.setHandler('POST /contacts/match', () => [PHONE_MATCH]);
  const { services } = await renderApp({ api, services: { contactReader } });
  await openTab('Friends');
  await pressButton('Find from contacts');
  return { api, contactReader, system: services.system };
}

it('explains the permission before it shows the system prompt', async () => {
  const { contactReader } = await openScreen('undetermined');

  expect(await screen.findByText('Names stay on your phone')).toBeVisible();
  expect(contactReader.requestPermission).not.toHaveBeenCalled();
});

it.each(['denied', 'limited'] as const)('offers Settings when access is %s', async (status) => {
  const { system } = await openScreen(status);

  await pressButton(/Settings/);

  expect(system.openSettings).toHaveBeenCalled();
});

it("shows a phone match under the member's own name", async () => {
  await openScreen('granted');

  expect(await screen.findByText('Hana Novak')).toBeVisible();
  expect(screen.getByText(/1 mutual friend\sNumber not verified/)).toBeVisible();
  expect(screen.queryByText(/Prague hostel/)).toBeNull();
});

it('sends a friend request with the match token', async () => {
  const { api } = await openScreen('granted');
  api.setHandler('POST /friend-requests', () => undefined);

  await pressButton('Add Hana Novak');

  expect(await screen.findByText('Requested')).toBeVisible();
  expect(api.listRequests('POST /friend-requests')).toMatchObject([{ body: { matchToken: 'match-token' } }]);
});

it('sends no hash again on a refetch', async () => {
  const { api, contactReader } = await openScreen('granted');
  await screen.findByText('Hana Novak');
  contactReader.listContacts.mockResolvedValue(CONTACTS.map((contact) => ({ ...contact, name: 'Renamed' })));

  act(() => onlineManager.setOnline(false));
  act(() => onlineManager.setOnline(true));

  expect(await screen.findByText('Renamed')).toBeVisible();
  expect(api.listRequests('POST /contacts/match')).toHaveLength(1);
});

it('sends the hashes again when the user asks for a new check', async () => {
  const { api } = await openScreen('granted');

  await pressButton('Check contacts again');

  await waitFor(() => expect(api.listRequests('POST /contacts/match')).toHaveLength(2));
});

it('names the daily limit after a 429', async () => {
  const { api } = await openScreen('undetermined');
  api.setHandler('POST /contacts/match', () => createErrorResponse(429, 'rate_limited'));

  await pressButton('Continue');

  expect(await screen.findByText(/The limit is 20,000/)).toBeVisible();
});

it('matches on Retry after the server was unreachable', async () => {
  const { api } = await openScreen('undetermined');
  api.isReachable = false;
  await pressButton('Continue');
  await screen.findByText('No connection');
  api.isReachable = true;

  await pressButton('Retry');

  expect(await screen.findByText('Hana Novak')).toBeVisible();
});

it('explains a failure to read the address book', async () => {
  const { contactReader } = await openScreen('undetermined');
  contactReader.listContacts.mockRejectedValue(new Error('Contacts provider failed'));

  await pressButton('Continue');

  expect(await screen.findByText("Couldn't read your contacts")).toBeVisible();
});

it('ignores accents in a search', async () => {
  await openScreen('granted');

  await enterText('Search contacts', 'renee');

  expect(screen.getByText('Renée Aubert')).toBeVisible();
  expect(screen.queryByText('Hana Novak')).toBeNull();
});

it('creates one invite for a contact who is invited twice', async () => {
  const { api, system } = await openScreen('granted');
  api.setHandler('POST /invites', () => ({
    code: 'ABCDE23456',
    url: 'https://coincide.example/i/ABCDE23456',
    expiresAt: '2099-01-01T00:00:00Z',
  }));

  await pressButton('Invite Renée Aubert');
  await pressButton('Resend invite to Renée Aubert');

  expect(system.shareText).toHaveBeenCalledTimes(2);
  expect(api.listRequests('POST /invites')).toHaveLength(1);
});
