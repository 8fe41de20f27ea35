import AsyncStorage from '@react-native-async-storage/async-storage';

import { decodeValue, encodeValue } from './storageFormat';
import { CodedError } from '../../utils/CodedError';

interface ReadResult<Value> {
  values: Map<string, Value>;
  /** The values that are corrupt or have a newer format version. They stay in storage. */
  unreadableNames: string[];
}

/** The AsyncStorage values of one account. Each write is atomic, and no operation spans two writes. */
export class AccountStorage {
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(userId: string) {
    this.keyPrefix = `account/${userId}/`;
  }

  async listNames(namePrefix = ''): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix + namePrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async readValues<Value>(
    namePrefix: string,
    isValid: (value: Value) => boolean,
  ): Promise<ReadResult<Value>> {
    const result: ReadResult<Value> = { values: new Map(), unreadableNames: [] };
    // On Android, one bad row would fail a whole multiGet.
    const reads = (await this.listNames(namePrefix)).map(async (name) => {
      try {
        const text = await AsyncStorage.getItem(this.keyPrefix + name);
        if (text === null) return;
        const value = decodeValue(name, text) as Value;
        if (isValid(value)) result.values.set(name, value);
        else result.unreadableNames.push(name);
      } catch {
        result.unreadableNames.push(name);
      }
    });
    await Promise.all(reads);
    return result;
  }

  writeValue(name: string, value: unknown): Promise<void> {
    return this.runWrite(name, (key) => AsyncStorage.setItem(key, encodeValue(value)));
  }

  deleteValue(name: string): Promise<void> {
    return this.runWrite(name, (key) => AsyncStorage.removeItem(key));
  }

  async deleteAllValues(): Promise<void> {
    for (const name of await this.listNames()) await this.deleteValue(name);
  }

  /** Rejects all later writes, so that a late response cannot store data after sign-out. */
  closeStorage(): void {
    this.isClosed = true;
  }

  private async runWrite(name: string, write: (key: string) => Promise<void>): Promise<void> {
    if (this.isClosed)
      throw new CodedError('unauthorized', `The account was closed before writing name=${name}`);
    try {
      await write(this.keyPrefix + name);
    } catch (cause) {
      throw new CodedError('storage_write_failed', `AsyncStorage write failed for name=${name}`, { cause });
    }
  }
}
