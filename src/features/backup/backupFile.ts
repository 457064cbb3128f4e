import { selectBackupPages } from '../../db/backupRecords';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  COLLECTION_NAMES,
  MAX_BACKUP_SIZE_BYTES,
} from '../../domain/backup';
import { getLocalDate, type RecordedTime } from '../../domain/recordedTime';
import type { Database } from '../../services/database';
import type { OutgoingFile } from '../../services/fileTransfer';

/** The backup would exceed the size that a restore accepts. */
export class BackupTooLargeError extends Error {}

/** Yields the parts of one JSON document that has one record on each line. */
function* serializeBackup(database: Database, createdAt: string): Generator<string> {
  yield `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"createdAt":"${createdAt}"`;
  for (const name of COLLECTION_NAMES) {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for (const page of selectBackupPages(database, name)) {
      yield separator;
      yield page;
      separator = ',\n';
    }
    yield '\n]';
  }
  yield '}\n';
}

function* encodeBackup(database: Database, createdAt: string): OutgoingFile['chunks'] {
  const encoder = new TextEncoder();
  let sizeBytes = 0;
  for (const text of serializeBackup(database, createdAt)) {
    const chunk = encoder.encode(text);
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      throw new BackupTooLargeError(`The backup exceeds ${MAX_BACKUP_SIZE_BYTES} bytes`);
    }
    yield chunk;
  }
}

export function createBackupFile(database: Database, now: RecordedTime): OutgoingFile {
  return {
    name: `clearing-backup-${getLocalDate(now).replaceAll('-', '')}.json`,
    mimeType: 'application/json',
    chunks: encodeBackup(database, now.createdAt),
  };
}
