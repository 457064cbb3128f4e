import type { FakeServices } from '../../test/fakes/createFakeServices';
import type { Weekday } from '../../src/domain/calendar';

/** Gives the fake clock and locale the browser's time zone and language. */
export function applyBrowserLocale({ clock, locale }: FakeServices): void {
  const options = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  const browserLocale = new Intl.Locale(options.locale).maximize();
  clock.state.timeZone = options.timeZone;
  locale.state.languageTag = options.locale;
  locale.state.regionCode = browserLocale.region ?? null;
  locale.state.uses24HourClock = !options.hour12;
  locale.state.firstWeekday = (browserLocale.getWeekInfo?.().firstDay ?? 1) as Weekday;
}
