import { useState, type ReactNode } from 'react';

import { DateRangeCard } from '../../../components/DateRangeCard';
import { PickerSheet } from '../../../components/PickerSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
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
  return (
    <PickerSheet title="Filter by date" onConfirm={() => onConfirm(range)} onCancel={onCancel}>
      <SegmentedControl
        label="Most recent days"
        options={PERIOD_OPTIONS}
        value={range.endDate === latestDate ? countDays(range) : null}
        onChange={(dayCount) => dayCount && setRange(getRangeEndingOn(latestDate, dayCount))}
      />
      <DateRangeCard range={range} maximumDate={latestDate} onChange={setRange} />
    </PickerSheet>
  );
}
