import { sanitizeLine } from '../domain/text';
import { normalizeTriggerName, type Trigger } from '../domain/trigger';
import type { Database } from '../services/database';
import type { Row } from './rows';

/** Returns every trigger, archived ones included, most used first. */
export function listTriggers(database: Database): Trigger[] {
  return database
    .getAllSync<Row<Trigger>>(
      'SELECT id, name, createdAt, isArchived, useCount FROM triggers ORDER BY useCount DESC, rowId',
      [],
    )
    .map((row) => ({ ...row, isArchived: row.isArchived === 1 }));
}

/**
 * Inserts `trigger` and returns its id. If its name duplicates an existing trigger's, unarchives
 * that trigger and returns that id instead.
 */
export function upsertTrigger(
  database: Database,
  trigger: Pick<Trigger, 'id' | 'name' | 'createdAt'>,
): string {
  const [row] = database.getAllSync<{ id: string }>(
    `INSERT INTO triggers (id, name, normalizedName, createdAt) VALUES (?, ?, ?, ?)
     ON CONFLICT (normalizedName) DO UPDATE SET isArchived = 0
     RETURNING id`,
    [trigger.id, sanitizeLine(trigger.name), normalizeTriggerName(trigger.name), trigger.createdAt],
  );
  if (!row) throw new Error(`The upsert of trigger ${trigger.id} returned no row`);
  return row.id;
}
