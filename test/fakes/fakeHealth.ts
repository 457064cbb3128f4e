import type { Health, HealthStatus } from '../../src/services/health';
import { createFakePermission, type FakePermissionState } from './fakePermission';
import { waitForDelay } from './waitForDelay';

export interface FakeHealth extends Health {
  state: FakePermissionState<HealthStatus> & { steps: number | null; delayMs: number };
}

export function createFakeHealth(): FakeHealth {
  const state: FakeHealth['state'] = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    steps: 8412,
    delayMs: 0,
  };
  return {
    state,
    ...createFakePermission(state),
    async getStepsSinceMidnight() {
      const { permissionStatus, steps, delayMs } = state;
      await waitForDelay(delayMs);
      return permissionStatus === 'granted' || permissionStatus === 'requested' ? steps : null;
    },
    async openSettings() {},
  };
}
