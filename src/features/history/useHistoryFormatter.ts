import { useMemo } from 'react';

import type { DailyMood } from '../../db/checkIns';
import { countDays, type DateRange, type LocalDate } from '../../domain/calendar';
import { useLocalDate } from '../../hooks/useClockValue';
import { useLocale } from '../../hooks/useLocale';
import { roundToTenth } from './analysis/statistics';

const MAX_DAYS_WITHOUT_YEAR = 365;

interface HistoryFormatter {
  /** Returns "3.5" or "4.0". */
  formatMood(averageMood: number): string;
  /** Returns "4.5 from 2 check-ins". */
  formatDailyMood(day: Omit<DailyMood, 'localDate'>): string;
  /** Adds the year to a date outside the current year. */
  formatDateInContext(localDate: LocalDate, style: 'short' | 'medium'): string;
  /** Returns "Dec 12 – Jan 10". The start has its year only in a range longer than a year. */
  formatDateRange(range: DateRange): string;
}

export function useHistoryFormatter(): HistoryFormatter {
  const { formatCount, formatDate, formatNumber } = useLocale();
  const today = useLocalDate();
  return useMemo(() => {
    const getYear = (localDate: LocalDate): string => localDate.slice(0, 4);
    const formatMood: HistoryFormatter['formatMood'] = (averageMood) =>
      formatNumber(roundToTenth(averageMood), 1);
    const formatDateInContext: HistoryFormatter['formatDateInContext'] = (localDate, style) =>
      formatDate(localDate, getYear(localDate) === getYear(today) ? style : `${style}WithYear`);
    return {
      formatMood,
      formatDateInContext,
      formatDailyMood: ({ averageMood, checkInCount }) =>
        `${formatMood(averageMood)} from ${formatCount(checkInCount, 'check-in')}`,
      formatDateRange(range) {
        const endText = formatDateInContext(range.endDate, 'short');
        if (range.startDate === range.endDate) return endText;
        const startStyle = countDays(range) > MAX_DAYS_WITHOUT_YEAR ? 'shortWithYear' : 'short';
        return `${formatDate(range.startDate, startStyle)} – ${endText}`;
      },
    };
  }, [formatCount, formatDate, formatNumber, today]);
}
