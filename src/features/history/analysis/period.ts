import {
  countCheckInsWithTrigger,
  listDaySummaries,
  listTopTriggers,
  type DaySummary,
  type TriggerUsage,
} from '../../../db/historyAggregates';
import { countDays, type DateRange } from '../../../domain/calendar';
import type { Database } from '../../../services/database';
import { getPeriodMood, loadPrecedingMood } from './periodMood';
import { getSum, subtractRounded } from './statistics';

/** Below this many data points, a graph shows "Not enough data yet". */
export const MIN_DATA_POINT_COUNT = 2;

export interface Period {
  range: DateRange;
  days: DaySummary[];
  averageMood: number | null;
  /** From the preceding period of the same length. Null if either has no check-in. */
  moodChange: number | null;
  checkInCount: number;
}

export function loadPeriod(database: Database, range: DateRange): Period {
  const days = listDaySummaries(database, range);
  const averageMood = getPeriodMood(days);
  const precedingMood = loadPrecedingMood(database, range.startDate, countDays(range));
  return {
    range,
    days,
    averageMood,
    moodChange:
      averageMood === null || precedingMood === null
        ? null
        : subtractRounded(averageMood, precedingMood),
    checkInCount: getSum(days.map(({ checkInCount }) => checkInCount)),
  };
}

/** Returns the top triggers, or none if too few check-ins in `range` have a trigger. */
export function loadTriggerBars(database: Database, range: DateRange): TriggerUsage[] {
  const hasEnoughData = countCheckInsWithTrigger(database, range) >= MIN_DATA_POINT_COUNT;
  return hasEnoughData ? listTopTriggers(database, range) : [];
}
