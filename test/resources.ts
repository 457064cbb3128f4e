import { randomUUID } from 'node:crypto';

import { upsertUserResource } from '../src/db/resources';
import type { UserResource } from '../src/domain/resource';
import type { Database } from '../src/services/database';
import { openTab } from './actions';
import { DEFAULT_NOW } from './database';
import { renderApp, type RenderOptions } from './renderApp';

export function seedResource(database: Database, fields: Partial<UserResource> = {}) {
  upsertUserResource(database, {
    id: randomUUID(),
    title: 'My therapist',
    type: 'phone',
    value: '(202) 555-0142',
    note: '',
    createdAt: new Date(DEFAULT_NOW).toISOString(),
    ...fields,
  });
}

export async function openResources(options?: RenderOptions) {
  const app = await renderApp(options);
  await openTab('Resources');
  return app;
}
