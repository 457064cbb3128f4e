import { getCalendars } from 'expo-localization';

import type { Clock } from '../services/clock';

export function createClock(): Clock {
  return {
    getNow: () => new Date(),
    // Hermes keeps the time zone that it read at launch, so each call queries the system.
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
