import { act, render, screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';

import { App } from '../src/App';
import { migrateDatabase } from '../src/db/migrate';
import { updateSettings } from '../src/db/settings';
import type { Database } from '../src/services/database';
import {
  createDatabaseStorage,
  DEFAULT_NOW,
  seedCheckIn,
  seedTrigger,
  type CheckInSeed,
} from './database';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

export interface RenderOptions {
  now?: string;
  timeZone?: string;
  /** Starts without a database, so the app opens on onboarding. */
  isFirstLaunch?: boolean;
  triggerNames?: string[];
  checkIns?: CheckInSeed[];
  /** Runs before launch, to set the fakes' state or seed further rows. */
  prepare?(services: FakeServices, database: Database): void | Promise<void>;
}

/** Advances the fake timers by `durationMs`, and settles the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app on real SQLite, with a fake for each device service. */
export async function renderApp({
  now = DEFAULT_NOW,
  timeZone,
  isFirstLaunch = false,
  triggerNames = [],
  checkIns = [],
  prepare,
}: RenderOptions = {}) {
  jest.setSystemTime(new Date(now));
  const services = createFakeServices(await createDatabaseStorage());
  // Web Crypto hashes on another thread, which the fake timers do not control.
  services.crypto.hashSha256 = async (text) => createHash('sha256').update(text).digest('hex');
  const database = services.databaseStorage.getDatabase();
  if (timeZone) services.clock.state.timeZone = timeZone;
  if (!isFirstLaunch) {
    migrateDatabase(database);
    updateSettings(database, { isOnboardingDone: true });
    triggerNames.forEach((name) => seedTrigger(database, name));
    checkIns.forEach((seed) => seedCheckIn(database, seed));
  }
  await prepare?.(services, database);

  async function launchApp() {
    render(<App services={services} />);
    await advanceTime();
  }

  /** Quits and launches again. The database and the fakes' state persist. */
  async function restartApp() {
    screen.unmount();
    await launchApp();
  }

  /** Sends the app to the background, where timers do not run, and returns after `durationMs`. */
  async function leaveAndReturn(durationMs = 0) {
    await act(async () => services.lifecycle.setState('background'));
    jest.setSystemTime(Date.now() + durationMs);
    await act(async () => services.lifecycle.setState('active'));
    await advanceTime();
  }

  await launchApp();
  return { services, database, restartApp, leaveAndReturn };
}
