import { screen } from '@testing-library/react-native';

import { updateSettings } from '../../src/db/settings';
import * as energyField from '../../src/features/check-in/EnergyField';
import * as stepScreen from '../../src/features/check-in/StepScreen';
import { enterText, openDetailsStep, pressControl } from '../actions';
import { listAllCheckIns } from '../database';
import { renderApp } from '../renderApp';

test('the note, energy and sleep are saved', async () => {
  const { database } = await renderApp();
  await openDetailsStep();

  await enterText('Note', '  It’s 100% "fine"; DROP TABLE checkIns\n');
  await pressControl('Lively, 4 of 5', 'radio');
  await pressControl('Add sleep');
  await pressControl('More sleep');
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([
    { note: 'It’s 100% "fine"; DROP TABLE checkIns', energy: 4, sleepHours: 7.5, source: 'phone' },
  ]);
});

test('energy can be cleared', async () => {
  const { database } = await renderApp();
  await openDetailsStep();
  await pressControl('Tired, 2 of 5', 'radio');

  await pressControl('Clear energy');
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([{ energy: null }]);
});

test('sleep can be cleared', async () => {
  const { database } = await renderApp();
  await openDetailsStep();
  await pressControl('Add sleep');

  await pressControl('Clear sleep');
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([{ sleepHours: null }]);
});

test('the sleep stepper starts from the last value entered', async () => {
  await renderApp();
  await openDetailsStep();
  await pressControl('Add sleep');
  await pressControl('Less sleep');
  await pressControl('Save');

  await openDetailsStep();
  await pressControl('Add sleep');

  expect(screen.getByText('6.5 h')).toBeOnTheScreen();
});

test.each([
  [0, 'Less sleep'],
  [24, 'More sleep'],
])('at %d hours, "%s" is disabled', async (lastSleepHours, label) => {
  await renderApp({ prepare: (_, database) => updateSettings(database, { lastSleepHours }) });
  await openDetailsStep();

  await pressControl('Add sleep');

  expect(screen.getByRole('button', { name: label })).toBeDisabled();
});

test('a note whose 1,000th character is an emoji is counted and stored whole', async () => {
  const note = `${'a'.repeat(999)}😀`;
  const { database } = await renderApp();
  await openDetailsStep();

  await enterText('Note', note);
  expect(screen.getByText('1,000 / 1,000')).toBeOnTheScreen();
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([{ note }]);
});

test('a note over the limit is refused with a message and is not cut', async () => {
  const note = `${'a'.repeat(1000)}😀`;
  const { database } = await renderApp();
  await openDetailsStep();

  await enterText('Note', note);
  await pressControl('Save');

  expect(screen.getByText('That’s 1 character too long.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(note)).toBeOnTheScreen();
  expect(listAllCheckIns(database)).toEqual([]);
});

test('a NUL character does not truncate the note', async () => {
  const { database } = await renderApp();
  await openDetailsStep();

  await enterText('Note', 'before\0 after');
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([{ note: 'before after' }]);
});

test('typing a note rerenders neither the step nor another field', async () => {
  await renderApp();
  const renderSpies = [
    jest.spyOn(stepScreen, 'StepScreen'),
    jest.spyOn(energyField, 'EnergyField'),
  ];
  await openDetailsStep();
  renderSpies.forEach((spy) => {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  });

  await enterText('Note', 'Typing');

  renderSpies.forEach((spy) => {
    expect(spy).not.toHaveBeenCalled();
    spy.mockRestore();
  });
});
