import { screen } from '@testing-library/react-native';

import { listTriggers } from '../../src/db/triggers';
import { addTrigger, enterText, openTab, openTriggerStep, pressControl } from '../actions';
import { listAllCheckIns } from '../database';
import { renderApp } from '../renderApp';

/** "Commute" is in two check-ins and "CAFÉ" is in none. */
async function openManageTriggers() {
  const app = await renderApp({
    triggerNames: ['CAFÉ'],
    checkIns: [{ triggerNames: ['Commute'] }, { triggerNames: ['Commute'] }],
  });
  await openTab('Settings');
  await pressControl(/^Manage triggers/);
  return app;
}

async function renameTrigger(name: string, newName: string) {
  await pressControl(`Rename ${name}`);
  await enterText('Name', newName);
  await pressControl('Save');
}

async function deleteTrigger(name: string) {
  await pressControl(`Delete ${name}`);
  await pressControl('Delete');
}

test('lists each trigger with its use count, most used first', async () => {
  await openManageTriggers();

  const texts = screen.getAllByText(/^(Commute|CAFÉ|\w+ check-ins)$/);

  expect(texts.map(({ children }) => children[0])).toEqual([
    'Commute',
    '2 check-ins',
    'CAFÉ',
    'No check-ins',
  ]);
});

test('an added trigger is listed and the field is cleared', async () => {
  await openManageTriggers();

  await addTrigger(' Rainy  days ');

  expect(screen.getByRole('button', { name: 'Rename Rainy days' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Add trigger')).toHaveDisplayValue('');
});

test.each([
  [' cafe\u0301 ', 'You already have “CAFÉ”.'],
  [' ', 'Type a name first.'],
  ['a'.repeat(41), 'That’s 1 character too long.'],
])('adding %j is refused with a message', async (name, expectedError) => {
  const { database } = await openManageTriggers();

  await addTrigger(name);

  expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
  expect(listTriggers(database)).toHaveLength(2);
});

test.each(['Travel', 'COMMUTE'])('renaming to %j applies to past check-ins', async (newName) => {
  const { database } = await openManageTriggers();

  await renameTrigger('Commute', newName);

  expect(screen.getByText(newName)).toBeOnTheScreen();
  expect(listAllCheckIns(database)[0]?.triggerNames).toEqual([newName]);
});

test('a renamed trigger frees its old name', async () => {
  const { database } = await openManageTriggers();
  await renameTrigger('Commute', 'Travel');

  await addTrigger('Commute');

  expect(listTriggers(database).map(({ name }) => name)).toEqual(['Travel', 'CAFÉ', 'Commute']);
});

test('renaming to an existing name is refused with a message', async () => {
  const { database } = await openManageTriggers();

  await renameTrigger('Commute', 'café');

  expect(screen.getByRole('alert', { name: 'You already have “CAFÉ”.' })).toBeOnTheScreen();
  expect(listTriggers(database).map(({ name }) => name)).toEqual(['Commute', 'CAFÉ']);
});

test('renaming to an archived name says where that trigger is', async () => {
  await openManageTriggers();
  await deleteTrigger('Commute');

  await renameTrigger('CAFÉ', 'commute');

  expect(screen.getByText(/^“Commute” is in your archived triggers/)).toBeOnTheScreen();
});

test('deleting an unused trigger removes it', async () => {
  const { database } = await openManageTriggers();

  await deleteTrigger('CAFÉ');

  expect(listTriggers(database)).toMatchObject([{ name: 'Commute' }]);
});

test('deleting a trigger in use keeps it on past check-ins and hides it from the picker', async () => {
  const { database } = await openManageTriggers();

  await deleteTrigger('Commute');
  await pressControl('Back');
  await openTab('Home');
  await openTriggerStep();

  expect(listAllCheckIns(database)[0]?.triggerNames).toEqual(['Commute']);
  expect(screen.getByRole('checkbox', { name: 'CAFÉ' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Commute' })).toBeNull();
});

test.each([
  ['its Restore button', () => pressControl('Restore Commute')],
  ['adding its name', () => addTrigger('commute')],
])('an archived trigger is restored by %s', async (_, restoreTrigger) => {
  const { database } = await openManageTriggers();
  await deleteTrigger('Commute');

  await restoreTrigger();

  expect(screen.getByText('Trigger restored')).toBeOnTheScreen();
  expect(listTriggers(database)).toMatchObject([
    { name: 'Commute', isArchived: false, useCount: 2 },
    { name: 'CAFÉ' },
  ]);
});

describe('when the write fails', () => {
  test.each([
    ['adding', () => addTrigger('Travel')],
    ['renaming', () => renameTrigger('Commute', 'Travel')],
  ])('%s is reported and keeps the typed name', async (_, submitName) => {
    const { services } = await openManageTriggers();
    services.databaseStorage.state.isWriteFailing = true;

    await submitName();

    expect(screen.getByText(/^Couldn’t .* Please try again\.$/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Travel')).toBeOnTheScreen();
  });

  test.each([
    ['deleting', () => deleteTrigger('CAFÉ')],
    ['restoring', () => pressControl('Restore Commute')],
  ])('%s is reported and changes nothing', async (_, changeTrigger) => {
    const { services, database } = await openManageTriggers();
    await deleteTrigger('Commute');
    const expectedTriggers = listTriggers(database);
    services.databaseStorage.state.isWriteFailing = true;

    await changeTrigger();

    expect(screen.getByText(/^Couldn’t .* Please try again\.$/)).toBeOnTheScreen();
    expect(listTriggers(database)).toEqual(expectedTriggers);
  });
});
