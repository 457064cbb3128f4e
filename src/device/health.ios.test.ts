import * as healthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { createFakeClock } from '../../test/fakes/fakeClock';
import { createHealth } from './health.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const { shouldRequest, unnecessary } = healthKit.AuthorizationRequestStatus;
const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const health = createHealth(createFakeClock());

beforeEach(() => {
  jest.resetAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(unnecessary);
  healthKit.queryStatisticsForQuantity.mockResolvedValue({ sumQuantity: { quantity: 8411.6 } });
});

test('returns the step count as an integer', async () => {
  expect(await health.getStepsSinceMidnight()).toBe(8412);
});

test('sums from local midnight on a day when the offset changes', async () => {
  jest.setSystemTime(new Date('2027-03-14T18:50:00-07:00'));
  await health.getStepsSinceMidnight();
  expect(healthKit.queryStatisticsForQuantity).toHaveBeenCalledWith(STEP_COUNT, ['cumulativeSum'], {
    unit: 'count',
    filter: { date: { startDate: new Date('2027-03-14T00:00:00-08:00'), endDate: new Date() } },
  });
});

test('neither queries nor prompts before authorization was requested', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);
  expect(await health.getStepsSinceMidnight()).toBeNull();
  expect(healthKit.queryStatisticsForQuantity).not.toHaveBeenCalled();
  expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
});

test('returns null for an empty result, which is also how a denial appears', async () => {
  healthKit.queryStatisticsForQuantity.mockResolvedValue({ sources: [] });
  expect(await health.getStepsSinceMidnight()).toBeNull();
});

test('returns null if the query rejects', async () => {
  healthKit.queryStatisticsForQuantity.mockRejectedValue(new Error('Protected data'));
  expect(await health.getStepsSinceMidnight()).toBeNull();
});

test('returns null after a 3 s timeout', async () => {
  healthKit.queryStatisticsForQuantity.mockReturnValue(new Promise(() => {}));
  const onSettled = jest.fn();
  health.getStepsSinceMidnight().then(onSettled);
  await jest.advanceTimersByTimeAsync(2999);
  expect(onSettled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onSettled).toHaveBeenCalledWith(null);
});

test('reports "undetermined" before the request', async () => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);
  expect(await health.getPermissionStatus()).toBe('undetermined');
});

test('requests read access to steps only, and reports "requested"', async () => {
  expect(await health.requestPermission()).toBe('requested');
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: [STEP_COUNT] });
});

test('reports "unavailable" without prompting if there is no health store', async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);
  expect(await health.requestPermission()).toBe('unavailable');
  expect(healthKit.requestAuthorization).not.toHaveBeenCalled();
});

test('opens the Health app for settings', async () => {
  await health.openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
});
