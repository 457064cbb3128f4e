import { updateSettings } from '../src/db/settings';
import { storePasscode } from '../src/features/lock/passcode';
import type { Database } from '../src/services/database';
import type { Services } from '../src/services/services';

export const TEST_PASSCODE = '4827';

export async function enableTestPasscode(services: Services, database: Database): Promise<void> {
  await storePasscode(services, TEST_PASSCODE);
  updateSettings(database, { isLockEnabled: true });
}
