import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';

import { getRevision, subscribeToCommits } from '../db/transaction';
import type { Database } from '../services/database';
import { useDatabase } from './useDatabase';

/** Rerenders after a commit. A screen without focus catches up when it regains focus. */
function useRevision(): number {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      const unsubscribeFromCommits = subscribeToCommits(() => {
        if (navigation?.isFocused() ?? true) listener();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromCommits();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, getRevision);
}

/**
 * Returns the result of `query`, and reruns it after each commit. `query` and `argument` are
 * compared by identity, so memoize an object argument. A failure reaches the error boundary.
 */
export function useDatabaseQuery<Result>(query: (database: Database) => Result): Result;
export function useDatabaseQuery<Argument, Result>(
  query: (database: Database, argument: Argument) => Result,
  argument: Argument,
): Result;
export function useDatabaseQuery(
  query: (database: Database, argument: unknown) => unknown,
  argument?: unknown,
): unknown {
  const database = useDatabase();
  const revision = useRevision();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- revision invalidates the result.
  return useMemo(() => query(database, argument), [database, query, argument, revision]);
}
