import { countRecords, type BackupRecords, type RecordCounts } from '../domain/backup';
import { sanitizeLine } from '../domain/text';
import { normalizeTriggerName } from '../domain/trigger';
import type { Database } from '../services/database';
import { insertRows } from './bulk';
import { toCheckInColumns } from './checkIns';
import { findMissingRecords, type MissingRecords } from './missingRecords';
import { selectValue } from './select';

function insertTriggers(database: Database, { triggers }: MissingRecords): void {
  insertRows(database, 'triggers', triggers, ({ id, name, createdAt, isArchived }) => ({
    id,
    name: sanitizeLine(name),
    normalizedName: normalizeTriggerName(name),
    createdAt,
    isArchived,
  }));
}

/** The check-ins have consecutive rowIds from `firstRowId`. */
function linkTriggers(database: Database, records: MissingRecords, firstRowId: number): void {
  const checkInRowIds = new Map<string, number[]>();
  records.storedTriggerIds.forEach((_, triggerId) => checkInRowIds.set(triggerId, []));
  records.checkIns.forEach(({ triggerIds }, index) =>
    triggerIds.forEach((triggerId) => checkInRowIds.get(triggerId)!.push(firstRowId + index)),
  );
  // OR IGNORE, because two triggers of one check-in can match the same stored trigger.
  records.storedTriggerIds.forEach((storedTriggerId, triggerId) =>
    database.runSync(
      `INSERT OR IGNORE INTO checkInTriggers (checkInRowId, triggerRowId)
       SELECT value, triggers.rowId FROM triggers CROSS JOIN json_each(?) WHERE triggers.id = ?`,
      [JSON.stringify(checkInRowIds.get(triggerId)), storedTriggerId],
    ),
  );
}

function insertCheckIns(database: Database, missingRecords: MissingRecords): void {
  // SQLite gives each inserted row the largest rowId plus one.
  const firstRowId = selectValue<number>(
    database,
    'SELECT ifnull(max(rowId), 0) + 1 FROM checkIns',
  );
  insertRows(database, 'checkIns', missingRecords.checkIns, toCheckInColumns);

  linkTriggers(database, missingRecords, firstRowId);

  // With a receipt, a redelivery from the watch cannot overwrite the restored check-in.
  database.runSync(
    `INSERT OR IGNORE INTO watchReceipts (checkInId)
     SELECT id FROM checkIns WHERE rowId >= ? AND source = 'watch'`,
    [firstRowId],
  );
}

function insertTasks(database: Database, { tasks, taskCompletions }: MissingRecords): void {
  const firstPosition = selectValue<number>(
    database,
    'SELECT ifnull(max(position) + 1, 0) FROM tasks',
  );
  insertRows(database, 'tasks', tasks, ({ id, title, createdAt }, index) => ({
    id,
    title,
    createdAt,
    position: firstPosition + index,
  }));
  insertRows(database, 'taskCompletions', taskCompletions, ({ id, taskId, date, completedAt }) => ({
    id,
    taskId,
    date,
    completedAt,
  }));
}

function insertReminders(database: Database, { reminders }: MissingRecords): void {
  insertRows(database, 'reminders', reminders, ({ id, kind, taskId, time, weekdays }) => ({
    id,
    kind,
    taskId,
    time,
    weekdays: JSON.stringify(weekdays),
    isEnabled: false,
  }));
}

function insertResources(database: Database, { resources, hiddenResources }: MissingRecords): void {
  insertRows(database, 'resources', resources, ({ id, title, type, value, note, createdAt }) => ({
    id,
    title,
    type,
    value,
    note,
    createdAt,
  }));
  insertRows(database, 'hiddenResources', hiddenResources, ({ id }) => ({ bundledResourceId: id }));
}

/** Adds the records of the validated `backup` that are missing, and returns their counts. */
export function restoreRecords(database: Database, backup: BackupRecords): RecordCounts {
  const missingRecords = findMissingRecords(database, backup);
  insertTriggers(database, missingRecords);
  insertCheckIns(database, missingRecords);
  insertTasks(database, missingRecords);
  insertReminders(database, missingRecords);
  insertResources(database, missingRecords);
  return countRecords(missingRecords);
}
