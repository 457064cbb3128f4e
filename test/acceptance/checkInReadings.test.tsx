import { screen } from '@testing-library/react-native';

import { updateSettings } from '../../src/db/settings';
import { logMood, openDetailsStep, pickDateTime, pressControl } from '../actions';
import { listAllCheckIns } from '../database';
import { advanceTime, renderApp } from '../renderApp';

const READINGS = { steps: 8412, latitude: 45.51, placeName: 'Riverside, Portland' };
const NO_READINGS = { steps: null, latitude: null, longitude: null, placeName: null };

function renderWithPermissions({ delayMs = 0, now }: { delayMs?: number; now?: string } = {}) {
  return renderApp({
    now,
    prepare({ health, location }) {
      Object.assign(health.state, { permissionStatus: 'granted', delayMs });
      Object.assign(location.state, { permissionStatus: 'granted', delayMs });
    },
  });
}

async function moveToYesterday() {
  await pressControl(/^Change time/);
  await pickDateTime('Date', '2027-01-09');
  await pressControl('Done');
}

test('a two-tap check-in gets steps and location', async () => {
  const { database } = await renderWithPermissions();

  await logMood('Good');

  expect(listAllCheckIns(database)).toMatchObject([READINGS]);
});

test('the details step shows the steps and the place name', async () => {
  await renderWithPermissions();

  await openDetailsStep();

  expect(screen.getByText('8,412')).toBeOnTheScreen();
  expect(screen.getByText('Riverside, Portland')).toBeOnTheScreen();
});

test('steps and location are each requested once', async () => {
  const { services } = await renderWithPermissions();
  const stepsSpy = jest.spyOn(services.health, 'getStepsSinceMidnight');
  const locationSpy = jest.spyOn(services.location, 'getCurrentLocation');

  await openDetailsStep();
  await pressControl('Back');
  await pressControl('Next');
  await pressControl('Save');

  expect([stepsSpy.mock.calls.length, locationSpy.mock.calls.length]).toEqual([1, 1]);
});

test('readings that arrive after Save are attached', async () => {
  const { database } = await renderWithPermissions({ delayMs: 2500 });
  await logMood('Good');
  expect(listAllCheckIns(database)).toMatchObject([NO_READINGS]);

  await advanceTime(2500);

  expect(listAllCheckIns(database)).toMatchObject([READINGS]);
});

test('late steps go to the check-in that requested them', async () => {
  const { database, services } = await renderWithPermissions({ delayMs: 2500 });
  await logMood('Good');
  Object.assign(services.health.state, { steps: null, delayMs: 0 });
  await pressControl('Okay');

  await advanceTime(2500);
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([
    { mood: 4, steps: 8412 },
    { mood: 3, steps: null },
  ]);
});

test('late readings do not reinsert an undone check-in', async () => {
  const { database } = await renderWithPermissions({ delayMs: 2500 });
  await logMood('Good');
  await pressControl('Undo');

  await advanceTime(2500);

  expect(listAllCheckIns(database)).toEqual([]);
});

test('a late fix is dropped when location was switched off before Save', async () => {
  const { database } = await renderWithPermissions({ delayMs: 2500 });
  await openDetailsStep();
  await pressControl('Location', 'switch');
  await pressControl('Save');

  await advanceTime(2500);

  expect(listAllCheckIns(database)).toMatchObject([{ steps: 8412, latitude: null }]);
});

test('a late fix is dropped when location was switched off after Save', async () => {
  const { database } = await renderWithPermissions({ delayMs: 2500 });
  await logMood('Good');
  updateSettings(database, { isLocationEnabled: false });

  await advanceTime(2500);

  expect(listAllCheckIns(database)).toMatchObject([{ latitude: null }]);
});

test('no fix is requested while the remembered toggle is off', async () => {
  const { services, restartApp } = await renderWithPermissions();
  await openDetailsStep();
  await pressControl('Location', 'switch');
  await restartApp();
  const locationSpy = jest.spyOn(services.location, 'getCurrentLocation');

  await logMood('Good');

  expect(locationSpy).not.toHaveBeenCalled();
});

test('switching location on asks for the permission that onboarding skipped', async () => {
  await renderApp();
  await openDetailsStep();

  await pressControl('Location', 'switch');

  expect(screen.getByText('Riverside, Portland')).toBeOnTheScreen();
});

test('with location denied, the row opens system settings', async () => {
  const { services } = await renderApp({
    prepare: ({ location }) => void (location.state.permissionStatus = 'denied'),
  });
  await openDetailsStep();

  await pressControl(/^Location, Allow it/);

  expect(services.links.openedLinks).toEqual([{ kind: 'settings' }]);
});

test('without a fix, the details step says so', async () => {
  const { services } = await renderWithPermissions();
  services.location.state.location = null;

  await openDetailsStep();

  expect(screen.getByText('Not available right now')).toBeOnTheScreen();
});

test('offline, the coordinates are saved without a place name', async () => {
  const { database, services } = await renderWithPermissions();
  services.location.state.location = { latitude: 45.51, longitude: -122.67, placeName: null };

  await logMood('Good');

  expect(listAllCheckIns(database)).toMatchObject([{ longitude: -122.67, placeName: null }]);
});

test.each([0, 2500])(
  'a check-in moved to an earlier day gets no readings that took %d ms',
  async (delayMs) => {
    const { database } = await renderWithPermissions({ delayMs });
    await pressControl('Good');
    await moveToYesterday();

    await pressControl('Save');
    await advanceTime(delayMs);

    expect(listAllCheckIns(database)).toMatchObject([NO_READINGS]);
  },
);

test('a draft that was left open for hours gets current readings', async () => {
  const { database, services, leaveAndReturn } = await renderWithPermissions();
  await pressControl('Good');
  services.health.state.steps = 300;
  services.location.state.location = { latitude: 47.6, longitude: -122.3, placeName: 'Seattle' };

  await leaveAndReturn(14 * 60 * 60_000);
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([{ steps: 300, placeName: 'Seattle' }]);
});

test('a draft saved just after midnight does not get the steps of the day before', async () => {
  const { database, leaveAndReturn } = await renderWithPermissions({
    now: '2027-01-10T23:58:00-08:00',
  });
  await pressControl('Good');

  await leaveAndReturn(5 * 60_000);
  await pressControl('Save');

  expect(listAllCheckIns(database)).toMatchObject([{ localDate: '2027-01-11', steps: null }]);
});
