import type { LocaleSettings } from '../../src/domain/formatter';
import type { Locale } from '../../src/services/locale';

export interface FakeLocale extends Locale {
  state: LocaleSettings;
}

export function createFakeLocale(): FakeLocale {
  const state: LocaleSettings = {
    languageTag: 'en-US',
    regionCode: 'US',
    uses24HourClock: false,
    firstWeekday: 7,
  };
  return { state, getSettings: () => ({ ...state }) };
}
