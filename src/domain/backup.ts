import type { LocalDate } from './calendar';
import type { CheckIn } from './checkIn';
import type { Reminder } from './reminder';
import type { UserResource } from './resource';
import type { SelfCareTask } from './task';
import type { Trigger } from './trigger';

export const BACKUP_FORMAT = 'clearing-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 100;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1_000_000;

/** Everything that a backup holds. It has no settings, so no passcode, key or install id. */
export interface BackupRecords {
  checkIns: CheckIn[];
  triggers: Omit<Trigger, 'useCount'>[];
  /** In checklist order. */
  tasks: Pick<SelfCareTask, 'id' | 'title' | 'createdAt'>[];
  taskCompletions: { id: string; taskId: string; date: LocalDate; completedAt: string }[];
  reminders: Omit<Reminder, 'isEnabled' | 'notificationIds'>[];
  resources: UserResource[];
  hiddenResources: { id: string }[];
}

export interface Backup extends BackupRecords {
  createdAt: string;
}

/** Also the name of the table that stores the collection. */
export type CollectionName = keyof BackupRecords;

export type RecordCounts = Record<CollectionName, number>;

/** The singular noun that users see for a record of each collection. */
export const RECORD_NOUNS: Record<CollectionName, string> = {
  checkIns: 'check-in',
  triggers: 'trigger',
  tasks: 'self-care task',
  taskCompletions: 'checklist tick',
  reminders: 'reminder',
  resources: 'resource',
  hiddenResources: 'hidden resource',
};

export const COLLECTION_NAMES = Object.keys(RECORD_NOUNS) as CollectionName[];

export function createRecordCounts(getCount: (name: CollectionName) => number): RecordCounts {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getCount(name)])) as RecordCounts;
}

export function countRecords(records: BackupRecords): RecordCounts {
  return createRecordCounts((name) => records[name].length);
}

export function hasRecords(counts: RecordCounts): boolean {
  return COLLECTION_NAMES.some((name) => counts[name] > 0);
}
