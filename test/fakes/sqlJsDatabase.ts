import type { BindParams, Database as SqlJsConnection } from 'sql.js';

import type { Database, SqlParameters } from '../../src/services/database';

export function runInTransaction(connection: { exec(sql: string): void }, work: () => void): void {
  connection.exec('BEGIN');
  try {
    work();
    connection.exec('COMMIT');
  } catch (error) {
    connection.exec('ROLLBACK');
    throw error;
  }
}

/** Gives a sql.js connection, which is real SQLite, the interface of expo-sqlite. */
export function wrapSqlJsConnection(connection: SqlJsConnection): Database {
  return {
    execSync(sql) {
      connection.exec(sql);
    },
    runSync(sql, parameters) {
      connection.run(sql, parameters as BindParams);
      return { changes: connection.getRowsModified() };
    },
    getAllSync<Row>(sql: string, parameters: SqlParameters) {
      const statement = connection.prepare(sql, parameters as BindParams);
      try {
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const values = statement.get();
          const row: Record<string, unknown> = {};
          columnNames.forEach((name, index) => (row[name] = values[index]));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    withTransactionSync: (work) => runInTransaction(connection, work),
  };
}
