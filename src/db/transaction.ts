import type { Database } from '../services/database';

let revision = 0;
const commitListeners = new Set<() => void>();

/** Runs `work` atomically, then notifies the commit listeners. Transactions cannot nest. */
export function runTransaction<Result>(database: Database, work: () => Result): Result {
  let result!: Result;
  database.withTransactionSync(() => {
    result = work();
  });
  revision += 1;
  commitListeners.forEach((listener) => listener());
  return result;
}

/** Returns a number that increases with each commit. */
export function getRevision(): number {
  return revision;
}

export function subscribeToCommits(listener: () => void): () => void {
  commitListeners.add(listener);
  return () => commitListeners.delete(listener);
}
