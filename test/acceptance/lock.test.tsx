import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '../../src/db/settings';
import { enterText, logMood, openDetailsStep, openTab, pressControl } from '../actions';
import { enterPasscode, expectHome, queryLockScreen, renderLockedApp } from '../lockActions';
import { advanceTime, renderApp } from '../renderApp';

const NOTE = 'A private thought';
const ONE_DAY_MS = 86_400_000;
const INCLUDING_HIDDEN = { includeHiddenElements: true };

describe('keypad', () => {
  test('removes the last digit', async () => {
    await renderLockedApp();
    await pressControl('9');

    await pressControl('Delete digit');
    await enterPasscode();

    expectHome();
  });

  test('offers the crisis lines of the chosen region without unlocking', async () => {
    await renderLockedApp({
      prepare: (_, database) => updateSettings(database, { regionCode: 'GB' }),
    });

    await pressControl('Get help now');

    expect(screen.getByRole('button', { name: /^Samaritans/ })).toBeOnTheScreen();
  });

  test('discards a partial entry when the app returns from the background', async () => {
    const { leaveAndReturn } = await renderLockedApp();
    await pressControl('9');

    await leaveAndReturn(2000);

    expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  });
});

describe('locking', () => {
  test('reads no check-in at launch until the passcode is entered', async () => {
    const queries: string[] = [];
    await renderLockedApp({
      checkIns: [{ note: NOTE }],
      prepare({ databaseStorage }, database) {
        jest.spyOn(databaseStorage, 'openDatabase').mockResolvedValue({
          ...database,
          getAllSync(sql, parameters) {
            queries.push(sql);
            return database.getAllSync(sql, parameters);
          },
        });
      },
    });
    expect(queries.join()).not.toContain('FROM checkIns');

    await enterPasscode();

    expect(queries.join()).toContain('FROM checkIns');
  });

  test.each([
    [59_999, false],
    [60_000, true],
    [-1000, true],
  ])('after %i ms in the background, locked is %s', async (durationMs, isLocked) => {
    const { leaveAndReturn } = await renderLockedApp();
    await enterPasscode();

    await leaveAndReturn(durationMs);

    expect(queryLockScreen() !== null).toBe(isLocked);
  });

  test('does not count the time that a system prompt keeps the app inactive', async () => {
    const { services } = await renderLockedApp();
    await enterPasscode();

    await act(async () => services.lifecycle.setState('inactive'));
    await advanceTime(61_000);
    await act(async () => services.lifecycle.setState('active'));

    expectHome();
  });

  test('never locks while the passcode is off, even if an old hash survived a reinstall', async () => {
    const { leaveAndReturn } = await renderApp({
      prepare: ({ passcodeStore }) => passcodeStore.writeHash('v1:salt:digest'),
    });

    await leaveAndReturn(ONE_DAY_MS);

    expectHome();
  });

  test('opens Home after unlocking from another tab', async () => {
    const { leaveAndReturn } = await renderLockedApp();
    await enterPasscode();
    await openTab('Settings');

    await leaveAndReturn(60_000);
    await enterPasscode();

    expectHome();
  });

  test('unmounts the check-in flow and restores its draft after unlocking', async () => {
    const { leaveAndReturn } = await renderLockedApp();
    await enterPasscode();
    await openDetailsStep();
    await enterText('Note', NOTE);

    await leaveAndReturn(60_000);
    expect(screen.queryByDisplayValue(NOTE, INCLUDING_HIDDEN)).toBeNull();

    await enterPasscode();
    expect(screen.getByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  test('closes an open sheet and its picker', async () => {
    const { leaveAndReturn } = await renderLockedApp();
    await enterPasscode();
    await pressControl('Okay');
    await pressControl(/^Change time/);
    await pressControl(/^Date, /);

    await leaveAndReturn(60_000);

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Date, |Picker value/, INCLUDING_HIDDEN)).toBeNull();
  });

  test('dismisses the toast, so that its Undo cannot be reached', async () => {
    const { leaveAndReturn } = await renderLockedApp();
    await enterPasscode();
    await logMood('Good');
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();

    await leaveAndReturn(60_000);

    expect(screen.queryByText('Undo', INCLUDING_HIDDEN)).toBeNull();
  });
});

describe('app switcher', () => {
  test.each(['inactive', 'background'] as const)('covers the journal while %s', async (state) => {
    const { services } = await renderLockedApp();
    await enterPasscode();

    await act(async () => services.lifecycle.setState(state));

    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  test('enables the system’s protection before unlocking', async () => {
    const { services } = await renderLockedApp();

    expect(services.screenPrivacy.state.isProtectionEnabled).toBe(true);
  });

  test('reports that the system’s protection failed, and still unlocks', async () => {
    await renderLockedApp({
      prepare({ screenPrivacy }) {
        jest.spyOn(screenPrivacy, 'setProtectionEnabled').mockRejectedValue(new Error('No window'));
      },
    });
    expect(screen.getByText(/may show Clearing in the app switcher/)).toBeOnTheScreen();

    await enterPasscode();

    expectHome();
  });
});
