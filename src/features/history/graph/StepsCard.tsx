import { memo, type ReactNode } from 'react';

import type { DaySummary } from '../../../db/historyAggregates';
import { getNearestMood } from '../../../domain/mood';
import { useLocale } from '../../../hooks/useLocale';
import { MIN_DATA_POINT_COUNT } from '../analysis/period';
import { roundToTenth } from '../analysis/statistics';
import { useHistoryFormatter } from '../useHistoryFormatter';
import { CardNotice, GraphCard, useCardContentWidth } from './GraphCard';
import { MoodPlot } from './MoodPlot';
import type { PlotPoint } from './plot';
import { DotSeries } from './series';

const PLOT_HEIGHT = 148;
const DOT_RADIUS = 5;
const THOUSAND = 1000;
/** The axis has three equal intervals, each a whole number of thousands. */
const TICK_INDEXES = [0, 1, 2, 3];
const INTERVAL_COUNT = TICK_INDEXES.length - 1;

function listStepPoints(days: DaySummary[]): PlotPoint[] {
  return days.flatMap(({ steps, averageMood }) =>
    steps === null
      ? []
      : { x: steps, y: roundToTenth(averageMood), mood: getNearestMood(averageMood) },
  );
}

function StepsChart({ points }: { points: PlotPoint[] }): ReactNode {
  const { formatCount, formatNumber } = useLocale();
  const { formatMood } = useHistoryFormatter();
  const fewest = points.reduce((best, point) => (point.x < best.x ? point : best));
  const most = points.reduce((best, point) => (point.x > best.x ? point : best));
  const interval = Math.max(1, Math.ceil(most.x / INTERVAL_COUNT / THOUSAND)) * THOUSAND;
  const maxX = interval * INTERVAL_COUNT;
  const plot = { width: useCardContentWidth(), height: PLOT_HEIGHT, maxX };
  const ticks = TICK_INDEXES.map((index) => {
    const x = index * interval;
    const text = x === 0 ? formatNumber(0) : `${formatNumber(x / THOUSAND)}k`;
    return { x, text: x === maxX ? `${text} steps` : text };
  });
  const describePoint = ({ x, y }: PlotPoint): string =>
    `${formatCount(x, 'step')} with mood ${formatMood(y)}`;
  return (
    <MoodPlot
      plot={plot}
      ticks={ticks}
      label={`Dot graph of mood and steps on ${formatCount(points.length, 'day')}, from ${describePoint(fewest)} to ${describePoint(most)}.`}
    >
      <DotSeries plot={plot} points={points} radius={DOT_RADIUS} />
    </MoodPlot>
  );
}

export const StepsCard = memo(function StepsCard({ days }: { days: DaySummary[] }): ReactNode {
  const points = listStepPoints(days);
  return (
    <GraphCard
      title="Mood and steps"
      subtitle="Steps so far at each day’s last check-in with steps"
    >
      {points.length >= MIN_DATA_POINT_COUNT ? (
        <StepsChart points={points} />
      ) : (
        <CardNotice
          icon="footsteps-outline"
          message="The dots appear once two days in this period have steps. Health access is in Settings."
        />
      )}
    </GraphCard>
  );
});
