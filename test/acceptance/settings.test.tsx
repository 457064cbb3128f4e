import { screen } from '@testing-library/react-native';

import { getSettings } from '../../src/db/settings';
import { logMood, openTab, pressControl } from '../actions';
import { renderApp, type RenderOptions } from '../renderApp';

async function openSettings(options?: RenderOptions) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

function getRow(name: string) {
  return screen.getByRole('button', { name });
}

test('counts only the active triggers', async () => {
  await openSettings({
    triggerNames: ['Work', 'Sleep', 'Exams'],
    prepare: (_, database) =>
      database.execSync("UPDATE triggers SET isArchived = 1 WHERE name = 'Exams'"),
  });

  expect(getRow('Manage triggers, 2')).toBeOnTheScreen();
});

test('About shows the version, the privacy policy and that the app is not medical care', async () => {
  await openSettings();

  await pressControl(/^About/);

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Privacy policy' })).toBeOnTheScreen();
  expect(screen.getByText(/not medical care/)).toBeOnTheScreen();
});

describe('health', () => {
  test('asks for a skipped permission, which iOS reports only as requested', async () => {
    await openSettings({ prepare: ({ health }) => void (health.state.promptAnswer = 'requested') });
    await pressControl('Health, Not set up');

    await pressControl('Add my steps');
    expect(screen.getByText(/doesn’t tell apps what you chose/)).toBeOnTheScreen();

    await pressControl('Back');
    expect(getRow('Health, Requested')).toBeOnTheScreen();
  });

  test('links to the system’s settings after a denial and shows the change on return', async () => {
    const { services, leaveAndReturn } = await openSettings({
      prepare: ({ health }) => void (health.state.permissionStatus = 'denied'),
    });
    jest.spyOn(services.health, 'openSettings').mockImplementation(async () => {
      services.health.state.permissionStatus = 'granted';
    });
    await pressControl('Health, Not allowed');

    await pressControl('Open health settings');
    await leaveAndReturn();

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  test('offers no action on a phone without a health store', async () => {
    await openSettings({
      prepare: ({ health }) => void (health.state.permissionStatus = 'unavailable'),
    });

    await pressControl('Health, Not available');

    expect(screen.queryByRole('button', { name: /steps|health/ })).toBeNull();
  });

  test('says so when the health service fails', async () => {
    await openSettings({
      prepare({ health }) {
        jest.spyOn(health, 'getPermissionStatus').mockRejectedValue(new Error('No service'));
        jest.spyOn(health, 'openSettings').mockRejectedValue(new Error('No service'));
      },
    });
    await pressControl('Health, Unknown');

    await pressControl('Open health settings');

    expect(screen.getByText(/Couldn’t open your health app/)).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('asks for a skipped permission', async () => {
    await openSettings();
    await pressControl('Location, Not set up');

    await pressControl('Add my location');
    await pressControl('Back');

    expect(getRow('Location, On')).toBeOnTheScreen();
  });

  test('links to the system’s settings after a denial', async () => {
    const { services } = await openSettings({
      prepare: ({ location }) => void (location.state.promptAnswer = 'denied'),
    });
    await pressControl(/^Location/);
    await pressControl('Add my location');

    await pressControl('Open phone settings');

    expect(services.links.openedLinks).toEqual([{ kind: 'settings' }]);
  });

  test('requests no fix while the toggle is off', async () => {
    const { services } = await openSettings({
      prepare: ({ location }) => void (location.state.permissionStatus = 'granted'),
    });
    const getCurrentLocation = jest.spyOn(services.location, 'getCurrentLocation');
    await pressControl('Location, On');
    await pressControl('Add to check-ins', 'switch');
    await pressControl('Back');
    expect(getRow('Location, Off')).toBeOnTheScreen();

    await openTab('Home');
    await logMood('Good');

    expect(getCurrentLocation).not.toHaveBeenCalled();
  });
});

test('a failed write leaves a switch unchanged and says so', async () => {
  const { services, database } = await openSettings();
  services.databaseStorage.state.isWriteFailing = true;

  await pressControl('Anonymous usage counts', 'switch');

  expect(screen.getByText(/Couldn’t save that/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Anonymous usage counts' })).toBeChecked();
  expect(getSettings(database).isAnalyticsEnabled).toBe(true);
});
