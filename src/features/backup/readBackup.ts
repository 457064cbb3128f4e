import { MAX_BACKUP_SIZE_BYTES, MAX_BACKUP_SIZE_MB, type Backup } from '../../domain/backup';
import { CSV_HEADER } from '../../domain/csvHeader';
import type { PickedFile } from '../../services/fileTransfer';
import { FOREIGN_FILE_MESSAGE, InvalidBackupError, validateBackup } from './validateBackup';

const SPREADSHEET_FILE_NAME = /\.(csv|tsv|xlsx?|numbers|ods)$/i;
const JSON_FILE_NAME = /\.json$/i;

const SPREADSHEET_MESSAGE =
  'This is a spreadsheet, which can’t be restored. Choose a backup file, ending in .json.';

function getDecodingMessage(fileName: string): string {
  if (SPREADSHEET_FILE_NAME.test(fileName)) return SPREADSHEET_MESSAGE;
  if (!JSON_FILE_NAME.test(fileName)) return FOREIGN_FILE_MESSAGE;
  return 'This file isn’t saved as UTF-8 text. Choose the original backup, or save it again as UTF-8.';
}

function getSyntaxMessage(fileName: string, text: string): string {
  if (text.trim() === '') return 'This file is empty. It may not have finished copying.';
  if (text.trimStart().startsWith('{')) {
    return 'This file is cut short or damaged. Copy it to this phone again, or choose another backup.';
  }
  const isSpreadsheet = SPREADSHEET_FILE_NAME.test(fileName) || text.startsWith(CSV_HEADER);
  return isSpreadsheet ? SPREADSHEET_MESSAGE : FOREIGN_FILE_MESSAGE;
}

async function readText(file: PickedFile): Promise<string> {
  const bytes = await file.readBytes();
  try {
    // `fatal` keeps another encoding from corrupting notes silently. With `stream`, a file cut
    // inside a character is reported as truncated. The decoder also removes a byte order mark.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new InvalidBackupError(getDecodingMessage(file.name));
  }
}

async function readJson(file: PickedFile): Promise<unknown> {
  const text = await readText(file);
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError(getSyntaxMessage(file.name, text));
  }
}

/** Rejects with InvalidBackupError unless all of `file` can be restored. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new InvalidBackupError(
      `This file is over ${MAX_BACKUP_SIZE_MB} MB, which is larger than any Clearing backup.`,
    );
  }
  return validateBackup(await readJson(file));
}
