import { createDatabaseStorage } from '../../test/database';
import { migrateDatabase, NewerDatabaseError } from './migrate';

const FIRST = 'CREATE TABLE first (value TEXT)';
const SECOND = 'CREATE TABLE second (value TEXT)';

function readSchema(database) {
  return {
    version: database.getAllSync('PRAGMA user_version', [])[0].user_version,
    tables: database.getAllSync('SELECT name FROM sqlite_schema', []).map(({ name }) => name),
  };
}

let database;

beforeEach(async () => {
  database = (await createDatabaseStorage()).getDatabase();
  migrateDatabase(database, [FIRST]);
});

test('applies only the pending migrations', () => {
  migrateDatabase(database, [FIRST, SECOND]);

  expect(readSchema(database)).toEqual({ version: 2, tables: ['first', 'second'] });
});

test('rolls back a migration that fails halfway', () => {
  expect(() => migrateDatabase(database, [FIRST, `${SECOND}; NOT SQL`])).toThrow('syntax error');

  expect(readSchema(database)).toEqual({ version: 1, tables: ['first'] });
});

test('refuses a newer database and leaves it unchanged', () => {
  expect(() => migrateDatabase(database, [])).toThrow(NewerDatabaseError);

  expect(readSchema(database)).toEqual({ version: 1, tables: ['first'] });
});
