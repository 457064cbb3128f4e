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

export interface Draft {
  id: string;
  /** The stored check-in that is being edited, or null for a new one. */
  original: CheckIn | null;
  status: 'open' | 'saved' | 'discarded';
  step: keyof CheckInParamList;
  /** The local date on which the flow opened and the readings were requested. */
  openedOn: LocalDate;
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
  isSupportSheetOpen: boolean;
}

export function createDraft(id: string, openedOn: LocalDate): Draft {
  return {
    id,
    original: null,
    status: 'open',
    step: 'MoodStep',
    openedOn,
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
    isSupportSheetOpen: false,
  };
}

export function createEditDraft(original: CheckIn, openedOn: LocalDate): Draft {
  const { createdAt, timeZoneOffsetMinutes, latitude, longitude, placeName } = original;
  return {
    ...createDraft(original.id, openedOn),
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

export function isMovedToEarlierDay({ original, time, openedOn }: Draft): boolean {
  return original === null && time !== null && getLocalDate(time) < openedOn;
}

/** The steps of a new check-in on `localDate`. A count applies only to the day it was read on. */
export function getStepsForDate(draft: Draft, localDate: LocalDate): number | null {
  return localDate === draft.openedOn ? draft.steps : null;
}

/** The location of a new check-in on `localDate`. An earlier day gets none. */
export function getLocationForDate(draft: Draft, localDate: LocalDate): CheckInLocation {
  const isApplicable = draft.isLocationIncluded && localDate >= draft.openedOn;
  return (isApplicable && draft.location) || EMPTY_LOCATION;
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
  const { original, openedOn, mood, time } = draft;
  const baseline = original
    ? createEditDraft(original, openedOn)
    : { ...createDraft(draft.id, openedOn), mood, time };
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
