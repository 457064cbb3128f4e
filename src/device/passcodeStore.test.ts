import { setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

import { createPasscodeStore } from './passcodeStore';

const mockStore = { items: new Map<string, string>(), isDiskFull: false };

// As on Android: a write changes memory and ignores a failed commit, while a deletion rejects.
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: async (key: string) => mockStore.items.get(key) ?? null,
  setItemAsync: jest.fn(async (key: string, value: string) => mockStore.items.set(key, value)),
  async deleteItemAsync(key: string) {
    mockStore.items.delete(key);
    if (mockStore.isDiskFull) throw new Error('Could not delete the item from SecureStore');
  },
}));

const passcodeStore = createPasscodeStore();

beforeEach(() => Object.assign(mockStore, { items: new Map(), isDiskFull: false }));

test('reads back the hash that it wrote', async () => {
  await passcodeStore.writeHash('first');

  expect(await passcodeStore.readHash()).toBe('first');
});

test('keeps the hash on this device, readable only while it is unlocked', async () => {
  await passcodeStore.writeHash('first');

  expect(setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'first', {
    keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test('reads null after a deletion', async () => {
  await passcodeStore.writeHash('first');

  await passcodeStore.deleteHash();

  expect(await passcodeStore.readHash()).toBeNull();
});

test('rejects and keeps the previous hash when a write does not reach the disk', async () => {
  await passcodeStore.writeHash('first');
  mockStore.isDiskFull = true;

  await expect(passcodeStore.writeHash('second')).rejects.toThrow('SecureStore');

  expect(await passcodeStore.readHash()).toBe('first');
});
