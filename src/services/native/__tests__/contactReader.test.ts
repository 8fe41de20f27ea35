import { contactReader } from '../contactReader';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', EMAILS: 'emails', PHONES: 'phones' },
  ContactsSortOrder: { GivenName: 'givenName' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const { Contact, getPermissionsAsync, requestPermissionsAsync } = jest.requireMock('expo-contacts');

it.each([
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false, accessPrivileges: 'none' }, 'denied'],
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: true, canAskAgain: true, accessPrivileges: 'limited' }, 'limited'],
])('converts the permission response %j to "%s"', async (response, expectedStatus) => {
  getPermissionsAsync.mockResolvedValue(response);
  requestPermissionsAsync.mockResolvedValue(response);

  expect(await contactReader.getPermissionStatus()).toBe(expectedStatus);
  expect(await contactReader.requestPermission()).toBe(expectedStatus);
});

it('skips the null values of a native record', async () => {
  Contact.getAllDetails.mockResolvedValue([
    { id: '1', fullName: null, emails: [{ address: null }, { address: 'jo@example.com' }], phones: null },
    { id: '2', fullName: 'Mum', emails: [], phones: [{ number: '07700 900123' }] },
  ]);

  expect(await contactReader.listContacts()).toEqual([
    { id: '1', name: '', emailAddresses: ['jo@example.com'], phoneNumbers: [] },
    { id: '2', name: 'Mum', emailAddresses: [], phoneNumbers: ['07700 900123'] },
  ]);
});

it.each([0, 500, 1201])('reads %i contacts across pages', async (contactCount) => {
  const ids = Array.from({ length: contactCount }, (_, index) => String(index));
  Contact.getAllDetails.mockImplementation(
    async (_fields: string[], { offset, limit }: { offset: number; limit: number }) =>
      ids.slice(offset, offset + limit).map((id) => ({ id })),
  );

  expect((await contactReader.listContacts()).map(({ id }) => id)).toEqual(ids);
});
