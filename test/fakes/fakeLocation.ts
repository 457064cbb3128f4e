import type { CheckInLocation } from '../../src/domain/checkIn';
import type { Location } from '../../src/services/location';
import type { PermissionStatus } from '../../src/services/permission';
import { createFakePermission, type FakePermissionState } from './fakePermission';
import { waitForDelay } from './waitForDelay';

export interface FakeLocation extends Location {
  state: FakePermissionState<PermissionStatus> & {
    location: CheckInLocation | null;
    delayMs: number;
  };
}

export function createFakeLocation(): FakeLocation {
  const state: FakeLocation['state'] = {
    permissionStatus: 'undetermined',
    promptAnswer: 'granted',
    location: { latitude: 45.51, longitude: -122.67, placeName: 'Riverside, Portland' },
    delayMs: 0,
  };
  return {
    state,
    ...createFakePermission(state),
    async getCurrentLocation() {
      const { permissionStatus, location, delayMs } = state;
      if (permissionStatus !== 'granted') return null;
      await waitForDelay(delayMs);
      return location;
    },
  };
}
