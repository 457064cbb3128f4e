import { screen } from '@testing-library/react-native';

import { pressControl } from '../actions';
import type { FakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../renderApp';

function listPermissionStatuses({ health, location }: FakeServices) {
  return [health.state.permissionStatus, location.state.permissionStatus];
}

test('"Skip setup" goes straight to an empty Home', async () => {
  await renderApp({ isFirstLaunch: true });

  await pressControl('Skip setup');

  expect(screen.getByText('No check-ins yet today.')).toBeOnTheScreen();
});

test('onboarding appears on the first launch only', async () => {
  const { restartApp } = await renderApp({ isFirstLaunch: true });
  await pressControl('Skip setup');

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('accepting each step requests its permission', async () => {
  const { services } = await renderApp({ isFirstLaunch: true });

  await pressControl('Continue');
  await pressControl('Add my steps');
  await pressControl('Add my location');

  expect(listPermissionStatuses(services)).toEqual(['granted', 'granted']);
});

test('skipping each step reaches Home and requests nothing', async () => {
  const { services } = await renderApp({ isFirstLaunch: true });

  await pressControl('Continue');
  await pressControl('Skip');
  await pressControl('Skip');
  await pressControl('Skip');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(listPermissionStatuses(services)).toEqual(['undetermined', 'undetermined']);
});

test('a denied request continues to the next step', async () => {
  const { services } = await renderApp({ isFirstLaunch: true });
  services.health.state.promptAnswer = 'denied';
  await pressControl('Continue');

  await pressControl('Add my steps');

  expect(screen.getByRole('button', { name: 'Add my location' })).toBeOnTheScreen();
});

test('a failed request says so and stays on its step', async () => {
  const { services } = await renderApp({ isFirstLaunch: true });
  jest.spyOn(services.health, 'requestPermission').mockRejectedValue(new Error('Service failed'));
  await pressControl('Continue');

  await pressControl('Add my steps');

  expect(screen.getByText(/couldn’t ask for permission/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add my steps' })).toBeEnabled();
});

test('a phone without a health store says so', async () => {
  const { services } = await renderApp({ isFirstLaunch: true });
  services.health.state.permissionStatus = 'unavailable';

  await pressControl('Continue');

  expect(screen.getByRole('button', { name: 'Not available on this phone' })).toBeDisabled();
});

test('a failed write keeps the user on the privacy note with a message', async () => {
  const { services } = await renderApp({ isFirstLaunch: true });
  services.databaseStorage.state.isWriteFailing = true;

  await pressControl('Skip setup');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Skip setup' })).toBeOnTheScreen();
});
