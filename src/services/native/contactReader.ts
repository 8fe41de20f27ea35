import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  ContactsSortOrder,
  getPermissionsAsync,
  type PartialContactDetails,
  requestPermissionsAsync,
} from 'expo-contacts';

import { type ContactReader, type DeviceContact } from '../contactReader';
import { type PermissionStatus } from '../system';
import { convertPermissionResponse } from './permissions';

const FIELDS = [ContactField.FULL_NAME, ContactField.EMAILS, ContactField.PHONES] as const;
// A page is converted on the JavaScript thread. Android also binds one SQL variable per contact of a
// page, and its older SQLite versions allow 999.
const PAGE_SIZE = 500;

function convertContactsPermission(response: ContactsPermissionResponse): PermissionStatus {
  // iOS reports limited access with `granted: true`.
  return response.accessPrivileges === 'limited' ? 'limited' : convertPermissionResponse(response);
}

function convertContact({
  id,
  fullName,
  emails,
  phones,
}: PartialContactDetails<typeof FIELDS>): DeviceContact {
  return {
    id,
    name: fullName ?? '',
    emailAddresses: (emails ?? []).flatMap(({ address }) => address ?? []),
    phoneNumbers: (phones ?? []).flatMap(({ number }) => number ?? []),
  };
}

export const contactReader: ContactReader = {
  getPermissionStatus: async () => convertContactsPermission(await getPermissionsAsync()),

  requestPermission: async () => convertContactsPermission(await requestPermissionsAsync()),

  async listContacts() {
    const contacts: DeviceContact[] = [];
    let page;
    do {
      page = await Contact.getAllDetails(FIELDS, {
        offset: contacts.length,
        limit: PAGE_SIZE,
        sortOrder: ContactsSortOrder.GivenName,
      });
      contacts.push(...page.map(convertContact));
    } while (page.length === PAGE_SIZE);
    return contacts;
  },
};
