import { millisecondsInMinute } from 'date-fns/constants';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
  type LocationPermissionResponse,
} from 'expo-location';

import { MAX_PLACE_NAME_LENGTH } from '../domain/checkIn';
import { sanitizeLine } from '../domain/text';
import type { Clock } from '../services/clock';
import { LOCATION_TIMEOUT_MS, type Location } from '../services/location';
import type { PermissionStatus } from '../services/permission';
import { resolveWithTimeout } from './timeout';

const MAX_FIX_AGE_MS = 2 * millisecondsInMinute;

interface Coordinates {
  latitude: number;
  longitude: number;
}

function toPermissionStatus({
  granted,
  canAskAgain,
}: LocationPermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

async function readRoundedCoordinates(): Promise<Coordinates | null> {
  if (!(await getForegroundPermissionsAsync()).granted) return null;
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
    (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
  return { latitude: roundDegrees(coords.latitude), longitude: roundDegrees(coords.longitude) };
}

/** Sends `coordinates` to the system's geocoder. Street-level fields are never used. */
async function findPlaceName(coordinates: Coordinates): Promise<string | null> {
  const [address] = await reverseGeocodeAsync(coordinates);
  if (!address) return null;
  const { district, city, subregion, region, country } = address;
  const names = new Set([district, city || subregion || region || country].filter(Boolean));
  const characters = Array.from(sanitizeLine([...names].join(', ')));
  return characters.slice(0, MAX_PLACE_NAME_LENGTH).join('') || null;
}

export function createLocation(clock: Clock): Location {
  return {
    getPermissionStatus: () => getForegroundPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => requestForegroundPermissionsAsync().then(toPermissionStatus),
    async getCurrentLocation() {
      const deadlineMs = clock.getNow().getTime() + LOCATION_TIMEOUT_MS;
      const coordinates = await resolveWithTimeout(readRoundedCoordinates(), LOCATION_TIMEOUT_MS);
      if (coordinates === null) return null;
      const remainingMs = deadlineMs - clock.getNow().getTime();
      const placeName = await resolveWithTimeout(findPlaceName(coordinates), remainingMs);
      return { ...coordinates, placeName };
    },
  };
}
