import { migrateDatabase } from '../src/db/migrate';
import { updateSettings } from '../src/db/settings';
import { getCurrentTime } from '../src/services/clock';
import type { FakeServices } from '../test/fakes/createFakeServices';
import { insertLargeHistory } from './sampleData/largeHistory';
import { insertSampleChecklist } from './sampleData/sampleChecklist';
import { insertSampleHistory } from './sampleData/sampleHistory';
import { insertSampleResources } from './sampleData/sampleResources';
import { enableTestPasscode } from './testPasscode';

export const SCENARIO_LABELS = {
  fresh: 'First launch',
  empty: 'Empty',
  sample: 'Sample',
  locked: 'Locked',
  large: 'Large',
};

export type Scenario = keyof typeof SCENARIO_LABELS;

const LARGE_CHECK_IN_COUNT = 10_000;

/** Reads ?scenario= and removes it from the address, so that a reload keeps the data. */
export function takeRequestedScenario(): Scenario | null {
  const name = new URLSearchParams(location.search).get('scenario');
  history.replaceState(null, '', location.pathname);
  return name !== null && name in SCENARIO_LABELS ? (name as Scenario) : null;
}

export async function applyScenario(scenario: Scenario, services: FakeServices): Promise<void> {
  if (scenario === 'fresh') return;
  const database = services.databaseStorage.getDatabase();
  migrateDatabase(database);
  updateSettings(database, { isOnboardingDone: true });
  if (scenario === 'empty') return;

  services.health.state.permissionStatus = 'requested';
  services.location.state.permissionStatus = 'granted';
  services.notifier.state.permissionStatus = 'granted';
  const now = getCurrentTime(services.clock);
  database.withTransactionSync(() => {
    if (scenario === 'large') insertLargeHistory(database, now, LARGE_CHECK_IN_COUNT);
    else insertSampleHistory(database, now);
    insertSampleChecklist(database, now);
    insertSampleResources(database, now);
  });
  if (scenario === 'locked') await enableTestPasscode(services, database);
}
