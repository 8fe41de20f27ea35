import { type DeviceContact } from '../../../services/contactReader';
import { hashContacts } from '../hashContacts';
import { buildDeviceContact, hashText } from './builders';

async function hashContact(fields: Partial<DeviceContact>) {
  return (await hashContacts([buildDeviceContact(fields)], 'GB', jest.fn()))[0];
}

it.each(['07700 900123', '+44 7700 900123', '0044 (0)7700-900123', '\u202a+44\u00a07700\u00a0900123\u202c'])(
  'hashes %j in E.164 format on a British device',
  async (phoneNumber) => {
    expect(await hashContact({ phoneNumbers: [phoneNumber] })).toMatchObject({
      phoneHashes: [hashText('+447700900123')],
    });
  },
);

it('hashes an e-mail address trimmed and in lower case', async () => {
  expect(await hashContact({ emailAddresses: [' Hana@Example.COM '] })).toMatchObject({
    emailHashes: [hashText('hana@example.com')],
  });
});

it('drops a contact with no usable address', async () => {
  expect(await hashContact({ emailAddresses: ['none'], phoneNumbers: ['123', '*#06#'] })).toBeUndefined();
});

it('names an unnamed contact by its address', async () => {
  expect(await hashContact({ name: '', phoneNumbers: ['123', '07700 900123'] })).toMatchObject({
    name: '07700 900123',
  });
});

it('lets timers run between batches', async () => {
  const contacts = Array.from({ length: 100 }, () => buildDeviceContact());
  const events: (number | 'timer')[] = [];

  await hashContacts(contacts, 'GB', ({ completedCount }) => {
    events.push(completedCount);
    setTimeout(() => events.push('timer'), 0);
  });

  expect(events).toEqual([40, 'timer', 80, 'timer', 100]);
});
