import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  logMood,
  openDetailsStep,
  openTab,
  openTriggerStep,
  pressControl,
} from '../actions';
import { listEventNames } from '../analytics';
import { listAllCheckIns } from '../database';
import { advanceTime, renderApp } from '../renderApp';

test('a mood with two triggers takes five taps', async () => {
  const { database } = await renderApp({ triggerNames: ['Work', 'Sleep'] });

  await pressControl('Great');
  await pressControl('Next');
  await pressControl('Work', 'checkbox');
  await pressControl('Sleep', 'checkbox');
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([{ mood: 5, triggerNames: ['Work', 'Sleep'] }]);
});

test('a saved check-in is on Home after a restart', async () => {
  const { restartApp } = await renderApp();
  await logMood('Good');

  await restartApp();

  expect(screen.getByRole('button', { name: /^Good at 6:50/ })).toBeOnTheScreen();
});

test('Save is disabled until a mood is chosen', async () => {
  await renderApp();

  await pressControl('Check in');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('choosing a mood plays a light haptic', async () => {
  const { services } = await renderApp();

  await pressControl('Okay');

  expect(services.haptics.playedPatterns).toEqual(['light']);
});

test('two quick taps on Save store one check-in and count one event', async () => {
  const { database, services } = await renderApp();
  await pressControl('Good');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(listAllCheckIns(database)).toHaveLength(1);
  expect(listEventNames(services)).toEqual(['app_opened', 'check_in_saved']);
});

test('Undo removes the check-in', async () => {
  const { database } = await renderApp();
  await logMood('Good');

  await pressControl('Undo');

  expect(listAllCheckIns(database)).toEqual([]);
});

test('Undo reopens the draft with its input', async () => {
  const { database } = await renderApp();
  await openDetailsStep();
  await enterText('Note', 'Long walk');
  await pressControl('Save');

  await pressControl('Undo');
  await pressControl('Great', 'radio');
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([{ mood: 5, note: 'Long walk' }]);
});

test('Undo works from another tab', async () => {
  await renderApp();
  await logMood('Good');
  await openTab('Settings');

  await pressControl('Undo');

  expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
});

test('Undo closes the low-mood sheet', async () => {
  await renderApp();
  await logMood('Awful');
  expect(screen.getByText('That sounds hard')).toBeOnTheScreen();

  await pressControl('Undo');

  expect(screen.queryByText('That sounds hard')).not.toBeOnTheScreen();
});

test('a failed Undo says that the check-in is still saved', async () => {
  const { database, services } = await renderApp();
  await logMood('Good');
  services.databaseStorage.state.isWriteFailing = true;

  await pressControl('Undo');

  expect(screen.getByText(/Your check-in is still saved/)).toBeOnTheScreen();
  expect(listAllCheckIns(database)).toHaveLength(1);
});

test('mood 3 shows no low-mood sheet', async () => {
  await renderApp();

  await logMood('Okay');

  expect(screen.queryByText('That sounds hard')).not.toBeOnTheScreen();
});

test('"Find someone to talk to" opens Resources', async () => {
  await renderApp();
  await logMood('Awful');

  await pressControl('Find someone to talk to');

  expect(screen.getByRole('tab', { name: 'Resources' })).toBeSelected();
});

test('the Back button closes the low-mood sheet', async () => {
  const { services } = await renderApp();
  await logMood('Low');
  expect(screen.getByText('That sounds hard')).toBeOnTheScreen();

  await act(async () => services.lifecycle.pressBackButton());

  expect(screen.queryByText('That sounds hard')).not.toBeOnTheScreen();
});

test('a failed write shows an error and keeps the input for a retry', async () => {
  const { database, services } = await renderApp();
  await openDetailsStep();
  await enterText('Note', 'Keep this');
  services.databaseStorage.state.isWriteFailing = true;

  await pressControl('Save');
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(listAllCheckIns(database)).toEqual([]);

  services.databaseStorage.state.isWriteFailing = false;
  await pressControl('Save');
  expect(listAllCheckIns(database)).toMatchObject([{ note: 'Keep this' }]);
});

test('the toast is dismissed after its timeout', async () => {
  await renderApp();
  await logMood('Good');
  expect(screen.getByText('Check-in saved')).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.queryByText('Check-in saved')).not.toBeOnTheScreen();
});

describe('closing the flow', () => {
  test('asks nothing when only a mood was chosen', async () => {
    await renderApp();
    await pressControl('Good');

    await pressControl('Close');

    expect(screen.getByText('No check-ins yet today.')).toBeOnTheScreen();
  });

  test('asks when a trigger is selected', async () => {
    await renderApp({ triggerNames: ['Work'] });
    await openTriggerStep();
    await pressControl('Work', 'checkbox');

    await pressControl('Close');

    expect(screen.getByText('Discard this check-in?')).toBeOnTheScreen();
  });

  test('"Keep editing" keeps the note', async () => {
    await renderApp();
    await openDetailsStep();
    await enterText('Note', 'Not finished');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Not finished')).toBeOnTheScreen();
  });

  test('"Discard" leaves nothing for the next check-in', async () => {
    const { database } = await renderApp();
    await openDetailsStep();
    await enterText('Note', 'Never mind');

    await pressControl('Close');
    await pressControl('Discard');
    await logMood('Okay');

    expect(listAllCheckIns(database)).toMatchObject([{ mood: 3, note: '' }]);
  });
});
