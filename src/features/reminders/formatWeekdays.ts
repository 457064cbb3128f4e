import { listWeekdays, type Weekday } from '../../domain/calendar';
import type { Formatter, LocaleSettings } from '../../domain/formatter';

const WEEKDAY_SET_NAMES: Record<string, string> = {
  '1234567': 'Every day',
  '12345': 'Weekdays',
  '67': 'Weekends',
};

/** Returns "Every day", "Weekdays", "Weekends", or short names in the locale's order. */
export function formatWeekdays(weekdays: Weekday[], locale: LocaleSettings & Formatter): string {
  return (
    WEEKDAY_SET_NAMES[[...weekdays].sort().join('')] ??
    listWeekdays(locale.firstWeekday)
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => locale.formatWeekday(weekday, 'short'))
      .join(', ')
  );
}
