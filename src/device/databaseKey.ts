import { getRandomBytesAsync } from 'expo-crypto';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
} from 'expo-secure-store';

import { writeSecureItem } from './secureStorage';

const ITEM_NAME = 'databaseKey';
const KEY_BYTE_COUNT = 32;
const KEY_PATTERN = /^[0-9a-f]{64}$/;

/** A watch message can launch the app while the phone is locked. */
const ITEM_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Resolves to the key in hexadecimal, or to null if it is absent or malformed. */
export async function readDatabaseKey(): Promise<string | null> {
  const key = await getItemAsync(ITEM_NAME, ITEM_OPTIONS);
  return key !== null && KEY_PATTERN.test(key) ? key : null;
}

export async function generateDatabaseKey(): Promise<string> {
  const bytes = await getRandomBytesAsync(KEY_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function writeDatabaseKey(key: string): Promise<void> {
  return writeSecureItem(ITEM_NAME, key, ITEM_OPTIONS);
}

export function deleteDatabaseKey(): Promise<void> {
  return deleteItemAsync(ITEM_NAME, ITEM_OPTIONS);
}
