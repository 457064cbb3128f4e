export type SqlValue = string | number | boolean | null;

/** Positional values for "?", or named values whose keys include the "$" prefix. */
export type SqlParameters = SqlValue[] | Record<string, SqlValue>;

/** The subset of expo-sqlite's SQLiteDatabase that the app uses. */
export interface Database {
  execSync(sql: string): void;
  runSync(sql: string, parameters: SqlParameters): { changes: number };
  getAllSync<Row>(sql: string, parameters: SqlParameters): Row[];
  withTransactionSync(work: () => void): void;
}

/** The encryption key is absent although the database file exists. */
export class MissingDatabaseKeyError extends Error {}

export interface DatabaseStorage {
  /** Opens the database, creating it if no file exists. Never replaces an existing file. */
  openDatabase(): Promise<Database>;
  /** Closes and deletes the database and its key. */
  deleteDatabase(): Promise<void>;
}
