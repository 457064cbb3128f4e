import { millisecondsInDay } from 'date-fns/constants';

// A date without a time parses as UTC midnight, where every day has the same length. Neither the
// device's zone nor a DST change affects this arithmetic.

/** A calendar date as YYYY-MM-DD. Dates in this form compare correctly as strings. */
export type LocalDate = string;

/** A wall-clock time as HH:mm. */
export type LocalTime = string;

/** An ISO weekday: 1 is Monday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(localDate) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the `dayCount` days that end with `endDate`. */
export function getRangeEndingOn(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addLocalDays(endDate, 1 - dayCount), endDate };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  return Array.from({ length: countDays(range) }, (_, index) =>
    addLocalDays(range.startDate, index),
  );
}

export function getWeekday(localDate: LocalDate): Weekday {
  return (new Date(localDate).getUTCDay() || 7) as Weekday;
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from({ length: 7 }, (_, index) => (((firstWeekday - 1 + index) % 7) + 1) as Weekday);
}
