import type { ReactNode } from 'react';

import { countDays } from '../../../domain/calendar';
import { useLocale } from '../../../hooks/useLocale';
import type { Period } from '../analysis/period';
import { StatTile, StatTileRow } from '../StatTile';
import { useHistoryFormatter } from '../useHistoryFormatter';

function getSign(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}

export function SummaryTiles({ period }: { period: Period }): ReactNode {
  const { formatCount, formatNumber } = useLocale();
  const { formatMood } = useHistoryFormatter();
  const { range, averageMood, moodChange, checkInCount } = period;
  const averageText = averageMood === null ? null : formatMood(averageMood);
  const changeText =
    moodChange === null ? null : `${getSign(moodChange)}${formatMood(Math.abs(moodChange))}`;
  return (
    <StatTileRow>
      <StatTile
        title="Avg. mood"
        value={averageText}
        label={`Average mood, ${averageText ?? 'no check-ins'}`}
      />
      <StatTile
        title="Change"
        value={changeText}
        label={`Change from the ${countDays(range)} days before, ${changeText ?? 'nothing to compare'}`}
      />
      <StatTile
        title="Check-ins"
        value={formatNumber(checkInCount)}
        label={formatCount(checkInCount, 'check-in')}
      />
    </StatTileRow>
  );
}
