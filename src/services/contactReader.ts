import { type PermissionSource } from './system';

/** An address-book entry, with its values as the user typed them. */
export interface DeviceContact {
  id: string;
  /** Empty for an entry that has no name. */
  name: string;
  emailAddresses: string[];
  phoneNumbers: string[];
}

export interface ContactReader extends PermissionSource {
  /** Returns the contacts that the permission covers, sorted by name. */
  listContacts(): Promise<DeviceContact[]>;
}
