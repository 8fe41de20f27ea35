import AsyncStorage from '@react-native-async-storage/async-storage';

import { CodedError } from '../utils/CodedError';

const FORMAT_VERSION = 1;

/** The AsyncStorage entries of one account, as JSON values with a format version. */
export class AccountStorage {
  private readonly keyPrefix: string;

  constructor(userId: string) {
    this.keyPrefix = `account/${userId}/`;
  }

  async listNames(): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.keyPrefix))
      .map((key) => key.slice(this.keyPrefix.length));
  }

  async readValue<Value>(name: string): Promise<Value | undefined> {
    const text = await AsyncStorage.getItem(this.keyPrefix + name);
    return text === null ? undefined : JSON.parse(text).value;
  }

  async writeValue(name: string, value: unknown): Promise<void> {
    try {
      await AsyncStorage.setItem(this.keyPrefix + name, JSON.stringify({ version: FORMAT_VERSION, value }));
    } catch (cause) {
      throw new CodedError('storage_write_failed', `AsyncStorage write failed for name=${name}`, { cause });
    }
  }

  async deleteAllValues(): Promise<void> {
    await AsyncStorage.multiRemove((await this.listNames()).map((name) => this.keyPrefix + name));
  }
}
