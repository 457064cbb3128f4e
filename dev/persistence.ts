import { get, set } from 'idb-keyval';

import { subscribeToCommits } from '../src/db/transaction';
import type { FakeServices } from '../test/fakes/createFakeServices';

const DATABASE_KEY = 'database';
const FAKE_STATE_KEY = 'fakeState';

/** Lets the frame that follows a commit paint before the whole file is copied. */
const SAVE_DELAY_MS = 150;

function listFakeStates(services: FakeServices): [name: string, state: object][] {
  return Object.entries(services).flatMap(([name, service]) =>
    service.state ? [[name, service.state]] : [],
  );
}

export function loadDatabaseFile(): Promise<Uint8Array | undefined> {
  return get(DATABASE_KEY);
}

export function restoreFakeState(services: FakeServices): void {
  const storedStates = JSON.parse(localStorage.getItem(FAKE_STATE_KEY) ?? '{}');
  listFakeStates(services).forEach(([name, state]) => Object.assign(state, storedStates[name]));
}

/** Saves the database to IndexedDB after each commit, and the fakes' state when the page closes. */
export async function persistServices(services: FakeServices): Promise<void> {
  async function saveDatabase(): Promise<void> {
    await set(DATABASE_KEY, services.databaseStorage.exportFile());
    document.documentElement.removeAttribute('data-saving');
  }

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  subscribeToCommits(() => {
    // The Chromium tests wait for this attribute to disappear before they reload.
    document.documentElement.setAttribute('data-saving', '');
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveDatabase, SAVE_DELAY_MS);
  });
  addEventListener('pagehide', () => {
    const states = Object.fromEntries(listFakeStates(services));
    localStorage.setItem(FAKE_STATE_KEY, JSON.stringify(states));
  });
  await saveDatabase();
}
