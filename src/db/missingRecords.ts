import type { BackupRecords } from '../domain/backup';
import { normalizeTriggerName } from '../domain/trigger';
import type { Database } from '../services/database';
import { listTriggers } from './triggers';
import { selectColumn } from './select';

export interface MissingRecords extends BackupRecords {
  /** Maps the id of each trigger in the backup to the id that it has, or will have, in the table. */
  storedTriggerIds: Map<string, string>;
}

function selectKeys(database: Database, expression: string, table: string): Set<string> {
  return new Set(selectColumn<string>(database, expression, table));
}

/** Keeps the first record of each key that is not in `storedKeys`. A null key matches nothing. */
function filterByNewKey<Item>(
  records: Item[],
  storedKeys: Set<string>,
  getKey: (record: Item) => string | null,
): Item[] {
  const seenKeys = new Set(storedKeys);
  return records.filter((record) => {
    const key = getKey(record);
    if (key === null) return true;
    const isNew = !seenKeys.has(key);
    seenKeys.add(key);
    return isNew;
  });
}

function matchTriggers(
  database: Database,
  backupTriggers: BackupRecords['triggers'],
): Pick<MissingRecords, 'triggers' | 'storedTriggerIds'> {
  const storedTriggers = listTriggers(database);
  const storedTriggerIds = new Map(storedTriggers.map(({ id }) => [id, id]));
  const idsByName = new Map(storedTriggers.map(({ id, name }) => [normalizeTriggerName(name), id]));
  const triggers: BackupRecords['triggers'] = [];
  for (const trigger of backupTriggers) {
    if (storedTriggerIds.has(trigger.id)) continue;
    const normalizedName = normalizeTriggerName(trigger.name);
    if (!idsByName.has(normalizedName)) {
      idsByName.set(normalizedName, trigger.id);
      triggers.push(trigger);
    }
    storedTriggerIds.set(trigger.id, idsByName.get(normalizedName)!);
  }
  return { triggers, storedTriggerIds };
}

/** Returns the records of `backup` that a restore adds. The preview and the restore both use it. */
export function findMissingRecords(database: Database, backup: BackupRecords): MissingRecords {
  function filterByNewId<Item extends { id: string }>(
    records: Item[],
    table: string,
    idColumn = 'id',
  ): Item[] {
    const storedIds = selectKeys(database, idColumn, table);
    return records.filter(({ id }) => !storedIds.has(id));
  }

  return {
    ...matchTriggers(database, backup.triggers),
    checkIns: filterByNewId(backup.checkIns, 'checkIns'),
    tasks: filterByNewId(backup.tasks, 'tasks'),
    taskCompletions: filterByNewKey(
      filterByNewId(backup.taskCompletions, 'taskCompletions'),
      selectKeys(database, 'date || taskId', 'taskCompletions'),
      ({ date, taskId }) => date + taskId,
    ),
    // A task has at most one reminder.
    reminders: filterByNewKey(
      filterByNewId(backup.reminders, 'reminders'),
      selectKeys(database, 'taskId', 'reminders'),
      ({ taskId }) => taskId,
    ),
    resources: filterByNewId(backup.resources, 'resources'),
    hiddenResources: filterByNewId(backup.hiddenResources, 'hiddenResources', 'bundledResourceId'),
  };
}
