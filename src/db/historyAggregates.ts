import type { DateRange, LocalDate } from '../domain/calendar';
import { MOODS, type Mood } from '../domain/mood';
import type { Database } from '../services/database';
import type { DailyMood } from './checkIns';
import { selectValue } from './select';

export interface DaySummary extends DailyMood {
  /** From the day's last check-in that has steps. */
  steps: number | null;
  /** From the day's last check-in that has sleep. */
  sleepHours: number | null;
}

export interface TriggerUsage {
  id: string;
  name: string;
  checkInCount: number;
  countsByMood: Record<Mood, number>;
}

export interface TriggerDates {
  name: string;
  localDates: Set<LocalDate>;
}

const MAX_TOP_TRIGGER_COUNT = 10;

// CROSS JOIN fixes the join order, so SQLite reads the date range and not each trigger's history.
const FROM_TRIGGERS_IN_RANGE = `
  FROM checkIns
  CROSS JOIN checkInTriggers ON checkInRowId = checkIns.rowId
  CROSS JOIN triggers ON triggers.rowId = triggerRowId
  WHERE localDate BETWEEN ? AND ?`;

function buildLastValueSql(column: 'steps' | 'sleepHours'): string {
  return `(SELECT ${column} FROM checkIns WHERE localDate = day.localDate AND ${column} IS NOT NULL
    ORDER BY createdAt DESC, rowId DESC LIMIT 1) AS ${column}`;
}

/** Returns one row for each day of `range` that has a check-in, oldest first. */
export function listDaySummaries(database: Database, range: DateRange): DaySummary[] {
  return database.getAllSync<DaySummary>(
    `SELECT localDate, avg(mood) AS averageMood, count(*) AS checkInCount,
       ${buildLastValueSql('steps')}, ${buildLastValueSql('sleepHours')}
     FROM checkIns AS day WHERE localDate BETWEEN ? AND ? GROUP BY localDate ORDER BY localDate`,
    [range.startDate, range.endDate],
  );
}

/** Returns the ten triggers with the most check-ins in `range`. A tie is ordered by name. */
export function listTopTriggers(database: Database, range: DateRange): TriggerUsage[] {
  return database
    .getAllSync<Omit<TriggerUsage, 'countsByMood'> & { countsJson: string }>(
      `SELECT triggers.id, name, count(*) AS checkInCount,
         json_object(${MOODS.map((mood) => `'${mood}', sum(mood = ${mood})`).join()}) AS countsJson
       ${FROM_TRIGGERS_IN_RANGE}
       GROUP BY triggerRowId ORDER BY checkInCount DESC, normalizedName LIMIT ?`,
      [range.startDate, range.endDate, MAX_TOP_TRIGGER_COUNT],
    )
    .map(({ countsJson, ...trigger }) => ({ ...trigger, countsByMood: JSON.parse(countsJson) }));
}

export function countCheckInsWithTrigger(database: Database, range: DateRange): number {
  return selectValue(
    database,
    `SELECT count(*) FROM checkIns WHERE localDate BETWEEN ? AND ?
       AND EXISTS (SELECT 1 FROM checkInTriggers WHERE checkInRowId = checkIns.rowId)`,
    [range.startDate, range.endDate],
  );
}

/** Returns each trigger that occurs in `range`, with the dates on which it does. */
export function listTriggerDates(database: Database, range: DateRange): TriggerDates[] {
  return database
    .getAllSync<{ name: string; datesJson: string }>(
      `SELECT name, json_group_array(DISTINCT localDate) AS datesJson
       ${FROM_TRIGGERS_IN_RANGE} GROUP BY triggerRowId`,
      [range.startDate, range.endDate],
    )
    .map(({ name, datesJson }) => ({ name, localDates: new Set(JSON.parse(datesJson)) }));
}

/** Returns the average mood of all check-ins on each of `localDates`. */
export function getAverageMoodsByDate(
  database: Database,
  localDates: LocalDate[],
): Map<LocalDate, number> {
  const rows = database.getAllSync<Omit<DailyMood, 'checkInCount'>>(
    `SELECT localDate, avg(mood) AS averageMood FROM checkIns
     WHERE localDate IN (SELECT value FROM json_each(?)) GROUP BY localDate`,
    [JSON.stringify(localDates)],
  );
  return new Map(rows.map(({ localDate, averageMood }) => [localDate, averageMood]));
}
