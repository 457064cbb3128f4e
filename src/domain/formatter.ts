import { addLocalDays, type LocalDate, type LocalTime, type Weekday } from './calendar';

export interface LocaleSettings {
  languageTag: string;
  regionCode: string | null;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}

const DATE_STYLES = {
  /** Sunday, January 10 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Sunday, January 10, 2027 */
  longWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  /** Sun, Jan 10 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Sun, Jan 10, 2027 */
  mediumWithYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  /** Jan 10 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 10, 2027 */
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  monthWithYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_MONDAY = '2024-01-01';

export interface Formatter {
  formatDate(localDate: LocalDate, style: DateStyle): string;
  /** Returns "Today", "Yesterday" or the date, with its year if that is not the year of `today`. */
  formatRelativeDate(localDate: LocalDate, today: LocalDate, style: 'long' | 'medium'): string;
  formatTime(localTime: LocalTime): string;
  formatWeekday(weekday: Weekday, width: 'long' | 'short' | 'narrow'): string;
  /** Without `fractionDigits`, shows up to 3 decimals and no trailing zeros. */
  formatNumber(value: number, fractionDigits?: number): string;
  /** Returns "1 day" or "1,200 days". */
  formatCount(count: number, singularNoun: string): string;
}

export function createFormatter({ languageTag, uses24HourClock }: LocaleSettings): Formatter {
  // Constructing an Intl format costs far more than using it, so each is built once, on demand.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const numberFormats = new Map<number | undefined, Intl.NumberFormat>();

  function formatUtc(isoText: string, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format =
      dateFormats.get(key) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    dateFormats.set(key, format);
    return format.format(new Date(isoText));
  }

  function formatDate(localDate: LocalDate, style: DateStyle): string {
    return formatUtc(localDate, DATE_STYLES[style]);
  }

  function formatNumber(value: number, fractionDigits?: number): string {
    const format =
      numberFormats.get(fractionDigits) ??
      new Intl.NumberFormat(languageTag, {
        minimumFractionDigits: fractionDigits ?? 0,
        maximumFractionDigits: fractionDigits ?? 3,
      });
    numberFormats.set(fractionDigits, format);
    return format.format(value);
  }

  return {
    formatDate,
    formatNumber,
    formatRelativeDate(localDate, today, style) {
      if (localDate === today) return 'Today';
      if (localDate === addLocalDays(today, -1)) return 'Yesterday';
      const isCurrentYear = localDate.slice(0, 4) === today.slice(0, 4);
      return formatDate(localDate, isCurrentYear ? style : `${style}WithYear`);
    },
    formatTime: (localTime) =>
      formatUtc(`${REFERENCE_MONDAY}T${localTime}Z`, {
        hour: uses24HourClock ? '2-digit' : 'numeric',
        minute: '2-digit',
        hourCycle: uses24HourClock ? 'h23' : 'h12',
      }),
    formatWeekday: (weekday, width) =>
      formatUtc(addLocalDays(REFERENCE_MONDAY, weekday - 1), { weekday: width }),
    formatCount: (count, singularNoun) =>
      `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`,
  };
}
