import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { Clock } from '../services/clock';
import { STEPS_TIMEOUT_MS, type Health } from '../services/health';
import { getStepsInterval } from './stepsInterval';
import { resolveWithTimeout } from './timeout';

/** Resolves to false if Health Connect is absent or needs an update. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

function includesReadSteps(permissions: { accessType: string; recordType: string }[]): boolean {
  return permissions.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === 'Steps',
  );
}

async function readSteps(clock: Clock): Promise<number | null> {
  if (!(await initializeClient()) || !includesReadSteps(await getGrantedPermissions())) return null;
  const result = await aggregateRecord({
    recordType: 'Steps',
    timeRangeFilter: { operator: 'between', ...getStepsInterval(clock) },
  });
  // COUNT_TOTAL is also 0 when no app has recorded steps.
  return result.dataOrigins.length > 0 ? result.COUNT_TOTAL : null;
}

export function createHealth(clock: Clock): Health {
  // Health Connect stops prompting after two refusals and does not report that state. After any
  // refusal the status is therefore "denied", which offers the link to its settings.
  let wasRequestDenied = false;
  return {
    async getPermissionStatus() {
      if (!(await initializeClient())) return 'unavailable';
      if (includesReadSteps(await getGrantedPermissions())) return 'granted';
      return wasRequestDenied ? 'denied' : 'undetermined';
    },
    async requestPermission() {
      if (!(await initializeClient())) return 'unavailable';
      const permissions = await requestPermission([{ accessType: 'read', recordType: 'Steps' }]);
      wasRequestDenied = !includesReadSteps(permissions);
      return wasRequestDenied ? 'denied' : 'granted';
    },
    getStepsSinceMidnight: () => resolveWithTimeout(readSteps(clock), STEPS_TIMEOUT_MS),
    async openSettings() {
      // Without Health Connect, the library's startActivity call throws an uncaught exception.
      if (!(await initializeClient())) throw new Error('Health Connect is unavailable');
      openHealthConnectSettings();
    },
  };
}
