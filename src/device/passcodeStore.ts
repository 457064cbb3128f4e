import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { PasscodeStore } from '../services/passcodeStore';
import { writeSecureItem } from './secureStorage';

const HASH_KEY = 'passcodeHash';
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createPasscodeStore(): PasscodeStore {
  return {
    readHash: () => getItemAsync(HASH_KEY, OPTIONS),
    async writeHash(hash) {
      const previousHash = await getItemAsync(HASH_KEY, OPTIONS).catch(() => null);
      try {
        await writeSecureItem(HASH_KEY, hash, OPTIONS);
      } catch (error) {
        // Android keeps a value that missed the disk in memory, where it would replace the
        // passcode although the user is told that the change failed.
        if (previousHash !== null) await setItemAsync(HASH_KEY, previousHash, OPTIONS);
        throw error;
      }
    },
    deleteHash: () => deleteItemAsync(HASH_KEY, OPTIONS),
  };
}
