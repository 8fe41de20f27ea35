import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from '../secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('keeps items readable on a locked phone and out of backups to other phones', async () => {
  const expectedOptions = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };

  await secureStore.setItem('session', 'value');
  await secureStore.getItem('session');
  await secureStore.deleteItem('session');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'value', expectedOptions);
  expect(getItemAsync).toHaveBeenCalledWith('session', expectedOptions);
  expect(deleteItemAsync).toHaveBeenCalledWith('session', expectedOptions);
});
