import { type PackedValue, packValue, unpackValue } from './packing';

/** Converts the value stored under `name` to the next format version. */
type Migration = (name: string, value: unknown) => unknown;

/** The migration at index 0 converts version 1 to version 2. See docs/offline.md. */
const MIGRATIONS: Migration[] = [];

// iOS replaces a value atomically only if both texts exceed 1,024 characters. For a shorter text it
// deletes the old file before it saves its manifest, so a kill in between would lose the value.
const MIN_TEXT_LENGTH = 1025;

export function encodeValue(value: unknown, migrations = MIGRATIONS): string {
  return JSON.stringify({ version: migrations.length + 1, ...packValue(value) }).padEnd(MIN_TEXT_LENGTH);
}

/** Throws if `text` is corrupt or was written by a newer version of the app. */
export function decodeValue(name: string, text: string, migrations = MIGRATIONS): unknown {
  const { version, ...packedValue }: PackedValue & { version: number } = JSON.parse(text);
  const isSupported = version >= 1 && version <= migrations.length + 1;
  if (!isSupported) throw new Error(`name=${name} has the unsupported format version=${version}`);
  return migrations
    .slice(version - 1)
    .reduce((value, migrateValue) => migrateValue(name, value), unpackValue(packedValue));
}
