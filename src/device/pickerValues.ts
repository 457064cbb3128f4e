import type { LocalDate, LocalTime } from '../domain/calendar';
import {
  getLocalDate,
  getLocalTime,
  resolveWallClock,
  toRecordedTime,
} from '../domain/recordedTime';
import type { DateTimePickerProps } from '../services/dateTimePicker';

// The native pickers exchange instants. Each conversion names the device's time zone, because the
// zone of Hermes' Date can be stale. UTC would shift the limits, which Android reads as local.

/** No zone changes its offset on this date, so every time of day exists on it. */
const REFERENCE_DATE = '2024-01-15';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function toPickerDates(
  { mode, value, minimumDate, maximumDate }: DateTimePickerProps,
  timeZone: string,
): PickerDates {
  function toDate(localDate: LocalDate, localTime: LocalTime): Date {
    return new Date(resolveWallClock(localDate, localTime, timeZone).createdAt);
  }
  if (mode === 'time') return { value: toDate(REFERENCE_DATE, value) };
  // Noon exists on every date, unlike midnight.
  return {
    value: toDate(value, '12:00'),
    minimumDate: minimumDate ? toDate(minimumDate, '12:00') : undefined,
    maximumDate: maximumDate ? toDate(maximumDate, '12:00') : undefined,
  };
}

export function fromPickerDate(
  date: Date,
  mode: DateTimePickerProps['mode'],
  timeZone: string,
): string {
  const time = toRecordedTime(date, timeZone);
  return mode === 'date' ? getLocalDate(time) : getLocalTime(time);
}
