import { screen } from '@testing-library/react-native';

import { hideResource } from '../../src/db/resources';
import { getSettings, updateSettings } from '../../src/db/settings';
import { pressControl } from '../actions';
import { renderLockedApp } from '../lockActions';
import { renderApp } from '../renderApp';
import { seedResource } from '../resources';

async function openHelpAfterFailedLaunch(regionCode: string | null) {
  const app = await renderApp({
    prepare({ databaseStorage, locale }) {
      databaseStorage.state.openFailure = 'unreadable';
      locale.state.regionCode = regionCode;
    },
  });
  await pressControl('Get help now');
  return app;
}

test('a crisis line can be called after a failed launch', async () => {
  const { services } = await openHelpAfterFailedLaunch('AU');

  await pressControl(/^Lifeline, Call/);

  expect(services.links.openedLinks).toEqual([{ kind: 'phone', phoneNumber: '131114' }]);
});

test('an unknown region gets the banner and the international directory', async () => {
  await openHelpAfterFailedLaunch(null);

  expect(screen.getByText(/^If you are in danger/)).toBeOnTheScreen();
  expect(screen.getByText('Find A Helpline')).toBeOnTheScreen();
});

test('a wrong region can be changed in the sheet', async () => {
  await openHelpAfterFailedLaunch('US');

  await pressControl('Region, United States');
  await pressControl('New Zealand', 'radio');

  expect(screen.getByText('Call 1737 · 24/7')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 111 (New Zealand)' })).toBeOnTheScreen();
});

test('a call that fails shows the number, and closing that returns to the lines', async () => {
  const { services } = await openHelpAfterFailedLaunch('GB');
  services.links.state.isFailing = true;

  await pressControl(/^Samaritans/);
  expect(screen.getByText('116 123')).toBeOnTheScreen();
  await pressControl('Close');

  expect(screen.getByText('Samaritans')).toBeOnTheScreen();
});

describe('on the lock screen', () => {
  async function openHelpWhileLocked() {
    const app = await renderLockedApp({
      prepare(_, database) {
        updateSettings(database, { regionCode: 'GB' });
        seedResource(database);
        hideResource(database, 'gb-shout-text');
      },
    });
    await pressControl('Get help now');
    return app;
  }

  test('shows the chosen region’s hidden lines and none of the user’s own', async () => {
    await openHelpWhileLocked();

    expect(screen.getByText('Shout')).toBeOnTheScreen();
    expect(screen.queryByText('My therapist', { includeHiddenElements: true })).toBeNull();
  });

  test('a region chosen in the sheet is not stored', async () => {
    const { database } = await openHelpWhileLocked();

    await pressControl('Region, United Kingdom');
    await pressControl('Spain', 'radio');

    expect(getSettings(database).regionCode).toBe('GB');
  });
});
