import { act, screen } from '@testing-library/react-native';

import { deleteCheckIn } from '../../src/db/checkIns';
import { runTransaction } from '../../src/db/transaction';
import { logMood, openTab, pressControl } from '../actions';
import { listAllCheckIns } from '../database';
import {
  deleteOpenCheckIn,
  getTimeDaysAgo,
  listRowMoods,
  openHistoryList,
  openOnlyCheckIn,
} from '../historyActions';
import { renderApp } from '../renderApp';

test('Detail shows every field', async () => {
  await renderApp({
    checkIns: [
      {
        mood: 4,
        triggerNames: ['Friends', 'Outdoors'],
        note: 'Walked home.',
        energy: 2,
        sleepHours: 7.5,
        steps: 8412,
        latitude: 45.5,
        longitude: -122.67,
        placeName: 'Riverside',
      },
    ],
  });

  await openOnlyCheckIn();

  const expectedTexts = [
    ...['Good', 'Sun, Jan 10 · 6:50 PM', 'Friends', 'Outdoors', 'Walked home.', '2 of 5', '7.5 h'],
    ...['8,412', 'Riverside', '45.50, -122.67', 'Logged on this phone'],
  ];
  expectedTexts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  expect(screen.queryByText('—')).toBeNull();
});

test('triggers, note, energy, sleep, steps and location each show "—" when missing', async () => {
  await renderApp({ checkIns: [{}] });

  await openOnlyCheckIn();

  expect(screen.getAllByText('—')).toHaveLength(6);
});

test('zero sleep, steps and coordinates are values, not missing', async () => {
  await renderApp({ checkIns: [{ sleepHours: 0, steps: 0, latitude: 0, longitude: 0 }] });

  await openOnlyCheckIn();

  ['0 h', '0', '0.00, 0.00'].forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('acceptance check 4: with health access denied, steps are null and show "—"', async () => {
  const { database } = await renderApp({
    prepare({ health }) {
      health.state.permissionStatus = 'denied';
    },
  });

  await logMood('Good');
  await openOnlyCheckIn();

  expect(listAllCheckIns(database)).toMatchObject([{ steps: null }]);
  expect(screen.getByLabelText('Steps, not recorded')).toHaveTextContent(/Steps—$/);
});

test('a watch check-in names its source', async () => {
  await renderApp({ checkIns: [{ source: 'watch' }] });

  await openOnlyCheckIn();

  expect(screen.getByText('Logged on your watch')).toBeOnTheScreen();
});

test('an archived trigger is shown by name', async () => {
  await renderApp({
    checkIns: [{ triggerNames: ['Old job'] }],
    prepare: (_, database) => database.execSync('UPDATE triggers SET isArchived = 1'),
  });

  await openOnlyCheckIn();

  expect(screen.getByText('Old job')).toBeOnTheScreen();
});

test.each([
  [5, '2.0 above your 30-day average'],
  [3, 'The same as your 30-day average'],
  [2, '1.0 below your 30-day average'],
] as const)('mood %i is compared with the 30 days before: %s', async (mood, expectedText) => {
  await renderApp({
    checkIns: [
      { mood },
      { recordedAt: getTimeDaysAgo(1), mood: 4 },
      { recordedAt: getTimeDaysAgo(1), mood: 4 },
      { recordedAt: getTimeDaysAgo(30), mood: 2 },
      { recordedAt: getTimeDaysAgo(31), mood: 1 },
    ],
  });

  await openOnlyCheckIn();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a first check-in has nothing to compare with', async () => {
  await renderApp({ checkIns: [{}] });

  await openOnlyCheckIn();

  expect(screen.getByText('Nothing to compare with yet')).toBeOnTheScreen();
});

test('acceptance check 11: a deleted check-in disappears from History and Home', async () => {
  await renderApp({ checkIns: [{ mood: 2 }, { mood: 5 }] });
  await openHistoryList();

  await pressControl(/^Low at /);
  await deleteOpenCheckIn();

  expect(listRowMoods()).toEqual(['Great']);
  await pressControl('Graph', 'radio');
  expect(screen.getByLabelText('Average mood, 5.0')).toBeOnTheScreen();
  await openTab('Home');
  expect(listRowMoods()).toEqual(['Great']);
});

test('cancelling the confirmation keeps the check-in', async () => {
  const { database } = await renderApp({ checkIns: [{}] });
  await openOnlyCheckIn();

  await pressControl('Delete');
  await pressControl('Cancel');

  expect(listAllCheckIns(database)).toHaveLength(1);
});

test('a failed deletion says so and stays on Detail', async () => {
  const { services, database } = await renderApp({ checkIns: [{}] });
  await openOnlyCheckIn();
  services.databaseStorage.state.isWriteFailing = true;

  await deleteOpenCheckIn();

  expect(screen.getByText(/^Couldn’t delete/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(listAllCheckIns(database)).toHaveLength(1);
});

test('deleting the last check-in of an open day leads back to an empty History', async () => {
  await renderApp({ checkIns: [{}] });
  await openTab('History');
  await pressControl(/^Sun, Jan 10, /);
  await openOnlyCheckIn();

  await deleteOpenCheckIn();
  expect(screen.getByText('No check-ins on this day')).toBeOnTheScreen();
  await pressControl('Go back');

  expect(screen.getByText('Your check-ins will appear here.')).toBeOnTheScreen();
});

test('Detail says so when its check-in is removed elsewhere', async () => {
  const { database } = await renderApp({ checkIns: [{ id: 'removed' }] });
  await openOnlyCheckIn();

  await act(async () => runTransaction(database, () => deleteCheckIn(database, 'removed')));

  expect(screen.getByText('This check-in is no longer here')).toBeOnTheScreen();
});
