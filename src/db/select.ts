import type { Database, SqlParameters } from '../services/database';

/** Runs `sql`, which must select exactly one row and one column, and returns that value. */
export function selectValue<Value>(
  database: Database,
  sql: string,
  parameters: SqlParameters = [],
): Value {
  const [row] = database.getAllSync<Record<string, Value>>(sql, parameters);
  if (!row) throw new Error(`The query returned no row: ${sql}`);
  return Object.values(row)[0]!;
}

/** Returns `expression` for each row of `source`, which is a table name or a subquery. */
export function selectColumn<Value>(
  database: Database,
  expression: string,
  source: string,
  parameters: SqlParameters = [],
): Value[] {
  const sql = `SELECT json_group_array(${expression}) FROM ${source}`;
  return JSON.parse(selectValue(database, sql, parameters));
}
