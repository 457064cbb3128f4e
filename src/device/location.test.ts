import * as expoLocation from 'expo-location';

import { createFakeClock } from '../../test/fakes/fakeClock';
import { waitForDelay } from '../../test/fakes/waitForDelay';
import { createLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const POSITION = { coords: { latitude: 45.512794, longitude: -122.674563, altitude: 15 } };
const ROUNDED = { latitude: 45.51, longitude: -122.67 };
const ADDRESS = { name: '12 Elm St', street: 'Elm St', district: 'Riverside', city: 'Portland' };
const location = createLocation(createFakeClock());

beforeEach(() => {
  jest.resetAllMocks();
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(null);
  expoLocation.getCurrentPositionAsync.mockResolvedValue(POSITION);
  expoLocation.reverseGeocodeAsync.mockResolvedValue([ADDRESS]);
});

test('returns rounded coordinates and the area name', async () => {
  expect(await location.getCurrentLocation()).toEqual({
    ...ROUNDED,
    placeName: 'Riverside, Portland',
  });
});

test('sends only rounded coordinates to the geocoder', async () => {
  await location.getCurrentLocation();
  expect(expoLocation.reverseGeocodeAsync.mock.calls).toEqual([[ROUNDED]]);
});

test('requests a low-accuracy fix without the settings dialog', async () => {
  await location.getCurrentLocation();
  expect(expoLocation.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: 2,
    mayShowUserSettingsDialog: false,
  });
});

test('uses a cached fix that is at most 2 minutes old', async () => {
  expoLocation.getLastKnownPositionAsync.mockResolvedValue(POSITION);
  expect(await location.getCurrentLocation()).toMatchObject(ROUNDED);
  expect(expoLocation.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120_000 });
  expect(expoLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('returns null without prompting if permission is denied', async () => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.getCurrentLocation()).toBeNull();
  expect(expoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('returns null if the fix rejects', async () => {
  expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));
  expect(await location.getCurrentLocation()).toBeNull();
});

test('discards a fix that arrives after the 10 s timeout, without geocoding it', async () => {
  expoLocation.getCurrentPositionAsync.mockReturnValue(waitForDelay(10_001).then(() => POSITION));
  const locationPromise = location.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await locationPromise).toBeNull();
  expect(expoLocation.reverseGeocodeAsync).not.toHaveBeenCalled();
});

test('returns the coordinates 10 s after the call if the geocoder hangs', async () => {
  expoLocation.getCurrentPositionAsync.mockReturnValue(waitForDelay(9000).then(() => POSITION));
  expoLocation.reverseGeocodeAsync.mockReturnValue(new Promise(() => {}));
  const onSettled = jest.fn();
  location.getCurrentLocation().then(onSettled);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(onSettled).toHaveBeenCalledWith({ ...ROUNDED, placeName: null });
});

test('returns the coordinates if the geocoder rejects', async () => {
  expoLocation.reverseGeocodeAsync.mockRejectedValue(new Error('No network'));
  expect(await location.getCurrentLocation()).toEqual({ ...ROUNDED, placeName: null });
});

test.each([
  ['no address', [], null],
  ['only a street', [{ street: 'Elm St' }], null],
  ['a district with the name of its city', [{ district: 'Bath', city: 'Bath' }], 'Bath'],
  ['no city', [{ city: null, subregion: 'Lake County', region: 'OR' }], 'Lake County'],
  ['a name over 120 characters', [{ city: '𠮷'.repeat(121) }], '𠮷'.repeat(120)],
])('derives placeName from %s', async (_case, addresses, placeName) => {
  expoLocation.reverseGeocodeAsync.mockResolvedValue(addresses);
  expect(await location.getCurrentLocation()).toEqual({ ...ROUNDED, placeName });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission response %j to "%s"', async (response, expectedStatus) => {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(response);
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await location.getPermissionStatus()).toBe(expectedStatus);
  expect(await location.requestPermission()).toBe(expectedStatus);
});
