import type { DateRange, LocalDate } from '../domain/calendar';
import type { Database } from '../services/database';
import { getTriggerListSql, selectJsonPages } from './bulk';
import { selectColumn } from './select';

export type ExportRow = [
  localDate: LocalDate,
  createdAt: string,
  timeZoneOffsetMinutes: number,
  mood: number,
  triggerNames: string[],
  energy: number | null,
  sleepHours: number | null,
  steps: number | null,
  placeName: string | null,
  latitude: number | null,
  longitude: number | null,
  note: string,
];

const EXPORT_ROW_JSON = `json_array(localDate, createdAt, timeZoneOffsetMinutes, mood,
  ${getTriggerListSql('name')},
  energy, sleepHours, steps, placeName, latitude, longitude, note)`;

const CHECK_INS_IN_RANGE = 'checkIns WHERE localDate BETWEEN ? AND ?';

/** `dayCount` is the number of days in `range` that have a check-in. */
export function countExportRows(
  database: Database,
  { startDate, endDate }: DateRange,
): { checkInCount: number; dayCount: number } {
  return database.getAllSync<{ checkInCount: number; dayCount: number }>(
    `SELECT count(*) AS checkInCount, count(DISTINCT localDate) AS dayCount
     FROM ${CHECK_INS_IN_RANGE}`,
    [startDate, endDate],
  )[0]!;
}

/** Yields the check-ins of `range` a page at a time, oldest first. */
export function* selectExportPages(database: Database, range: DateRange): Generator<ExportRow[]> {
  const rowIds = selectColumn<number>(
    database,
    'rowId',
    `(SELECT rowId FROM ${CHECK_INS_IN_RANGE} ORDER BY localDate, createdAt, rowId)`,
    [range.startDate, range.endDate],
  );
  for (const json of selectJsonPages(database, 'checkIns', EXPORT_ROW_JSON, rowIds)) {
    yield JSON.parse(`[${json}]`);
  }
}
