import { deleteItemAsync, setItemAsync, type SecureStoreOptions } from 'expo-secure-store';

/** No value is ever stored under this key. */
const FLUSH_KEY = 'flush';

/** Resolves only when `value` is on disk. */
export async function writeSecureItem(
  key: string,
  value: string,
  options: SecureStoreOptions,
): Promise<void> {
  await setItemAsync(key, value, options);
  // On Android, setItemAsync ignores a failed commit, and a read is served from memory. A deletion
  // commits the same preferences file and does reject on failure.
  await deleteItemAsync(FLUSH_KEY);
}
