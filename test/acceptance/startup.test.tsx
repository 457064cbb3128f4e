import { screen } from '@testing-library/react-native';

import { pressControl } from '../actions';
import { listAllCheckIns } from '../database';
import { renderApp } from '../renderApp';

function renderWithOpenFailure(openFailure: 'unreadable' | 'missingKey') {
  return renderApp({
    checkIns: [{ mood: 4 }],
    prepare: ({ databaseStorage }) => void (databaseStorage.state.openFailure = openFailure),
  });
}

test('Retry opens the journal with its data once the database is readable again', async () => {
  const { services } = await renderWithOpenFailure('unreadable');
  expect(screen.getByText('Your journal didn’t open')).toBeOnTheScreen();

  services.databaseStorage.state.openFailure = 'none';
  await pressControl('Retry');

  expect(screen.getByRole('button', { name: /^Good at/ })).toBeOnTheScreen();
});

test('a Retry that fails again says so', async () => {
  await renderWithOpenFailure('unreadable');

  await pressControl('Retry');

  expect(screen.getByText('Your journal still won’t open.')).toBeOnTheScreen();
});

test('a missing key has its own message', async () => {
  await renderWithOpenFailure('missingKey');

  expect(screen.getByText('Your journal’s key is missing')).toBeOnTheScreen();
});

test('a database from a newer release asks for an update', async () => {
  await renderApp({ prepare: (_, database) => database.execSync('PRAGMA user_version = 99') });

  expect(screen.getByText('Please update Clearing')).toBeOnTheScreen();
});

test('a failed migration shows the error screen and overwrites nothing', async () => {
  const { database } = await renderApp({
    checkIns: [{ note: 'Keep me' }],
    prepare: (_, database) => database.execSync('PRAGMA user_version = 0'),
  });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(listAllCheckIns(database)).toMatchObject([{ note: 'Keep me' }]);
});

test('cancelling "Start again empty" keeps the database', async () => {
  const { services } = await renderWithOpenFailure('unreadable');

  await pressControl('Start again empty');
  await pressControl('Cancel');

  expect(listAllCheckIns(services.databaseStorage.getDatabase())).toHaveLength(1);
});

test('confirming "Start again empty" opens onboarding on a new database', async () => {
  const { services } = await renderWithOpenFailure('unreadable');

  await pressControl('Start again empty');
  await pressControl('Erase and start again');

  expect(screen.getByRole('button', { name: 'Skip setup' })).toBeOnTheScreen();
  expect(listAllCheckIns(services.databaseStorage.getDatabase())).toEqual([]);
});

test('a failed erase says so', async () => {
  const { services } = await renderWithOpenFailure('unreadable');
  jest.spyOn(services.databaseStorage, 'deleteDatabase').mockRejectedValue(new Error('EIO'));

  await pressControl('Start again empty');
  await pressControl('Erase and start again');

  expect(screen.getByText(/^Couldn’t erase the journal/)).toBeOnTheScreen();
});

test('a read that fails during a render shows an error screen from which Retry recovers', async () => {
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  const { database } = await renderApp({
    prepare: (_, database) => database.execSync('ALTER TABLE checkIns RENAME TO renamed'),
  });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  database.execSync('ALTER TABLE renamed RENAME TO checkIns');
  await pressControl('Retry');

  expect(screen.getByText('No check-ins yet today.')).toBeOnTheScreen();
  consoleSpy.mockRestore();
});
