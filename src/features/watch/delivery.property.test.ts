import * as fc from 'fast-check';

import { createDatabaseStorage, DEFAULT_NOW, listAllCheckIns } from '../../../test/database';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createFakeHealth } from '../../../test/fakes/fakeHealth';
import { createSimulatedWatch } from '../../../test/fakes/simulatedWatch';
import { deleteCheckIn, findCheckIn, upsertCheckIn } from '../../db/checkIns';
import { migrateDatabase } from '../../db/migrate';
import { MOODS } from '../../domain/mood';
import { getCurrentTime } from '../../services/clock';
import { receiveWatchMessage } from './receiveWatchMessage';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

// "deliver" appears twice so that most sequences complete several round trips.
const NETWORK_ACTIONS = ['save', 'resend', 'deliver', 'deliver', 'repeat', 'drop', 'toggleWrites'];

/** `index` selects any packet in flight, which reorders messages and acknowledgements. */
function createStepsArbitrary(actionNames) {
  const step = fc.record({ actionName: fc.constantFrom(...actionNames), index: fc.nat(1000) });
  return fc.array(step, { maxLength: 80, size: 'max' });
}

/** Runs `steps` over an unreliable link, then one reliable resend. */
async function runSimulation(steps) {
  jest.setSystemTime(new Date(DEFAULT_NOW));
  const storage = await createDatabaseStorage();
  const database = await storage.openDatabase();
  migrateDatabase(database);
  const clock = createFakeClock();
  const expectedById = new Map();

  // A packet is a function that delivers one payload.
  const packets = [];
  const transport = {
    sendMessage: (payload) => packets.push(() => watch.receiveAcknowledgement(payload)),
  };
  const dependencies = { database, clock, transport, health: createFakeHealth() };
  const watch = createSimulatedWatch((payload) =>
    packets.push(() => receiveWatchMessage(payload, dependencies)),
  );

  const takePacket = (index) => packets.splice(index % packets.length, 1)[0];
  const selectCheckIn = (index) => {
    const checkIns = listAllCheckIns(database);
    return checkIns[index % checkIns.length];
  };
  const actions = {
    save(index) {
      const mood = MOODS[index % MOODS.length];
      expectedById.set(watch.saveCheckIn(mood, [], getCurrentTime(clock)), { mood, note: '' });
    },
    resend: () => watch.sendPendingItems(),
    deliver: (index) => takePacket(index)?.(),
    repeat: (index) => packets[index % packets.length]?.(),
    drop: takePacket,
    toggleWrites: () => (storage.state.isWriteFailing = !storage.state.isWriteFailing),
    edit(index) {
      const checkIn = selectCheckIn(index);
      if (!checkIn) return;
      upsertCheckIn(database, { ...checkIn, note: 'Edited' });
      expectedById.get(checkIn.id).note = 'Edited';
    },
    delete(index) {
      const checkIn = selectCheckIn(index);
      if (!checkIn) return;
      deleteCheckIn(database, checkIn.id);
      expectedById.delete(checkIn.id);
    },
  };

  for (const { actionName, index } of steps) await actions[actionName](index);
  storage.state.isWriteFailing = false;
  watch.sendPendingItems();
  while (packets.length > 0) await actions.deliver(0);

  const result = {
    queuedItems: watch.state.items,
    storedCount: listAllCheckIns(database).length,
    storedCheckIns: [...expectedById.keys()].map((id) => findCheckIn(database, id)),
  };
  await storage.deleteDatabase();
  return { result, expectedCheckIns: [...expectedById.values()] };
}

test.each([
  ['stores each check-in exactly once', NETWORK_ACTIONS],
  ['never undoes an edit or a deletion', [...NETWORK_ACTIONS, 'edit', 'delete']],
])('a link that drops, repeats and reorders packets %s', async (_, actionNames) => {
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary(actionNames), async (steps) => {
      const { result, expectedCheckIns } = await runSimulation(steps);

      expect(result).toMatchObject({
        queuedItems: [],
        storedCount: expectedCheckIns.length,
        storedCheckIns: expectedCheckIns,
      });
    }),
    PROPERTY_OPTIONS,
  );
});
