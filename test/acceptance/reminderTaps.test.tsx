import { act, screen } from '@testing-library/react-native';

import type { ReminderKind } from '../../src/domain/reminder';
import { enterText, openDetailsStep, openTab, pickDateTime, pressControl } from '../actions';
import type { FakeServices } from '../fakes/createFakeServices';
import { enterPasscode, queryLockScreen, renderLockedApp } from '../lockActions';
import { renderWithPermission } from '../reminders';
import { advanceTime, renderApp } from '../renderApp';

const MINUTE_MS = 60_000;

const DESTINATIONS = [
  { kind: 'checkin', queryDestination: queryCheckInFlow },
  { kind: 'task', queryDestination: queryChecklist },
] as const;

function queryCheckInFlow() {
  return screen.queryByRole('radio', { name: 'Good' });
}

function queryChecklist() {
  return screen.queryByRole('heading', { name: 'Self-Care' });
}

/** The tap renders before the foreground event, as it can on a phone. */
async function tapFromBackground(services: FakeServices, kind: ReminderKind, durationMs = 0) {
  await act(async () => services.lifecycle.setState('background'));
  jest.setSystemTime(Date.now() + durationMs);
  await act(async () => services.notifier.fireTap(kind));
  await act(async () => services.lifecycle.setState('active'));
  await advanceTime();
}

test('acceptance check 8: a reminder 2 minutes ahead arrives, and its tap opens the flow', async () => {
  const { services } = await renderWithPermission();
  await openTab('Settings');
  await pressControl('Add reminder');
  await pickDateTime('Time', '18:52');
  await pressControl('Save');

  await act(async () => services.lifecycle.setState('background'));
  expect(services.notifier.listDeliveredNotifications()).toEqual([]);
  await advanceTime(2 * MINUTE_MS);
  const notifications = services.notifier.listDeliveredNotifications();
  expect(notifications).toMatchObject([{ body: 'Time for a quick check-in.' }]);
  await tapFromBackground(services, notifications[0]!.kind);

  expect(queryCheckInFlow()).toBeOnTheScreen();
});

describe.each(DESTINATIONS)('a tap on a $kind reminder', ({ kind, queryDestination }) => {
  const fireLaunchTap = ({ notifier }: FakeServices) => notifier.fireTap(kind);

  test('opens its screen from the background', async () => {
    const { services } = await renderApp();

    await tapFromBackground(services, kind);

    expect(queryDestination()).toBeOnTheScreen();
  });

  test('opens its screen from a cold start, and not at the next launch', async () => {
    const { restartApp } = await renderApp({ prepare: fireLaunchTap });
    expect(queryDestination()).toBeOnTheScreen();

    await restartApp();

    expect(queryDestination()).toBeNull();
  });

  test('waits for the passcode on a cold start, and is not repeated after a later unlock', async () => {
    const { leaveAndReturn } = await renderLockedApp({ prepare: fireLaunchTap });
    expect(queryDestination()).toBeNull();
    await enterPasscode();
    expect(queryDestination()).toBeOnTheScreen();
    if (kind === 'checkin') await pressControl('Close');

    await leaveAndReturn(MINUTE_MS);
    await enterPasscode();

    expect(queryDestination()).toBeNull();
  });

  test('survives the foreground event that engages the lock', async () => {
    const { services } = await renderLockedApp();
    await enterPasscode();

    await tapFromBackground(services, kind, MINUTE_MS);
    expect(queryLockScreen()).toBeOnTheScreen();
    await enterPasscode();

    expect(queryDestination()).toBeOnTheScreen();
  });
});

test('after unlocking, the flow is on top of Home', async () => {
  const { services } = await renderLockedApp();
  await enterPasscode();
  await openTab('Settings');
  await tapFromBackground(services, 'checkin', MINUTE_MS);
  await enterPasscode();

  await pressControl('Close');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a second tap opens the flow again', async () => {
  const { services } = await renderApp();
  await tapFromBackground(services, 'checkin');
  await pressControl('Close');

  await tapFromBackground(services, 'checkin');

  expect(queryCheckInFlow()).toBeOnTheScreen();
});

test('a tap during onboarding is dropped', async () => {
  const { services } = await renderApp({ isFirstLaunch: true });
  await tapFromBackground(services, 'checkin');

  await pressControl('Skip setup');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('an open sheet does not cover the tapped check-in', async () => {
  const { services } = await renderApp();
  await openTab('Resources');
  await pressControl(/^Region, /);

  await tapFromBackground(services, 'checkin');

  expect(screen.getByRole('radio', { name: 'Good' })).toBeOnTheScreen();
});

describe('with unsaved input', () => {
  async function typeNote() {
    await openDetailsStep();
    await enterText('Note', 'Half a thought');
  }

  async function typeTaskTitle() {
    await openTab('Self-Care');
    await pressControl('Add task');
    await enterText('Title', 'Half a thought');
  }

  test('a check-in tap keeps the open draft', async () => {
    const { services } = await renderApp();
    await typeNote();

    await tapFromBackground(services, 'checkin');

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('a check-in tap keeps an editor below the flow', async () => {
    const { services } = await renderApp();
    await typeTaskTitle();

    await tapFromBackground(services, 'checkin');
    await pressControl('Close');

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('saving the tapped check-in can return to the editor below it', async () => {
    const { services } = await renderApp();
    await typeTaskTitle();
    await tapFromBackground(services, 'checkin');

    await pressControl('Good', 'radio');
    await pressControl('Save');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test.each([
    ['a draft', typeNote],
    ['an editor', typeTaskTitle],
  ])('a task tap asks before it closes %s', async (_, typeInput) => {
    const { services } = await renderApp();
    await typeInput();

    await tapFromBackground(services, 'task');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('a task tap asks about a draft that the lock interrupted, then opens Self-Care', async () => {
    const { services } = await renderLockedApp();
    await enterPasscode();
    await typeNote();
    await tapFromBackground(services, 'task', MINUTE_MS);
    await enterPasscode();

    await pressControl('Discard');

    expect(queryChecklist()).toBeOnTheScreen();
  });
});
