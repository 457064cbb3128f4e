import { findCheckIn, upsertCheckIn } from '../../db/checkIns';
import { updateSettings } from '../../db/settings';
import { upsertTrigger } from '../../db/triggers';
import { EMPTY_LOCATION, type CheckIn } from '../../domain/checkIn';
import type { Mood } from '../../domain/mood';
import { getLocalDate, type RecordedTime } from '../../domain/recordedTime';
import { sanitizeText } from '../../domain/text';
import type { Database } from '../../services/database';
import { getLocationForDate, getStepsForDate, hasNewTriggerName, type Draft } from './draft';

interface StoreOptions {
  mood: Mood;
  now: RecordedTime;
  /** The id for the draft's `newTriggerName`, if that trigger has to be created. */
  newTriggerId: string;
}

/** Inserts or updates the check-in of `draft`. Call it inside a transaction. */
export function storeDraft(
  database: Database,
  draft: Draft,
  { mood, now, newTriggerId }: StoreOptions,
): void {
  const triggerIds = [...draft.triggerIds];
  if (hasNewTriggerName(draft)) {
    const trigger = { id: newTriggerId, name: draft.newTriggerName, createdAt: now.createdAt };
    triggerIds.push(upsertTrigger(database, trigger));
  }

  const input = {
    ...(draft.time ?? now),
    updatedAt: now.createdAt,
    mood,
    triggerIds,
    note: sanitizeText(draft.note),
    energy: draft.energy,
    sleepHours: draft.sleepHours,
  };
  const localDate = getLocalDate(input);
  // An edit starts from the stored row, which may have received a late reading since it opened.
  const stored = draft.original && findCheckIn(database, draft.id);
  const checkIn: CheckIn = stored
    ? { ...stored, ...input, ...(draft.isLocationIncluded ? {} : EMPTY_LOCATION) }
    : {
        id: draft.id,
        source: 'phone',
        ...input,
        steps: getStepsForDate(draft, localDate),
        ...getLocationForDate(draft, localDate),
      };
  upsertCheckIn(database, checkIn);

  if (draft.sleepHours !== null && draft.sleepHours !== draft.original?.sleepHours) {
    updateSettings(database, { lastSleepHours: draft.sleepHours });
  }
}
