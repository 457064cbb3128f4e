import { millisecondsInMinute } from 'date-fns/constants';

import type { LocalDate } from '../../domain/calendar';
import {
  EMPTY_LOCATION,
  MAX_NOTE_LENGTH,
  type CheckIn,
  type CheckInLocation,
  type EnergyLevel,
} from '../../domain/checkIn';
import type { Mood } from '../../domain/mood';
import { getLocalDate, type RecordedTime } from '../../domain/recordedTime';
import { getLengthError, sanitizeLine, sanitizeText } from '../../domain/text';
import { getTriggerNameError } from '../../domain/trigger';
import type { CheckInParamList } from '../../navigation/routes';

export const STEPS: (keyof CheckInParamList)[] = ['MoodStep', 'TriggerStep', 'DetailsStep'];

const MAX_READING_AGE_MS = 30 * millisecondsInMinute;

export interface Draft {
  id: string;
  /** The stored check-in that is being edited, or null for a new one. */
  original: CheckIn | null;
  status: 'open' | 'saved' | 'discarded';
  step: keyof CheckInParamList;
  /** When the flow opened, which is when the steps and location were requested. */
  openedAt: RecordedTime;
  /** The user's trigger names on opening, most used first. The chips keep this order. */
  initialTriggerNames: string[];
  mood: Mood | null;
  /** Null until a time is chosen: a new check-in then takes the time of Save. */
  time: RecordedTime | null;
  triggerIds: string[];
  /** Text in the "Add trigger" field. Save adds it, so typed text is never dropped. */
  newTriggerName: string;
  note: string;
  energy: EnergyLevel | null;
  sleepHours: number | null;
  steps: number | null;
  location: CheckInLocation | null;
  isLocationPending: boolean;
  isLocationIncluded: boolean;
  /** The date on which Home offers support after a low mood, until the offer is dismissed. */
  supportOfferDate: LocalDate | null;
}

export type DraftOpening = Pick<Draft, 'openedAt' | 'initialTriggerNames'>;

export function createDraft(id: string, { openedAt, initialTriggerNames }: DraftOpening): Draft {
  return {
    id,
    original: null,
    status: 'open',
    step: 'MoodStep',
    openedAt,
    initialTriggerNames,
    mood: null,
    time: null,
    triggerIds: [],
    newTriggerName: '',
    note: '',
    energy: null,
    sleepHours: null,
    steps: null,
    location: null,
    isLocationPending: false,
    isLocationIncluded: false,
    supportOfferDate: null,
  };
}

export function createEditDraft(original: CheckIn, opening: DraftOpening): Draft {
  const { createdAt, timeZoneOffsetMinutes, latitude, longitude, placeName } = original;
  return {
    ...createDraft(original.id, opening),
    original,
    mood: original.mood,
    time: { createdAt, timeZoneOffsetMinutes },
    triggerIds: original.triggerIds,
    note: original.note,
    energy: original.energy,
    sleepHours: original.sleepHours,
    steps: original.steps,
    location: latitude === null ? null : { latitude, longitude, placeName },
    isLocationIncluded: true,
  };
}

export function isMovedToEarlierDay({ original, time, openedAt }: Draft): boolean {
  return original === null && time !== null && getLocalDate(time) < getLocalDate(openedAt);
}

/** The steps of a new check-in on `localDate`. A count applies only to the day it was read on. */
export function getStepsForDate(draft: Draft, localDate: LocalDate): number | null {
  return localDate === getLocalDate(draft.openedAt) ? draft.steps : null;
}

/** The location of a new check-in on `localDate`. An earlier day gets none. */
export function getLocationForDate(draft: Draft, localDate: LocalDate): CheckInLocation {
  const isApplicable = draft.isLocationIncluded && localDate >= getLocalDate(draft.openedAt);
  return (isApplicable && draft.location) || EMPTY_LOCATION;
}

/** A new draft without a chosen time is saved at `now`, which old readings do not describe. */
export function areReadingsOutdated({ status, time, openedAt }: Draft, now: RecordedTime): boolean {
  const ageMs = Date.parse(now.createdAt) - Date.parse(openedAt.createdAt);
  return status === 'open' && time === null && ageMs > MAX_READING_AGE_MS;
}

export function getNoteError(note: string): string | null {
  return getLengthError(sanitizeText(note), MAX_NOTE_LENGTH);
}

export function hasNewTriggerName(draft: Draft): boolean {
  return sanitizeLine(draft.newTriggerName) !== '';
}

/** Returns the reason why `draft` cannot be saved, or null. */
export function getDraftError(draft: Draft): string | null {
  if (getNoteError(draft.note)) return 'Your note is too long. Shorten it to save.';
  if (hasNewTriggerName(draft) && getTriggerNameError(draft.newTriggerName)) {
    return 'Your new trigger’s name is too long. Shorten it to save.';
  }
  return null;
}

/** A mood or time alone is one tap to enter again, so a new draft is closed without a question. */
export function hasUnsavedInput(draft: Draft): boolean {
  const { original, mood, time } = draft;
  const baseline = original
    ? createEditDraft(original, draft)
    : { ...createDraft(draft.id, draft), mood, time };
  return (
    draft.mood !== baseline.mood ||
    draft.time?.createdAt !== baseline.time?.createdAt ||
    sanitizeText(draft.note) !== baseline.note ||
    [...draft.triggerIds].sort().join() !== [...baseline.triggerIds].sort().join() ||
    hasNewTriggerName(draft) ||
    draft.energy !== baseline.energy ||
    draft.sleepHours !== baseline.sleepHours ||
    (original !== null && !draft.isLocationIncluded)
  );
}
