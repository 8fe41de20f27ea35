import { type ContactReader, type DeviceContact } from '../../src/services/contactReader';
import { getPermissionStatus, requestPermission } from '../permissions';

const LIMITED_CONTACT_COUNT = 3;

// Ana, Hana, Jo and Tom match accounts in server/dev/seed.py. Hana matches by phone number only.
const SAMPLE_CONTACTS: DeviceContact[] = [
  { name: 'Ana Duarte', emailAddresses: ['Ana@example.com'], phoneNumbers: ['+44 7700 900101'] },
  { name: 'Bea Castillo', emailAddresses: ['bea@example.com'], phoneNumbers: ['07700 900301'] },
  { name: 'Hana (Prague hostel)', emailAddresses: [], phoneNumbers: ['07700 900114'] },
  { name: 'Jo', emailAddresses: ['jo@example.com'], phoneNumbers: [] },
  { name: 'Mum', emailAddresses: [], phoneNumbers: ['07700 900302'] },
  { name: 'Renée Aubert', emailAddresses: ['renee@example.com'], phoneNumbers: [] },
  { name: 'Sam Whitlock', emailAddresses: [], phoneNumbers: ['+44 7700 900303'] },
  { name: 'Tom Okafor', emailAddresses: ['tom@example.com'], phoneNumbers: [] },
].map((contact) => ({ id: contact.name, ...contact }));

/** A JSON array of DeviceContact under the localStorage key "contacts" replaces the sample contacts. */
export const contactReader: ContactReader = {
  getPermissionStatus: async () => getPermissionStatus('contacts'),

  requestPermission: async () => requestPermission('contacts'),

  async listContacts() {
    const storedContacts = localStorage.getItem('contacts');
    const contacts: DeviceContact[] = storedContacts ? JSON.parse(storedContacts) : SAMPLE_CONTACTS;
    return getPermissionStatus('contacts') === 'limited'
      ? contacts.slice(0, LIMITED_CONTACT_COUNT)
      : contacts;
  },
};
