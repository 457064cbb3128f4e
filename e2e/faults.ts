import type { Page } from '@playwright/test';

import { changeServices } from './preview';

export function makeWritesFail(page: Page) {
  return changeServices(page, ({ databaseStorage }) => {
    databaseStorage.state.isWriteFailing = true;
  });
}

export function denyHealthAndLocation(page: Page) {
  return changeServices(page, ({ health, location }) => {
    health.state.permissionStatus = 'denied';
    location.state.permissionStatus = 'denied';
  });
}

export function denyNotifications(page: Page) {
  return changeServices(page, ({ lifecycle, notifier }) => {
    notifier.state.permissionStatus = 'denied';
    lifecycle.setState('active');
  });
}
