import { listDailyMoods, type DailyMood } from '../../../db/checkIns';
import { addLocalDays, getRangeEndingOn, type LocalDate } from '../../../domain/calendar';
import type { Database } from '../../../services/database';
import { getMean } from './statistics';

/** Returns the mean of the daily averages, so that a day with many check-ins counts once. */
export function getPeriodMood(days: DailyMood[]): number | null {
  return days.length === 0 ? null : getMean(days.map(({ averageMood }) => averageMood));
}

/** Returns the period mood of the `dayCount` days that precede `localDate`. */
export function loadPrecedingMood(
  database: Database,
  localDate: LocalDate,
  dayCount: number,
): number | null {
  const range = getRangeEndingOn(addLocalDays(localDate, -1), dayCount);
  return getPeriodMood(listDailyMoods(database, range));
}
