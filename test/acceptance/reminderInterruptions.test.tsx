import { act, screen } from '@testing-library/react-native';

import { enterText, logMood, openTab, pressControl } from '../actions';
import { listAllCheckIns } from '../database';
import { enterPasscode, renderLockedApp } from '../lockActions';
import { advanceTime, renderApp } from '../renderApp';

const DAY_MS = 24 * 60 * 60_000;

async function tapReminder({ notifier }, kind) {
  await act(async () => notifier.fireTap(kind));
  await advanceTime();
}

async function openEdit() {
  await pressControl(/^Low at/);
  await pressControl('Edit');
}

async function saveGreatMood() {
  await pressControl('Great', 'radio');
  await pressControl('Save');
}

test('a check-in tap starts a new check-in in place of an untouched edit', async () => {
  const { services, database, leaveAndReturn } = await renderApp({ checkIns: [{ mood: 2 }] });
  await openEdit();
  await leaveAndReturn(DAY_MS);

  await tapReminder(services, 'checkin');
  await saveGreatMood();

  expect(listAllCheckIns(database)).toMatchObject([{ mood: 2 }, { mood: 5 }]);
});

test('a check-in tap while locked also replaces an untouched edit', async () => {
  const { services, database, leaveAndReturn } = await renderLockedApp({ checkIns: [{ mood: 2 }] });
  await enterPasscode();
  await openEdit();
  await leaveAndReturn(DAY_MS);

  await tapReminder(services, 'checkin');
  await enterPasscode();
  await saveGreatMood();

  expect(listAllCheckIns(database)).toMatchObject([{ mood: 2 }, { mood: 5 }]);
});

test('a task tap over an editor and an empty draft closes the draft and asks', async () => {
  const { services } = await renderApp();
  await openTab('Self-Care');
  await pressControl('Add task');
  await enterText('Title', 'Half a thought');
  await tapReminder(services, 'checkin');

  await tapReminder(services, 'task');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a task tap ends the low-mood offer', async () => {
  const { services } = await renderApp();
  await logMood('Low');

  await tapReminder(services, 'task');
  await openTab('Home');

  expect(screen.queryByText('That sounds hard')).not.toBeOnTheScreen();
});
