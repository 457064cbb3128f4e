import { millisecondsInMinute } from 'date-fns/constants';

import type { LocalDate, LocalTime } from './calendar';

// Hermes keeps the previous zone in Date after the device's zone changes. This module therefore
// uses only Date's UTC methods, and Intl with an explicit timeZone.

/** An instant with the UTC offset that applied where it was recorded. */
export interface RecordedTime {
  /** UTC, in the form of Date.toISOString(). */
  createdAt: string;
  /** Positive east of UTC. */
  timeZoneOffsetMinutes: number;
}

export const MIN_UTC_OFFSET_MINUTES = -720;
export const MAX_UTC_OFFSET_MINUTES = 840;

const wallClockFormats = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    wallClockFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  wallClockFormats.set(timeZone, format);
  return format;
}

export function getOffsetMinutes(instant: Date, timeZone: string): number {
  const parts = getWallClockFormat(timeZone).formatToParts(instant);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour'),
    getPart('minute'),
  );
  return wallClockMs / millisecondsInMinute - Math.floor(instant.getTime() / millisecondsInMinute);
}

export function toRecordedTime(instant: Date, timeZone: string): RecordedTime {
  return {
    createdAt: instant.toISOString(),
    timeZoneOffsetMinutes: getOffsetMinutes(instant, timeZone),
  };
}

/** Returns a Date whose UTC fields are the wall-clock fields of the recorded time. */
function toWallClock({ createdAt, timeZoneOffsetMinutes }: RecordedTime): Date {
  return new Date(Date.parse(createdAt) + timeZoneOffsetMinutes * millisecondsInMinute);
}

// Export and restore format every check-in, and padding is far cheaper than toISOString().
function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

export function getLocalDate(time: RecordedTime): LocalDate {
  const date = toWallClock(time);
  return `${date.getUTCFullYear()}-${padNumber(date.getUTCMonth() + 1)}-${padNumber(date.getUTCDate())}`;
}

export function getLocalTime(time: RecordedTime): LocalTime {
  const date = toWallClock(time);
  return `${padNumber(date.getUTCHours())}:${padNumber(date.getUTCMinutes())}`;
}

function toInstant(localDate: LocalDate, localTime: LocalTime, offsetMinutes: number): Date {
  return new Date(Date.parse(`${localDate}T${localTime}Z`) - offsetMinutes * millisecondsInMinute);
}

/** Returns the instant at which clocks in `timeZone` show `localDate` and `localTime`. */
export function resolveWallClock(
  localDate: LocalDate,
  localTime: LocalTime,
  timeZone: string,
): RecordedTime {
  // The offset depends on the instant, so a second pass corrects an estimate near a DST change.
  const estimatedOffset = getOffsetMinutes(toInstant(localDate, localTime, 0), timeZone);
  const offset = getOffsetMinutes(toInstant(localDate, localTime, estimatedOffset), timeZone);
  // The two differ only for a time that DST skips. The smaller offset moves it forward.
  const finalOffset = getOffsetMinutes(toInstant(localDate, localTime, offset), timeZone);
  return toRecordedTime(toInstant(localDate, localTime, Math.min(offset, finalOffset)), timeZone);
}

/** Moves `time` to another wall-clock time. A time recorded outside `timeZone` keeps its offset. */
export function moveRecordedTime(
  time: RecordedTime,
  localDate: LocalDate,
  localTime: LocalTime,
  timeZone: string,
): RecordedTime {
  const { createdAt, timeZoneOffsetMinutes } = time;
  if (getOffsetMinutes(new Date(createdAt), timeZone) === timeZoneOffsetMinutes) {
    return resolveWallClock(localDate, localTime, timeZone);
  }
  const instant = toInstant(localDate, localTime, timeZoneOffsetMinutes);
  return { createdAt: instant.toISOString(), timeZoneOffsetMinutes };
}
