import type { DateRange, LocalDate } from '../domain/calendar';
import type { CheckIn, StoredCheckIn } from '../domain/checkIn';
import { getLocalDate } from '../domain/recordedTime';
import { normalizeSearchText } from '../domain/text';
import type { Database, SqlParameters, SqlValue } from '../services/database';
import { selectValue } from './select';

export interface DailyMood {
  localDate: LocalDate;
  /** Not rounded. */
  averageMood: number;
  checkInCount: number;
}

type CheckInRow = Omit<StoredCheckIn, 'triggerIds' | 'triggerNames'> & { triggersJson: string };

const SELECT_CHECK_INS = `
  SELECT id, createdAt, updatedAt, timeZoneOffsetMinutes, localDate, mood, note, energy,
    sleepHours, steps, latitude, longitude, placeName, source,
    (SELECT json_group_array(json_array(triggers.id, triggers.name))
     FROM checkInTriggers JOIN triggers ON triggers.rowId = triggerRowId
     WHERE checkInRowId = checkIns.rowId) AS triggersJson
  FROM checkIns`;

/** Returns the check-ins that `clauses` (WHERE, ORDER BY, LIMIT) select, with their triggers. */
export function selectCheckIns(
  database: Database,
  clauses: string,
  parameters: SqlParameters,
): StoredCheckIn[] {
  return database
    .getAllSync<CheckInRow>(`${SELECT_CHECK_INS} ${clauses}`, parameters)
    .map(({ triggersJson, ...row }) => {
      const triggers: [id: string, name: string][] = JSON.parse(triggersJson);
      return {
        ...row,
        triggerIds: triggers.map(([id]) => id),
        triggerNames: triggers.map(([, name]) => name),
      };
    });
}

export function findCheckIn(database: Database, id: string): StoredCheckIn | null {
  return selectCheckIns(database, 'WHERE id = ?', [id])[0] ?? null;
}

/** Returns the check-ins of `localDate`, newest first. */
export function listCheckInsOnDate(database: Database, localDate: LocalDate): StoredCheckIn[] {
  return selectCheckIns(database, 'WHERE localDate = ? ORDER BY createdAt DESC, rowId DESC', [
    localDate,
  ]);
}

/** Returns one row for each day of `range` that has a check-in, oldest first. */
export function listDailyMoods(database: Database, range: DateRange): DailyMood[] {
  return database.getAllSync<DailyMood>(
    `SELECT localDate, avg(mood) AS averageMood, count(*) AS checkInCount FROM checkIns
     WHERE localDate BETWEEN ? AND ? GROUP BY localDate ORDER BY localDate`,
    [range.startDate, range.endDate],
  );
}

/** Returns the range from the first check-in to the last, or null if there is none. */
export function getJournalRange(database: Database): DateRange | null {
  const startDate = selectValue<LocalDate | null>(database, 'SELECT min(localDate) FROM checkIns');
  if (startDate === null) return null;
  return { startDate, endDate: selectValue(database, 'SELECT max(localDate) FROM checkIns') };
}

/** Returns the columns of the checkIns row for `checkIn`, the derived ones included. */
export function toCheckInColumns(checkIn: CheckIn): Record<string, SqlValue> {
  const { note, placeName } = checkIn;
  return {
    id: checkIn.id,
    createdAt: checkIn.createdAt,
    updatedAt: checkIn.updatedAt,
    timeZoneOffsetMinutes: checkIn.timeZoneOffsetMinutes,
    localDate: getLocalDate(checkIn),
    mood: checkIn.mood,
    note,
    energy: checkIn.energy,
    sleepHours: checkIn.sleepHours,
    steps: checkIn.steps,
    latitude: checkIn.latitude,
    longitude: checkIn.longitude,
    placeName,
    source: checkIn.source,
    searchText: normalizeSearchText(placeName === null ? note : `${note}\n${placeName}`),
  };
}

/** Inserts `checkIn`, or replaces the one with its id. Unknown trigger ids are ignored. */
export function upsertCheckIn(database: Database, checkIn: CheckIn): void {
  const values = toCheckInColumns(checkIn);
  const columns = Object.keys(values);
  database.runSync(
    `INSERT INTO checkIns (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
    Object.values(values),
  );
  database.runSync(
    'DELETE FROM checkInTriggers WHERE checkInRowId = (SELECT rowId FROM checkIns WHERE id = ?)',
    [checkIn.id],
  );
  database.runSync(
    `INSERT INTO checkInTriggers (checkInRowId, triggerRowId)
     SELECT checkIns.rowId, triggers.rowId FROM checkIns, triggers
     WHERE checkIns.id = ? AND triggers.id IN (SELECT value FROM json_each(?))`,
    [checkIn.id, JSON.stringify(checkIn.triggerIds)],
  );
}

export function deleteCheckIn(database: Database, id: string): void {
  database.runSync('DELETE FROM checkIns WHERE id = ?', [id]);
}
