import type { UserResource } from '../domain/resource';
import type { Database } from '../services/database';
import { selectColumn } from './select';

const SELECT_RESOURCES = 'SELECT id, title, type, value, note, createdAt FROM resources';

/** Returns the user's own resources, oldest first. */
export function listUserResources(database: Database): UserResource[] {
  return database.getAllSync<UserResource>(`${SELECT_RESOURCES} ORDER BY createdAt, rowid`, []);
}

export function findUserResource(database: Database, id: string): UserResource | null {
  return database.getAllSync<UserResource>(`${SELECT_RESOURCES} WHERE id = ?`, [id])[0] ?? null;
}

/** Inserts `resource`, or updates the one with its id. An update keeps `createdAt`. */
export function upsertUserResource(database: Database, resource: UserResource): void {
  const { id, title, type, value, note, createdAt } = resource;
  database.runSync(
    `INSERT INTO resources (id, title, type, value, note, createdAt) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title, type = excluded.type, value = excluded.value, note = excluded.note`,
    [id, title, type, value, note, createdAt],
  );
}

export function deleteUserResource(database: Database, id: string): void {
  database.runSync('DELETE FROM resources WHERE id = ?', [id]);
}

/** The result may hold ids of bundled resources that a later release has removed. */
export function listHiddenResourceIds(database: Database): string[] {
  return selectColumn<string>(database, 'bundledResourceId', 'hiddenResources');
}

export function hideResource(database: Database, bundledResourceId: string): void {
  database.runSync('INSERT OR IGNORE INTO hiddenResources VALUES (?)', [bundledResourceId]);
}

export function unhideResource(database: Database, bundledResourceId: string): void {
  database.runSync('DELETE FROM hiddenResources WHERE bundledResourceId = ?', [bundledResourceId]);
}
