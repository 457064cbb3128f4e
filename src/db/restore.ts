import { countRecords, type BackupRecords, type RecordCounts } from '../domain/backup';
import { getLocalDate } from '../domain/recordedTime';
import { sanitizeLine } from '../domain/text';
import { normalizeTriggerName } from '../domain/trigger';
import type { Database } from '../services/database';
import { insertRows, selectColumn, selectValue } from './bulk';
import { getSearchText } from './checkIns';
import { findMissingRecords, type MissingRecords } from './missingRecords';

function insertTriggers(database: Database, { triggers }: MissingRecords): void {
  insertRows(database, 'triggers', triggers, ({ id, name, createdAt, isArchived }) => ({
    id,
    name: sanitizeLine(name),
    normalizedName: normalizeTriggerName(name),
    createdAt,
    isArchived,
  }));
}

function insertCheckIns(database: Database, { checkIns, storedTriggerIds }: MissingRecords): void {
  const firstRowId = selectValue<number>(
    database,
    'SELECT ifnull(max(rowId), 0) + 1 FROM checkIns',
  );
  insertRows(database, 'checkIns', checkIns, (checkIn, index) => ({
    rowId: firstRowId + index,
    id: checkIn.id,
    createdAt: checkIn.createdAt,
    updatedAt: checkIn.updatedAt,
    timeZoneOffsetMinutes: checkIn.timeZoneOffsetMinutes,
    localDate: getLocalDate(checkIn),
    mood: checkIn.mood,
    note: checkIn.note,
    energy: checkIn.energy,
    sleepHours: checkIn.sleepHours,
    steps: checkIn.steps,
    latitude: checkIn.latitude,
    longitude: checkIn.longitude,
    placeName: checkIn.placeName,
    source: checkIn.source,
    searchText: getSearchText(checkIn),
  }));

  const triggerRowIds = new Map(
    selectColumn<[id: string, rowId: number]>(database, 'json_array(id, rowId)', 'triggers'),
  );
  const links = checkIns.flatMap(({ triggerIds }, index) => {
    // Two triggers of the backup can match the same stored trigger.
    const rowIds = new Set(triggerIds.map((id) => triggerRowIds.get(storedTriggerIds.get(id)!)!));
    return [...rowIds].map((triggerRowId) => ({ checkInRowId: firstRowId + index, triggerRowId }));
  });
  insertRows(database, 'checkInTriggers', links, (link) => link);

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
