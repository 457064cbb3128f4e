import { sanitizeLine } from '../domain/text';
import { normalizeTriggerName, type Trigger } from '../domain/trigger';
import type { Database } from '../services/database';
import type { Row } from './rows';
import { selectValue } from './select';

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
  return selectValue<string>(
    database,
    `INSERT INTO triggers (id, name, normalizedName, createdAt) VALUES (?, ?, ?, ?)
     ON CONFLICT (normalizedName) DO UPDATE SET isArchived = 0
     RETURNING id`,
    [trigger.id, sanitizeLine(trigger.name), normalizeTriggerName(trigger.name), trigger.createdAt],
  );
}

/** Throws if `name` duplicates the name of another trigger. */
export function renameTrigger(database: Database, id: string, name: string): void {
  database.runSync('UPDATE triggers SET name = ?, normalizedName = ? WHERE id = ?', [
    sanitizeLine(name),
    normalizeTriggerName(name),
    id,
  ]);
}

/** Archives the trigger instead if a check-in contains it. */
export function deleteTrigger(database: Database, id: string): void {
  database.runSync('DELETE FROM triggers WHERE id = ? AND useCount = 0', [id]);
  database.runSync('UPDATE triggers SET isArchived = 1 WHERE id = ?', [id]);
}

export function restoreTrigger(database: Database, id: string): void {
  database.runSync('UPDATE triggers SET isArchived = 0 WHERE id = ?', [id]);
}
