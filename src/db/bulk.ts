import type { Database, SqlValue } from '../services/database';
import { selectValue } from './select';

// On the phone, each statement, row and value crosses from JavaScript to native code separately.
// These functions move a page of rows as one JSON string instead.

const READ_PAGE_SIZE = 1000;
/** Larger, because each INSERT statement journals every index page that it touches. */
const WRITE_PAGE_SIZE = 5000;

function* splitIntoPages<Item>(items: readonly Item[], pageSize: number): Generator<Item[]> {
  for (let startIndex = 0; startIndex < items.length; startIndex += pageSize) {
    yield items.slice(startIndex, startIndex + pageSize);
  }
}

/** Returns the SQL for a JSON array of `column` of each trigger of the current checkIns row. */
export function getTriggerListSql(column: 'id' | 'name'): string {
  // Without json(), some SQLite versions embed a subquery's JSON as a string.
  return `json((SELECT json_group_array(triggers.${column})
    FROM checkInTriggers JOIN triggers ON triggers.rowId = triggerRowId
    WHERE checkInRowId = checkIns.rowId))`;
}

/**
 * Yields the rows of `table` that have `rowIds`, in that order, a page at a time. A page is the
 * `jsonExpression` of each row, joined with a comma and a line feed.
 */
export function* selectJsonPages(
  database: Database,
  table: string,
  jsonExpression: string,
  rowIds: number[],
): Generator<string> {
  // CROSS JOIN makes the page the outer loop, which preserves its order.
  const sql = `SELECT group_concat(${jsonExpression}, ',' || char(10)) AS json
    FROM (SELECT value AS pageRowId FROM json_each(?))
    CROSS JOIN ${table} ON ${table}.rowId = pageRowId`;
  for (const page of splitIntoPages(rowIds, READ_PAGE_SIZE)) {
    yield selectValue<string>(database, sql, [JSON.stringify(page)]);
  }
}

/** Inserts `toRow` of each of `records`. Every row must have the same columns in the same order. */
export function insertRows<Item>(
  database: Database,
  table: string,
  records: readonly Item[],
  toRow: (record: Item, index: number) => Record<string, SqlValue>,
): void {
  let recordIndex = 0;
  for (const page of splitIntoPages(records, WRITE_PAGE_SIZE)) {
    const rows = page.map((record) => toRow(record, recordIndex++));
    const columns = Object.keys(rows[0]!);
    // Materializing each row as JSONB parses it once, instead of once for each column.
    database.runSync(
      `WITH page (record) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
       INSERT INTO ${table} (${columns.join()})
       SELECT ${columns.map((_, index) => `record ->> '$[${index}]'`).join()} FROM page`,
      [JSON.stringify(rows.map((row) => Object.values(row)))],
    );
  }
}
