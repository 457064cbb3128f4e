import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import type { Clock } from '../services/clock';
import { STEPS_TIMEOUT_MS, type Health, type HealthStatus } from '../services/health';
import { getStepsInterval } from './stepsInterval';
import { resolveWithTimeout } from './timeout';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const HEALTH_APP_URL = 'x-apple-health://';

async function getPermissionStatus(): Promise<HealthStatus> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const status = await getRequestStatusForAuthorization({ toRead: [STEP_COUNT] });
  return status === AuthorizationRequestStatus.unnecessary ? 'requested' : 'undetermined';
}

async function readSteps(clock: Clock): Promise<number | null> {
  // The library crashes on a query that precedes the authorization request.
  if ((await getPermissionStatus()) !== 'requested') return null;
  const { startTime, endTime } = getStepsInterval(clock);
  const { sumQuantity } = await queryStatisticsForQuantity(STEP_COUNT, ['cumulativeSum'], {
    unit: 'count',
    filter: { date: { startDate: new Date(startTime), endDate: new Date(endTime) } },
  });
  // The sum is fractional when HealthKit merges overlapping samples from a phone and a watch.
  return sumQuantity ? Math.round(sumQuantity.quantity) : null;
}

export function createHealth(clock: Clock): Health {
  return {
    getPermissionStatus,
    async requestPermission() {
      if (isHealthDataAvailable()) await requestAuthorization({ toRead: [STEP_COUNT] });
      return getPermissionStatus();
    },
    getStepsSinceMidnight: () => resolveWithTimeout(readSteps(clock), STEPS_TIMEOUT_MS),
    openSettings: () => Linking.openURL(HEALTH_APP_URL),
  };
}
