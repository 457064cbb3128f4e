import * as healthConnect from 'react-native-health-connect';

import { createFakeClock } from '../../test/fakes/fakeClock';
import { createHealth } from './health.android';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  aggregateRecord: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  openHealthConnectSettings: jest.fn(),
  requestPermission: jest.fn(),
}));

const READ_STEPS = { accessType: 'read', recordType: 'Steps' };
let health;

beforeEach(() => {
  jest.resetAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(3);
  healthConnect.initialize.mockResolvedValue(true);
  healthConnect.getGrantedPermissions.mockResolvedValue([READ_STEPS]);
  healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 8412, dataOrigins: ['android'] });
  health = createHealth(createFakeClock());
});

test('returns the steps between local midnight and now', async () => {
  jest.setSystemTime(new Date('2027-01-10T18:50:00-08:00'));
  expect(await health.getStepsSinceMidnight()).toBe(8412);
  expect(healthConnect.aggregateRecord).toHaveBeenCalledWith({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: '2027-01-10T08:00:00.000Z',
      endTime: '2027-01-11T02:50:00.000Z',
    },
  });
});

test('returns null without prompting if permission is denied', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([]);
  expect(await health.getStepsSinceMidnight()).toBeNull();
  expect(healthConnect.requestPermission).not.toHaveBeenCalled();
});

test('returns null, not 0, if no app has recorded steps', async () => {
  healthConnect.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 0, dataOrigins: [] });
  expect(await health.getStepsSinceMidnight()).toBeNull();
});

test('returns null if the query rejects', async () => {
  healthConnect.aggregateRecord.mockRejectedValue({ code: 'PERMISSION_ERROR' });
  expect(await health.getStepsSinceMidnight()).toBeNull();
});

test('returns null after a 3 s timeout', async () => {
  healthConnect.aggregateRecord.mockReturnValue(new Promise(() => {}));
  const stepsPromise = health.getStepsSinceMidnight();
  await jest.advanceTimersByTimeAsync(3000);
  expect(await stepsPromise).toBeNull();
});

test('requests read access to steps only, and reports "granted"', async () => {
  healthConnect.requestPermission.mockResolvedValue([READ_STEPS]);
  expect(await health.requestPermission()).toBe('granted');
  expect(healthConnect.requestPermission).toHaveBeenCalledWith([READ_STEPS]);
});

test('reports "denied" from a refusal until settings grant access', async () => {
  healthConnect.getGrantedPermissions.mockResolvedValue([]);
  healthConnect.requestPermission.mockResolvedValue([]);
  expect(await health.getPermissionStatus()).toBe('undetermined');
  expect(await health.requestPermission()).toBe('denied');
  expect(await health.getPermissionStatus()).toBe('denied');
  healthConnect.getGrantedPermissions.mockResolvedValue([READ_STEPS]);
  expect(await health.getPermissionStatus()).toBe('granted');
});

test('opens the Health Connect settings', async () => {
  await health.openSettings();
  expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
});

describe.each([
  ['is absent', 1],
  ['needs an update', 2],
])('if Health Connect %s', (_state, sdkStatus) => {
  beforeEach(() => {
    healthConnect.getSdkStatus.mockResolvedValue(sdkStatus);
  });

  test('reports "unavailable" without initializing the client', async () => {
    expect(await health.getPermissionStatus()).toBe('unavailable');
    expect(await health.requestPermission()).toBe('unavailable');
    expect(await health.getStepsSinceMidnight()).toBeNull();
    expect(healthConnect.initialize).not.toHaveBeenCalled();
  });

  test('openSettings rejects without starting an activity', async () => {
    await expect(health.openSettings()).rejects.toThrow('unavailable');
    expect(healthConnect.openHealthConnectSettings).not.toHaveBeenCalled();
  });
});
