import { useState, type ReactNode } from 'react';

import { ListCard } from '../../../components/Card';
import { DateTimeRow } from '../../../components/DateTimeRow';
import { PickerSheet } from '../../../components/PickerSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { FieldError } from '../../../components/TextField';
import {
  countDays,
  getRangeEndingOn,
  type DateRange,
  type LocalDate,
} from '../../../domain/calendar';
import { PERIOD_OPTIONS } from '../periodOptions';

interface DateFilterSheetProps {
  initialRange: DateRange;
  latestDate: LocalDate;
  onConfirm(range: DateRange): void;
  onCancel(): void;
}

export function DateFilterSheet({
  initialRange,
  latestDate,
  onConfirm,
  onCancel,
}: DateFilterSheetProps): ReactNode {
  const [range, setRange] = useState(initialRange);
  const isReversed = range.startDate > range.endDate;

  function confirmRange(): void {
    if (!isReversed) onConfirm(range);
  }

  return (
    <PickerSheet title="Filter by date" onConfirm={confirmRange} onCancel={onCancel}>
      <SegmentedControl
        label="Most recent days"
        options={PERIOD_OPTIONS}
        value={range.endDate === latestDate ? countDays(range) : null}
        onChange={(dayCount) => dayCount && setRange(getRangeEndingOn(latestDate, dayCount))}
      />
      <ListCard>
        <DateTimeRow
          title="From"
          mode="date"
          value={range.startDate}
          maximumDate={latestDate}
          onChange={(startDate) => setRange({ ...range, startDate })}
        />
        <DateTimeRow
          title="To"
          mode="date"
          value={range.endDate}
          maximumDate={latestDate}
          onChange={(endDate) => setRange({ ...range, endDate })}
        />
      </ListCard>
      {isReversed && <FieldError message="The first date needs to be on or before the last." />}
    </PickerSheet>
  );
}
