import { act, screen } from '@testing-library/react-native';

import { deleteAllData } from '../../src/db/deleteAllData';
import { runTransaction } from '../../src/db/transaction';
import { deleteTrigger, listTriggers } from '../../src/db/triggers';
import type { Mood } from '../../src/domain/mood';
import { getCurrentTime } from '../../src/services/clock';
import { addTrigger, logMood, openTriggerStep } from '../actions';
import { listAllCheckIns, seedCheckIn, seedTrigger } from '../database';
import type { FakeServices } from '../fakes/createFakeServices';
import { enterPasscode, queryLockScreen, renderLockedApp } from '../lockActions';
import { advanceTime, renderApp } from '../renderApp';

const WATCH_ROW_NAME = /^Okay at 6:50.*from your watch/;

async function saveOnWatch({ watchTransport, clock }: FakeServices, mood: Mood = 3) {
  await act(async () => watchTransport.watch.saveCheckIn(mood, [], getCurrentTime(clock)));
}

async function setReachable({ watchTransport }: FakeServices, isReachable: boolean) {
  await act(async () => watchTransport.setReachable(isReachable));
}

function getLastSavedState({ watchTransport }: FakeServices) {
  return watchTransport.state.lastSavedItem?.state;
}

function listWatchTriggerNames({ watchTransport }: FakeServices) {
  return watchTransport.state.triggers.map(({ name }) => name);
}

test('acceptance check 12: a check-in made offline arrives from the watch after reconnecting', async () => {
  const { services, database } = await renderApp();
  await setReachable(services, false);
  await saveOnWatch(services, 3);
  expect(getLastSavedState(services)).toBe('pending');
  expect(screen.getByText('No check-ins yet today.')).toBeOnTheScreen();

  await advanceTime(10 * 60_000);
  await setReachable(services, true);

  expect(screen.getByRole('button', { name: WATCH_ROW_NAME })).toBeOnTheScreen();
  expect(listAllCheckIns(database)).toMatchObject([{ mood: 3, source: 'watch' }]);
  expect(getLastSavedState(services)).toBe('sent');
});

test('a check-in is stored while the app is locked, and shown only after unlocking', async () => {
  const { services } = await renderLockedApp();

  await saveOnWatch(services);

  expect(getLastSavedState(services)).toBe('sent');
  expect(queryLockScreen()).toBeOnTheScreen();
  expect(screen.queryByText(/Okay|saved/, { includeHiddenElements: true })).toBeNull();
  await enterPasscode();
  expect(screen.getByRole('button', { name: WATCH_ROW_NAME })).toBeOnTheScreen();
});

test('a check-in stays pending while the phone cannot write, and arrives later', async () => {
  const { services, restartApp } = await renderApp();
  services.databaseStorage.state.isWriteFailing = true;
  await saveOnWatch(services);
  expect(getLastSavedState(services)).toBe('pending');

  services.databaseStorage.state.isWriteFailing = false;
  await restartApp();

  expect(screen.getByRole('button', { name: WATCH_ROW_NAME })).toBeOnTheScreen();
});

test('a malformed item is rejected and the next one in the queue is sent', async () => {
  const { services } = await renderApp();
  await setReachable(services, false);
  await saveOnWatch(services, 9 as Mood);
  await saveOnWatch(services, 3);

  await setReachable(services, true);

  expect(screen.getByRole('button', { name: WATCH_ROW_NAME })).toBeOnTheScreen();
  expect(services.watchTransport.state.items).toMatchObject([
    { checkIn: { mood: 9 }, state: 'rejected' },
  ]);
});

test('deleting all data empties the trigger list and drops earlier items', async () => {
  const { services, database } = await renderApp({ triggerNames: ['Work'] });
  await setReachable(services, false);
  await saveOnWatch(services);
  await advanceTime(1000);

  const deletedAt = services.clock.getNow().toISOString();
  await act(async () => runTransaction(database, () => deleteAllData(database, deletedAt)));
  await setReachable(services, true);

  expect(services.watchTransport.state).toMatchObject({ triggers: [], items: [] });
  expect(listAllCheckIns(database)).toEqual([]);
});

test('the app works without a watch transport', async () => {
  await renderApp({
    prepare: (services) => void Object.assign(services, { watchTransport: null }),
  });

  await logMood('Good');

  expect(screen.getByText('Check-in saved')).toBeOnTheScreen();
});

describe('the trigger list of the watch', () => {
  test('has the six most used triggers that are not archived', async () => {
    const { services, database } = await renderApp({
      triggerNames: ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'Archived'],
      prepare(_, database) {
        seedCheckIn(database, { triggerNames: ['G', 'Archived'] });
        deleteTrigger(database, seedTrigger(database, 'Archived'));
      },
    });

    expect(listTriggers(database)).toHaveLength(8);
    expect(listWatchTriggerNames(services)).toEqual(['G', 'A', 'B', 'C', 'D', 'E']);
  });

  test('gains a trigger that is added on the phone', async () => {
    const { services } = await renderApp();
    await openTriggerStep();

    await addTrigger('Work');

    expect(listWatchTriggerNames(services)).toEqual(['Work']);
  });

  test('is updated when the watch becomes available', async () => {
    const { services } = await renderApp();
    await setReachable(services, false);
    await openTriggerStep();
    await addTrigger('Work');
    expect(listWatchTriggerNames(services)).toEqual([]);

    await setReachable(services, true);

    expect(listWatchTriggerNames(services)).toEqual(['Work']);
  });

  test('is published again when the app returns to the foreground', async () => {
    const { services, leaveAndReturn } = await renderApp({ triggerNames: ['Work'] });
    services.watchTransport.state.triggers = [];

    await leaveAndReturn();

    expect(listWatchTriggerNames(services)).toEqual(['Work']);
  });

  test('is not published again by a commit that leaves it unchanged', async () => {
    const { services } = await renderApp({ triggerNames: ['Work'] });
    const publishContext = jest.spyOn(services.watchTransport, 'publishContext');

    await logMood('Good');

    expect(publishContext).not.toHaveBeenCalled();
  });
});
