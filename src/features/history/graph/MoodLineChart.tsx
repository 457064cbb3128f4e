import { daysInWeek } from 'date-fns/constants';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Line } from 'react-native-svg';

import { addLocalDays, countDays, getWeekday, type LocalDate } from '../../../domain/calendar';
import { getNearestMood } from '../../../domain/mood';
import { useLocalDate } from '../../../hooks/useClockValue';
import { useLocale } from '../../../hooks/useLocale';
import { useColors } from '../../../theme/colors';
import type { Period } from '../analysis/period';
import { roundToTenth } from '../analysis/statistics';
import { useHistoryFormatter } from '../useHistoryFormatter';
import { useCardContentWidth } from './GraphCard';
import { MoodPlot, type Tick } from './MoodPlot';
import { findNearestPoint, toPixelX, toPixelY, type Plot, type PlotPoint } from './plot';
import { DotSeries, LineSeries, MoodDot } from './series';

const PLOT_HEIGHT = 168;
const DRAG_THRESHOLD = 8;
const MAX_TAP_DURATION_MS = 5000;

interface DayPoint extends PlotPoint {
  localDate: LocalDate;
}

interface MoodLineChartProps {
  /** Has at least two days. */
  period: Period;
  selectedDate?: LocalDate;
  onSelectDate(localDate: LocalDate): void;
}

function listDayPoints({ range, days }: Period): DayPoint[] {
  return days.map(({ localDate, averageMood }) => ({
    localDate,
    x: countDays({ startDate: range.startDate, endDate: localDate }) - 1,
    y: roundToTenth(averageMood),
    mood: getNearestMood(averageMood),
  }));
}

/** Marks shrink as the plot fills, so that a few days stand out and many do not merge. */
function getMarkSizes(pointCount: number): { radius: number; strokeWidth: number } {
  if (pointCount <= daysInWeek) return { radius: 5.5, strokeWidth: 2.5 };
  return pointCount <= 30 ? { radius: 4, strokeWidth: 2 } : { radius: 2.75, strokeWidth: 1.25 };
}

function useDateTicks({ range }: Period, { maxX }: Plot): Tick[] {
  const { formatDate, formatWeekday } = useLocale();
  const today = useLocalDate();
  const isWeek = maxX < daysInWeek;
  const positions = isWeek
    ? Array.from({ length: daysInWeek }, (_, x) => x)
    : [0, Math.round(maxX / 2), maxX];
  return positions.map((x) => {
    const localDate = addLocalDays(range.startDate, x);
    if (isWeek) return { x, text: formatWeekday(getWeekday(localDate), 'short') };
    return { x, text: localDate === today ? 'Today' : formatDate(localDate, 'short') };
  });
}

function useSpokenSummary(points: DayPoint[]): string {
  const { formatCount, formatDate } = useLocale();
  const { formatMood } = useHistoryFormatter();
  const lowest = points.reduce((best, point) => (point.y < best.y ? point : best));
  const highest = points.reduce((best, point) => (point.y > best.y ? point : best));
  const describePoint = ({ y, localDate }: DayPoint): string =>
    `${formatMood(y)} on ${formatDate(localDate, 'short')}`;
  return `Line graph of your mood on ${formatCount(points.length, 'day')}. Lowest ${describePoint(lowest)}, highest ${describePoint(highest)}.`;
}

function SelectionMarker({ plot, point }: { plot: Plot; point: PlotPoint }): ReactNode {
  const x = toPixelX(plot, point.x);
  return (
    <>
      <Line
        x1={x}
        x2={x}
        y1={4}
        y2={plot.height - 4}
        stroke={useColors().textSecondary}
        strokeDasharray="2 4"
      />
      <MoodDot x={x} y={toPixelY(plot, point.y)} datum={point} radius={7.5} />
    </>
  );
}

export function MoodLineChart({
  period,
  selectedDate,
  onSelectDate,
}: MoodLineChartProps): ReactNode {
  const width = useCardContentWidth();
  const dayCount = countDays(period.range);
  const plot = useMemo(
    () => ({ width, height: PLOT_HEIGHT, maxX: dayCount - 1 }),
    [width, dayCount],
  );
  const points = useMemo(() => listDayPoints(period), [period]);
  const ticks = useDateTicks(period, plot);
  const label = useSpokenSummary(points);

  const gesture = useMemo(() => {
    function selectNearestDay({ x }: { x: number }): void {
      onSelectDate(findNearestPoint(plot, points, x).localDate);
    }
    // A drag that starts vertically fails this gesture and scrolls the screen.
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(selectNearestDay)
      .onUpdate(selectNearestDay);
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onStart(selectNearestDay);
    return Gesture.Race(drag, tap);
  }, [onSelectDate, plot, points]);

  const { radius, strokeWidth } = getMarkSizes(points.length);
  const selectedPoint = points.find(({ localDate }) => localDate === selectedDate);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <MoodPlot plot={plot} label={label} ticks={ticks}>
          <LineSeries plot={plot} points={points} strokeWidth={strokeWidth} />
          <DotSeries plot={plot} points={points} radius={radius} />
          {selectedPoint && <SelectionMarker plot={plot} point={selectedPoint} />}
        </MoodPlot>
      </View>
    </GestureDetector>
  );
}
