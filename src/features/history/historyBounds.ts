import { addLocalDays, type DateRange, type LocalDate } from '../../domain/calendar';

/** UTC offsets span 26 hours, so a recorded date can be two days ahead of the device's. */
const MAX_ZONE_LEAD_DAYS = 2;

/** The dates between which the user can browse. */
export interface HistoryBounds {
  firstDate: LocalDate;
  /** Today, or a later date that was recorded in a zone further east. */
  latestDate: LocalDate;
}

/** `historyRange` spans the first and the last check-in. */
export function getHistoryBounds(historyRange: DateRange, today: LocalDate): HistoryBounds {
  const { startDate, endDate } = historyRange;
  const isAheadByZone = endDate > today && endDate <= addLocalDays(today, MAX_ZONE_LEAD_DAYS);
  return { firstDate: startDate, latestDate: isAheadByZone ? endDate : today };
}
