import type { LocaleSettings } from '../domain/formatter';

export interface Locale {
  getSettings(): LocaleSettings;
}
