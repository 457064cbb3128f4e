import type { DateRange } from '../domain/calendar';
import type { StoredCheckIn } from '../domain/checkIn';
import type { Mood } from '../domain/mood';
import { normalizeSearchText, sanitizeText } from '../domain/text';
import type { Database, SqlValue } from '../services/database';
import { selectCheckIns } from './checkIns';
import { listTriggers } from './triggers';

/** A check-in must pass every part. An empty part passes all; a list passes any of its values. */
export interface CheckInFilter {
  searchText: string;
  moods: Mood[];
  triggerIds: string[];
  dateRange: DateRange | null;
}

export const EMPTY_FILTER: CheckInFilter = {
  searchText: '',
  moods: [],
  triggerIds: [],
  dateRange: null,
};

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

interface PageRequest {
  limit: number;
  /** The last check-in of the previous page. */
  cursor?: StoredCheckIn;
}

function buildMoodCondition(moods: Mood[]): Condition {
  return { sql: `mood IN (${moods.map(() => '?').join()})`, parameters: moods };
}

function buildTriggerCondition(triggerIds: string[]): Condition {
  return {
    sql: `EXISTS (SELECT 1 FROM checkInTriggers WHERE checkInRowId = checkIns.rowId AND triggerRowId
      IN (SELECT rowId FROM triggers WHERE id IN (SELECT value FROM json_each(?))))`,
    parameters: [JSON.stringify(triggerIds)],
  };
}

function buildSearchCondition(database: Database, normalizedText: string): Condition {
  // Unlike LIKE, instr() has no wildcards.
  const textCondition = { sql: 'instr(searchText, ?) > 0', parameters: [normalizedText] };
  const triggerIds = listTriggers(database)
    .filter(({ name }) => normalizeSearchText(name).includes(normalizedText))
    .map(({ id }) => id);
  if (triggerIds.length === 0) return textCondition;
  return joinConditions([textCondition, buildTriggerCondition(triggerIds)], 'OR');
}

function buildCursorCondition({ localDate, createdAt, id }: StoredCheckIn): Condition {
  return {
    sql: '(localDate, createdAt, rowId) < (?, ?, (SELECT rowId FROM checkIns WHERE id = ?))',
    parameters: [localDate, createdAt, id],
  };
}

function joinConditions(conditions: Condition[], operator: 'AND' | 'OR'): Condition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Returns one page of the check-ins that pass `filter`, newest first. */
export function searchCheckIns(
  database: Database,
  { searchText, moods, triggerIds, dateRange }: CheckInFilter,
  { limit, cursor }: PageRequest,
): StoredCheckIn[] {
  const normalizedText = normalizeSearchText(sanitizeText(searchText));
  const conditions: Condition[] = [];
  if (dateRange) conditions.push({ sql: 'localDate >= ?', parameters: [dateRange.startDate] });
  // A cursor is inside the range, so it replaces the range's end as the index's upper bound.
  if (cursor) conditions.push(buildCursorCondition(cursor));
  else if (dateRange) conditions.push({ sql: 'localDate <= ?', parameters: [dateRange.endDate] });
  if (moods.length > 0) conditions.push(buildMoodCondition(moods));
  if (triggerIds.length > 0) conditions.push(buildTriggerCondition(triggerIds));
  if (normalizedText !== '') conditions.push(buildSearchCondition(database, normalizedText));

  const { sql, parameters } = joinConditions(conditions, 'AND');
  return selectCheckIns(
    database,
    `${conditions.length > 0 ? `WHERE ${sql}` : ''}
     ORDER BY localDate DESC, createdAt DESC, rowId DESC LIMIT ?`,
    [...parameters, limit],
  );
}
