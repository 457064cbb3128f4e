import { createRecordCounts, type CollectionName, type RecordCounts } from '../domain/backup';
import type { Database } from '../services/database';
import { getTriggerListSql, selectJsonPages } from './bulk';
import { selectColumn, selectValue } from './select';

/** Returns the json_object() arguments that copy each of `columns` under its own name. */
function listMembers(...columns: string[]): string {
  return columns.map((column) => `'${column}', ${column}`).join(', ');
}

const RECORD_MEMBERS: Record<CollectionName, string> = {
  checkIns: `${listMembers('id', 'createdAt', 'updatedAt', 'timeZoneOffsetMinutes', 'mood')},
    'triggerIds', ${getTriggerListSql('id')},
    ${listMembers('note', 'energy', 'sleepHours', 'steps')},
    ${listMembers('latitude', 'longitude', 'placeName', 'source')}`,
  triggers: `${listMembers('id', 'name', 'createdAt')},
    'isArchived', json(iif(isArchived, 'true', 'false'))`,
  tasks: listMembers('id', 'title', 'createdAt'),
  taskCompletions: listMembers('id', 'taskId', 'date', 'completedAt'),
  reminders: `${listMembers('id', 'kind', 'taskId', 'time')}, 'weekdays', json(weekdays)`,
  resources: listMembers('id', 'title', 'type', 'value', 'note', 'createdAt'),
  hiddenResources: "'id', bundledResourceId",
};

export function countStoredRecords(database: Database): RecordCounts {
  return createRecordCounts((name) => selectValue(database, `SELECT count(*) FROM ${name}`));
}

/** Returns the collection `name` in pages of comma-separated JSON objects. */
export function selectBackupPages(database: Database, name: CollectionName): Iterable<string> {
  const jsonExpression = `json_object(${RECORD_MEMBERS[name]})`;
  if (name === 'hiddenResources') {
    // The table has no rowId to page by, and is no longer than the bundled list.
    const records = selectColumn<object>(database, jsonExpression, name);
    return records.map((record) => JSON.stringify(record));
  }
  const order = name === 'tasks' ? 'position, rowId' : 'rowId';
  const source = `(SELECT rowId AS rowId FROM ${name} ORDER BY ${order})`;
  return selectJsonPages(database, name, jsonExpression, selectColumn(database, 'rowId', source));
}
