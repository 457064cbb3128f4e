import { millisecondsInMinute } from 'date-fns/constants';

import { findCheckIn, upsertCheckIn } from '../../db/checkIns';
import { runTransaction } from '../../db/transaction';
import type { CheckIn } from '../../domain/checkIn';
import { getLocalDate } from '../../domain/recordedTime';
import { getCurrentTime, type Clock } from '../../services/clock';
import type { Database } from '../../services/database';
import type { Health } from '../../services/health';
import type { WatchTransport } from '../../services/watchTransport';
import { parseWatchMessage, type Acknowledgement } from './messages';
import { storeWatchItem } from './storeWatchItem';

const MAX_AGE_FOR_STEPS_MS = 5 * millisecondsInMinute;

interface Dependencies {
  database: Database;
  clock: Clock;
  health: Health;
  transport: Pick<WatchTransport, 'sendMessage'>;
}

/** Adds today's step count if the check-in is dated today and within MAX_AGE_FOR_STEPS_MS. */
async function attachSteps(
  { id, createdAt }: CheckIn,
  { database, clock, health }: Dependencies,
): Promise<void> {
  const now = getCurrentTime(clock);
  if (Date.parse(now.createdAt) - Date.parse(createdAt) > MAX_AGE_FOR_STEPS_MS) return;
  const steps = await health.getStepsSinceMidnight();
  // The user may have edited or deleted the check-in during the request.
  const checkIn = findCheckIn(database, id);
  if (steps === null || checkIn?.localDate !== getLocalDate(now)) return;
  runTransaction(database, () => upsertCheckIn(database, { ...checkIn, steps }));
}

/** Stores the item in `payload`, and acknowledges it after the commit. Never rejects. */
export async function receiveWatchMessage(
  payload: string,
  dependencies: Dependencies,
): Promise<void> {
  const { database, clock, transport } = dependencies;
  const message = parseWatchMessage(payload);
  if (!message) return;
  const { checkInId, item } = message;

  try {
    const checkIn =
      item && runTransaction(database, () => storeWatchItem(database, item, clock.getNow()));
    const acknowledgement: Acknowledgement = { checkInId, status: item ? 'accepted' : 'rejected' };
    transport.sendMessage(JSON.stringify(acknowledgement));
    if (checkIn) await attachSteps(checkIn, dependencies);
  } catch {
    // No toast, because the app may be locked. The watch shows an unacknowledged item as
    // "Will sync" and sends it again, and steps are optional.
  }
}
