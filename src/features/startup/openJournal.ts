import { migrateDatabase, NewerDatabaseError } from '../../db/migrate';
import { getSettings } from '../../db/settings';
import { MissingDatabaseKeyError, type Database } from '../../services/database';
import type { Services } from '../../services/services';

export type StartupFailure = 'missingKey' | 'newerVersion' | 'unreadable';

export type StartupResult = { database: Database } | { failure: StartupFailure };

function classifyError(error: unknown): StartupFailure {
  if (error instanceof MissingDatabaseKeyError) return 'missingKey';
  if (error instanceof NewerDatabaseError) return 'newerVersion';
  return 'unreadable';
}

export async function openJournal({ databaseStorage }: Services): Promise<StartupResult> {
  try {
    const database = await databaseStorage.openDatabase();
    migrateDatabase(database);
    // A first read, so that a damaged file fails here and not in the middle of a render.
    getSettings(database);
    return { database };
  } catch (error) {
    return { failure: classifyError(error) };
  }
}
