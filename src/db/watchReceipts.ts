import type { Database } from '../services/database';

/** Records that the watch delivered `checkInId`. Returns false if it was already recorded. */
export function insertWatchReceipt(database: Database, checkInId: string): boolean {
  const { changes } = database.runSync(
    'INSERT INTO watchReceipts (checkInId) VALUES (?) ON CONFLICT DO NOTHING',
    [checkInId],
  );
  return changes === 1;
}
