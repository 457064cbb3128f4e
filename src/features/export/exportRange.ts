import { getRangeEndingOn, type DateRange, type LocalDate } from '../../domain/calendar';

export const RANGE_PRESETS = [
  { value: 'all', label: 'All' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 'custom', label: 'Custom' },
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number]['value'];

/** A preset that follows the current date, or fixed custom dates. */
export type RangeSelection = Exclude<RangePreset, 'custom'> | DateRange;

/** `journalRange` spans the stored check-ins, and is null if there are none. */
export function resolveRange(
  selection: RangeSelection,
  journalRange: DateRange | null,
  today: LocalDate,
): DateRange {
  if (typeof selection === 'object') return selection;
  // A check-in made in a zone further east can be dated after today.
  const endDate = journalRange && journalRange.endDate > today ? journalRange.endDate : today;
  const startDate =
    selection === 'all' ? journalRange?.startDate : getRangeEndingOn(today, selection).startDate;
  return { startDate: startDate ?? today, endDate };
}
