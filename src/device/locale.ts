import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '../domain/calendar';
import type { Locale } from '../services/locale';

/** In expo-localization, 1 is Sunday. */
function toIsoWeekday(weekday: number): Weekday {
  return (weekday === 1 ? 7 : weekday - 1) as Weekday;
}

export function createLocale(): Locale {
  return {
    getSettings() {
      const [{ languageTag, regionCode }] = getLocales();
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      return {
        languageTag,
        regionCode,
        uses24HourClock: uses24hourClock ?? false,
        firstWeekday: toIsoWeekday(firstWeekday ?? 1),
      };
    },
  };
}
