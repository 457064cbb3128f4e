import { useCallback } from 'react';

import { runTransaction } from '../db/transaction';
import type { Database } from '../services/database';
import { showErrorToast } from './toasts';
import { useDatabase } from './useDatabase';

/** Runs `work` in one transaction. On failure, shows `errorMessage` and returns false. */
export type WriteDatabase = (work: (database: Database) => void, errorMessage?: string) => boolean;

export function useDatabaseWrite(): WriteDatabase {
  const database = useDatabase();
  return useCallback(
    (work, errorMessage = 'Couldn’t save that. Please try again.') => {
      try {
        runTransaction(database, () => work(database));
        return true;
      } catch {
        showErrorToast(errorMessage);
        return false;
      }
    },
    [database],
  );
}
