import { findCheckIn, upsertCheckIn } from '../../db/checkIns';
import { getSettings } from '../../db/settings';
import type { WriteDatabase } from '../../hooks/useDatabaseWrite';
import type { Services } from '../../services/services';
import type { Health } from '../../services/health';
import type { Location } from '../../services/location';
import { getLocationForDate, getStepsForDate } from './draft';
import type { DraftStore } from './draftStore';

// Save waits for neither request. A result that arrives after Save goes to the stored check-in,
// unless that was deleted meanwhile.

async function requestSteps(
  draftStore: DraftStore,
  health: Health,
  writeDatabase: WriteDatabase,
): Promise<void> {
  draftStore.setState({ steps: await health.getStepsSinceMidnight() });
  const draft = draftStore.getState();
  if (draft.steps === null || draft.status !== 'saved') return;
  writeDatabase((database) => {
    const checkIn = findCheckIn(database, draft.id);
    if (!checkIn) return;
    upsertCheckIn(database, { ...checkIn, steps: getStepsForDate(draft, checkIn.localDate) });
  }, 'Your check-in is saved, but its steps couldn’t be added.');
}

export async function requestLocation(
  draftStore: DraftStore,
  location: Location,
  writeDatabase: WriteDatabase,
): Promise<void> {
  draftStore.setState({ isLocationPending: true });
  draftStore.setState({ location: await location.getCurrentLocation(), isLocationPending: false });
  const draft = draftStore.getState();
  if (draft.location === null || draft.status !== 'saved') return;
  writeDatabase((database) => {
    const checkIn = findCheckIn(database, draft.id);
    if (!checkIn || !getSettings(database).isLocationEnabled) return;
    upsertCheckIn(database, { ...checkIn, ...getLocationForDate(draft, checkIn.localDate) });
  }, 'Your check-in is saved, but its location couldn’t be added.');
}

export function requestReadings(
  draftStore: DraftStore,
  { health, location }: Pick<Services, 'health' | 'location'>,
  writeDatabase: WriteDatabase,
): void {
  requestSteps(draftStore, health, writeDatabase);
  if (draftStore.getState().isLocationIncluded)
    requestLocation(draftStore, location, writeDatabase);
}
