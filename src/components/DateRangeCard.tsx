import type { ReactNode } from 'react';

import type { DateRange, LocalDate } from '../domain/calendar';
import { ListCard } from './Card';
import { DateTimeRow } from './DateTimeRow';

interface DateRangeCardProps {
  range: DateRange;
  maximumDate: LocalDate;
  onChange(range: DateRange): void;
}

/** Picking a date beyond the other end moves that end too, so `range` is never reversed. */
export function DateRangeCard({ range, maximumDate, onChange }: DateRangeCardProps): ReactNode {
  const { startDate, endDate } = range;
  return (
    <ListCard>
      <DateTimeRow
        title="From"
        mode="date"
        value={startDate}
        maximumDate={maximumDate}
        onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
      />
      <DateTimeRow
        title="To"
        mode="date"
        value={endDate}
        maximumDate={maximumDate}
        onChange={(date) =>
          onChange({ startDate: date < startDate ? date : startDate, endDate: date })
        }
      />
    </ListCard>
  );
}
