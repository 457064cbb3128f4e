import {
  createDatabaseStorage,
  DEFAULT_NOW,
  listAllCheckIns,
  seedCheckIn,
  seedTrigger,
} from '../../../test/database';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createFakeHealth } from '../../../test/fakes/fakeHealth';
import { deleteCheckIn, upsertCheckIn } from '../../db/checkIns';
import { migrateDatabase } from '../../db/migrate';
import { updateSettings } from '../../db/settings';
import { receiveWatchMessage } from './receiveWatchMessage';

const CHECK_IN_ID = '6f1c0b6e-52a4-4c0e-9d0b-3f1f6a7c8e21';
const UNKNOWN_TRIGGER_ID = '0b7e2f44-1d7c-4f5e-8a53-9c2d4e6f7a80';
const ACCEPTED = { checkInId: CHECK_IN_ID, status: 'accepted' };

/** Made at DEFAULT_NOW, and encoded as the watch does: without milliseconds. */
const ITEM = {
  checkInId: CHECK_IN_ID,
  mood: 3,
  triggerIds: [],
  createdAt: '2027-01-11T02:50:00Z',
  timeZoneOffsetMinutes: -480,
};

async function createPhone(now = DEFAULT_NOW) {
  jest.setSystemTime(new Date(now));
  const storage = await createDatabaseStorage();
  const database = await storage.openDatabase();
  migrateDatabase(database);
  const health = createFakeHealth();
  health.state.permissionStatus = 'requested';
  const acknowledgements = [];
  const transport = { sendMessage: (payload) => acknowledgements.push(JSON.parse(payload)) };
  const dependencies = { database, health, transport, clock: createFakeClock() };
  const receivePayload = (payload) => receiveWatchMessage(payload, dependencies);
  const receiveItem = (fields = {}) => receivePayload(JSON.stringify({ ...ITEM, ...fields }));
  return { storage, database, health, acknowledgements, receivePayload, receiveItem };
}

describe('a valid item', () => {
  test('is stored with the time and offset of the watch, and accepted', async () => {
    const { database, acknowledgements, receiveItem } = await createPhone();

    await receiveItem({ createdAt: '2027-01-08T11:30:00Z', timeZoneOffsetMinutes: 780 });

    expect(listAllCheckIns(database)).toMatchObject([
      {
        id: CHECK_IN_ID,
        mood: 3,
        source: 'watch',
        createdAt: '2027-01-08T11:30:00.000Z',
        timeZoneOffsetMinutes: 780,
        localDate: '2027-01-09',
      },
    ]);
    expect(acknowledgements).toEqual([ACCEPTED]);
  });

  test('keeps its known triggers when one trigger id is unknown', async () => {
    const { database, receiveItem } = await createPhone();

    await receiveItem({ triggerIds: [UNKNOWN_TRIGGER_ID, seedTrigger(database, 'Work')] });

    expect(listAllCheckIns(database)).toMatchObject([{ triggerNames: ['Work'] }]);
  });

  test('has a future time clamped to now', async () => {
    const { database, receiveItem } = await createPhone();

    await receiveItem({ createdAt: '2027-01-12T09:00:00Z' });

    expect(listAllCheckIns(database)).toMatchObject([{ createdAt: '2027-01-11T02:50:00.000Z' }]);
  });

  test('is not acknowledged when the commit fails, and is stored on redelivery', async () => {
    const { storage, database, acknowledgements, receiveItem } = await createPhone();
    storage.state.isWriteFailing = true;
    await receiveItem();
    expect(acknowledgements).toEqual([]);

    storage.state.isWriteFailing = false;
    await receiveItem();

    expect(listAllCheckIns(database)).toHaveLength(1);
    expect(acknowledgements).toEqual([ACCEPTED]);
  });
});

describe('a duplicate', () => {
  test('is acknowledged and does not undo an edit', async () => {
    const { database, acknowledgements, receiveItem } = await createPhone();
    await receiveItem();
    upsertCheckIn(database, { ...listAllCheckIns(database)[0], mood: 5, note: 'Better now' });

    await receiveItem();

    expect(listAllCheckIns(database)).toMatchObject([{ mood: 5, note: 'Better now' }]);
    expect(acknowledgements).toEqual([ACCEPTED, ACCEPTED]);
  });

  test('does not restore a deleted check-in', async () => {
    const { database, receiveItem } = await createPhone();
    await receiveItem();
    deleteCheckIn(database, CHECK_IN_ID);

    await receiveItem();

    expect(listAllCheckIns(database)).toEqual([]);
  });

  test('does not overwrite a check-in that has no receipt', async () => {
    const { database, acknowledgements, receiveItem } = await createPhone();
    const restoredCheckIn = seedCheckIn(database, { id: CHECK_IN_ID, mood: 5, note: 'Restored' });

    await receiveItem();

    expect(listAllCheckIns(database)).toEqual([restoredCheckIn]);
    expect(acknowledgements).toEqual([ACCEPTED]);
  });

  test('with an uppercase id is recognized, and acknowledged in uppercase', async () => {
    const { database, acknowledgements, receiveItem } = await createPhone();
    await receiveItem();

    await receiveItem({ checkInId: CHECK_IN_ID.toUpperCase() });

    expect(listAllCheckIns(database)).toMatchObject([{ id: CHECK_IN_ID }]);
    expect(acknowledgements[1].checkInId).toBe(CHECK_IN_ID.toUpperCase());
  });
});

test.each([
  ['before the deletion is dropped', '2027-01-11T02:00:00.000Z', '2027-01-11T01:59:59Z', 0],
  ['after the deletion is stored', '2027-01-11T02:00:00.000Z', '2027-01-11T02:00:01Z', 1],
  ['before a deletion time in the future is stored', '2028-01-01T00:00:00.000Z', ITEM.createdAt, 1],
])('an item made %s, and accepted', async (_, dataDeletedAt, createdAt, expectedCount) => {
  const { database, acknowledgements, receiveItem } = await createPhone();
  updateSettings(database, { dataDeletedAt });

  await receiveItem({ createdAt });

  expect(listAllCheckIns(database)).toHaveLength(expectedCount);
  expect(acknowledgements).toEqual([ACCEPTED]);
});

describe('a malformed item', () => {
  test.each([
    { checkInId: 'not-a-uuid' },
    { mood: 6 },
    { mood: '3' },
    { triggerIds: null },
    { createdAt: 'yesterday' },
    { createdAt: '2026-02-31T10:00:00Z' },
    { createdAt: '2027-01-10T10:00:00' },
    { createdAt: '0000-01-01T00:00:00Z' },
    { timeZoneOffsetMinutes: 841 },
    { timeZoneOffsetMinutes: 30.5 },
  ])('with %j is rejected', async (fields) => {
    const { database, acknowledgements, receiveItem } = await createPhone();

    await receiveItem(fields);

    expect(listAllCheckIns(database)).toEqual([]);
    expect(acknowledgements).toEqual([
      { checkInId: fields.checkInId ?? CHECK_IN_ID, status: 'rejected' },
    ]);
  });

  test.each(['', '{"checkInId":', 'null', '[]', '{"mood":3}'])(
    'without a readable id, %j, is ignored and does not block the next item',
    async (payload) => {
      const { acknowledgements, receivePayload, receiveItem } = await createPhone();

      await receivePayload(payload);
      await receiveItem();

      expect(acknowledgements).toEqual([ACCEPTED]);
    },
  );
});

describe('steps', () => {
  test.each([
    ['5 minutes old', '2027-01-10T18:55:00-08:00', ITEM.createdAt, 8412],
    ['5 minutes and 1 second old', '2027-01-10T18:55:01-08:00', ITEM.createdAt, null],
    ['from just before midnight', '2027-01-11T00:01:00-08:00', '2027-01-11T07:59:00Z', null],
  ])('of an item %s', async (_, now, createdAt, expectedSteps) => {
    const { database, receiveItem } = await createPhone(now);

    await receiveItem({ createdAt });

    expect(listAllCheckIns(database)).toMatchObject([{ steps: expectedSteps }]);
  });

  test('do not delay the commit or the acknowledgement', async () => {
    const { database, health, acknowledgements, receiveItem } = await createPhone();
    health.state.delayMs = 2000;

    receiveItem();

    expect(listAllCheckIns(database)).toMatchObject([{ steps: null }]);
    expect(acknowledgements).toEqual([ACCEPTED]);
    await jest.advanceTimersByTimeAsync(2000);
    expect(listAllCheckIns(database)).toMatchObject([{ steps: 8412 }]);
  });

  test('do not restore a check-in that was deleted during the request', async () => {
    const { database, receiveItem } = await createPhone();

    const completion = receiveItem();
    deleteCheckIn(database, CHECK_IN_ID);
    await completion;

    expect(listAllCheckIns(database)).toEqual([]);
  });

  test('stay null when the health service fails', async () => {
    const { database, health, receiveItem } = await createPhone();
    jest.spyOn(health, 'getStepsSinceMidnight').mockRejectedValue(new Error('Unavailable'));

    await receiveItem();

    expect(listAllCheckIns(database)).toMatchObject([{ steps: null }]);
  });
});
