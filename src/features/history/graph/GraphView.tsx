import { daysInWeek } from 'date-fns/constants';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  addLocalDays,
  countDays,
  getRangeEndingOn,
  type DateRange,
  type LocalDate,
} from '../../../domain/calendar';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { loadPeriod } from '../analysis/period';
import type { HistoryBounds } from '../historyBounds';
import { PERIOD_OPTIONS } from '../periodOptions';
import { CalendarCard } from './CalendarCard';
import { FindingsCard } from './FindingsCard';
import { MoodLineCard } from './MoodLineCard';
import { PagingArrows } from './PagingArrows';
import { StepsCard } from './StepsCard';
import { SummaryTiles } from './SummaryTiles';
import { TriggerBarsCard } from './TriggerBarsCard';

const DEFAULT_DAY_COUNT = 30;

interface GraphViewProps extends HistoryBounds {
  onSelectTrigger(triggerId: string, range: DateRange): void;
}

/** A history of a few days would sit in one corner of the default range. */
function getInitialDayCount(historyRange: DateRange): number {
  return countDays(historyRange) <= daysInWeek ? daysInWeek : DEFAULT_DAY_COUNT;
}

export const GraphView = memo(function GraphView({
  firstDate,
  latestDate,
  onSelectTrigger,
}: GraphViewProps): ReactNode {
  const [dayCount, setDayCount] = useState(() =>
    getInitialDayCount({ startDate: firstDate, endDate: latestDate }),
  );
  // Null is the latest period, which moves on at midnight.
  const [pastEndDate, setPastEndDate] = useState<LocalDate | null>(null);
  const endDate = pastEndDate ?? latestDate;
  const range = useMemo(() => getRangeEndingOn(endDate, dayCount), [endDate, dayCount]);
  const period = useDatabaseQuery(loadPeriod, range);
  // The cards below the first graph render in a second pass, so that they do not delay it.
  const deferredPeriod = useDeferredValue<typeof period | null>(period, null);

  function movePeriod(direction: -1 | 1): void {
    const movedEndDate = addLocalDays(endDate, direction * dayCount);
    setPastEndDate(movedEndDate < latestDate ? movedEndDate : null);
  }

  return (
    <ScrollView contentContainerClassName="gap-3 px-5 pb-4 pt-1">
      <SegmentedControl
        label="Range"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <SummaryTiles period={period} />
      <MoodLineCard
        period={period}
        onShowLatest={pastEndDate ? () => setPastEndDate(null) : undefined}
        arrows={
          <PagingArrows
            unit="period"
            hasEarlier={range.startDate > firstDate}
            hasLater={pastEndDate !== null}
            onMove={movePeriod}
          />
        }
      />
      {deferredPeriod && (
        <>
          <TriggerBarsCard range={deferredPeriod.range} onSelectTrigger={onSelectTrigger} />
          <StepsCard days={deferredPeriod.days} />
          <FindingsCard endDate={deferredPeriod.range.endDate} />
          {/* The key returns the calendar to the month in which a newly shown period ends. */}
          <CalendarCard
            key={deferredPeriod.range.endDate.slice(0, 7)}
            initialDate={deferredPeriod.range.endDate}
            firstDate={firstDate}
            latestDate={latestDate}
          />
        </>
      )}
    </ScrollView>
  );
});
