import { daysInWeek } from 'date-fns/constants';

import {
  addLocalDays,
  getWeekday,
  listDates,
  listWeekdays,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../../../domain/calendar';

const MAX_MONTH_DAY_COUNT = 31;

function getMonthStart(localDate: LocalDate): LocalDate {
  return `${localDate.slice(0, 8)}01`;
}

/** Returns the month that contains `localDate`. */
export function getMonthRange(localDate: LocalDate): DateRange {
  const startDate = getMonthStart(localDate);
  const nextMonthStart = getMonthStart(addLocalDays(startDate, MAX_MONTH_DAY_COUNT));
  return { startDate, endDate: addLocalDays(nextMonthStart, -1) };
}

/** Returns rows of seven cells, in which null is a day outside `month`. */
export function listCalendarWeeks(month: DateRange, firstWeekday: Weekday): (LocalDate | null)[][] {
  const dates = listDates(month);
  const leadingCellCount = listWeekdays(firstWeekday).indexOf(getWeekday(month.startDate));
  const weekCount = Math.ceil((leadingCellCount + dates.length) / daysInWeek);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: daysInWeek },
      (_, columnIndex) => dates[weekIndex * daysInWeek + columnIndex - leadingCellCount] ?? null,
    ),
  );
}
