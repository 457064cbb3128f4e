import * as v from 'valibot';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  COLLECTION_NAMES,
  RECORD_NOUNS,
  type Backup,
  type CollectionName,
} from '../../domain/backup';
import { backupSchema } from './backupSchema';

/** `message` is shown to the user, and names the cause. */
export class InvalidBackupError extends Error {}

export const FOREIGN_FILE_MESSAGE =
  'This file isn’t a Clearing backup. Look for one named clearing-backup, ending in .json.';

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

function createDamageError(cause: string): InvalidBackupError {
  return new InvalidBackupError(`This backup is damaged. ${cause}.`);
}

function createRecordError(name: CollectionName, index: number, cause: string): InvalidBackupError {
  return createDamageError(`In ${RECORD_NOUNS[name]} ${index + 1}, ${cause}`);
}

function createSchemaError({ path, input, message }: v.GenericIssue): InvalidBackupError {
  const [name, index, field] = path?.map(({ key }) => key) ?? [];
  const requirement = input === undefined ? 'is missing' : message;
  if (typeof index !== 'number') return createDamageError(`Its “${name}” ${requirement}`);
  const cause = field ? `“${field}” ${requirement}` : 'the details are missing';
  return createRecordError(name as CollectionName, index, cause);
}

function validateHeader(document: unknown): void {
  if (!v.is(headerSchema, document)) throw new InvalidBackupError(FOREIGN_FILE_MESSAGE);
  const { version } = document;
  if (typeof version === 'number' && version > BACKUP_VERSION) {
    throw new InvalidBackupError(
      'This backup was made by a newer version of Clearing. Update the app, then try again.',
    );
  }
  if (version !== BACKUP_VERSION)
    throw createDamageError(`Its “version” must be ${BACKUP_VERSION}`);
}

function validateUniqueIds(backup: Backup, name: CollectionName): void {
  const ids = new Set<string>();
  backup[name].forEach(({ id }, index) => {
    if (ids.has(id)) throw createRecordError(name, index, '“id” repeats an earlier one');
    ids.add(id);
  });
}

function validateReferences(backup: Backup): void {
  const triggerIds = new Set(backup.triggers.map(({ id }) => id));
  backup.checkIns.forEach((checkIn, index) => {
    if (checkIn.triggerIds.every((id) => triggerIds.has(id))) return;
    throw createRecordError('checkIns', index, 'one of the triggers isn’t in the file');
  });

  const taskIds = new Set(backup.tasks.map(({ id }) => id));
  for (const name of ['taskCompletions', 'reminders'] as const) {
    backup[name].forEach(({ taskId }, index) => {
      if (taskId === null || taskIds.has(taskId)) return;
      throw createRecordError(name, index, 'the task isn’t in the file');
    });
  }
}

/** Checks all of the parsed JSON `document`. Throws InvalidBackupError at the first error. */
export function validateBackup(document: unknown): Backup {
  validateHeader(document);
  const result = v.safeParse(backupSchema, document, { abortEarly: true });
  if (!result.success) throw createSchemaError(result.issues[0]);
  COLLECTION_NAMES.forEach((name) => validateUniqueIds(result.output, name));
  validateReferences(result.output);
  return result.output;
}
