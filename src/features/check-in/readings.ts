import { findCheckIn, upsertCheckIn } from '../../db/checkIns';
import { getSettings } from '../../db/settings';
import type { CheckIn } from '../../domain/checkIn';
import type { WriteDatabase } from '../../hooks/useDatabaseWrite';
import type { Database } from '../../services/database';
import type { Health } from '../../services/health';
import type { Location } from '../../services/location';
import type { DraftStore } from './draftStore';

const ATTACH_ERROR = 'Your check-in is saved, but its steps or location couldn’t be added.';

/** Adds `readings` to the stored check-in, unless it was since deleted or moved to another day. */
function attachReadings(
  database: Database,
  draftStore: DraftStore,
  readings: Partial<CheckIn>,
): void {
  const { id, openedOn } = draftStore.getState();
  const checkIn = findCheckIn(database, id);
  if (checkIn && checkIn.localDate >= openedOn)
    upsertCheckIn(database, { ...checkIn, ...readings });
}

/** Save does not wait for this request; a result that arrives after Save is attached. */
export async function requestSteps(
  draftStore: DraftStore,
  health: Health,
  writeDatabase: WriteDatabase,
): Promise<void> {
  const steps = await health.getStepsSinceMidnight();
  draftStore.setState({ steps });
  if (steps === null || draftStore.getState().status !== 'saved') return;
  writeDatabase((database) => attachReadings(database, draftStore, { steps }), ATTACH_ERROR);
}

/** Like requestSteps. The result is dropped if the user switches location off meanwhile. */
export async function requestLocation(
  draftStore: DraftStore,
  locationService: Location,
  writeDatabase: WriteDatabase,
): Promise<void> {
  draftStore.setState({ locationStatus: 'pending' });
  const location = await locationService.getCurrentLocation();
  draftStore.setState({ location, locationStatus: 'settled' });
  const { status, isLocationIncluded } = draftStore.getState();
  if (location === null || status !== 'saved' || !isLocationIncluded) return;
  writeDatabase((database) => {
    if (getSettings(database).isLocationEnabled) attachReadings(database, draftStore, location);
  }, ATTACH_ERROR);
}
