import type { Settings } from '../domain/settings';
import type { Database } from '../services/database';
import type { Row } from './rows';

export function getSettings(database: Database): Settings {
  const [row] = database.getAllSync<Row<Settings>>('SELECT * FROM settings', []);
  if (!row) throw new Error('The settings table has no row');
  return {
    ...row,
    isOnboardingDone: row.isOnboardingDone === 1,
    isAnalyticsEnabled: row.isAnalyticsEnabled === 1,
    isLockEnabled: row.isLockEnabled === 1,
    isBiometricsEnabled: row.isBiometricsEnabled === 1,
    isLocationEnabled: row.isLocationEnabled === 1,
  };
}

export function updateSettings(database: Database, changes: Partial<Settings>): void {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  database.runSync(`UPDATE settings SET ${assignments.join(', ')}`, Object.values(changes));
}
