import { useCallback } from 'react';

import { getSettings, updateSettings } from '../db/settings';
import type { Settings } from '../domain/settings';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDatabaseWrite } from './useDatabaseWrite';

export function useSettings(): Settings {
  return useDatabaseQuery(getSettings);
}

/** The returned function reports whether the write succeeded. */
export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  const writeDatabase = useDatabaseWrite();
  return useCallback(
    (changes) => writeDatabase((database) => updateSettings(database, changes)),
    [writeDatabase],
  );
}
