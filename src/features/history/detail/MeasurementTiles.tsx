import type { ReactNode } from 'react';

import { ENERGY_LABELS, ENERGY_LEVELS, type CheckIn } from '../../../domain/checkIn';
import { useLocale } from '../../../hooks/useLocale';
import { StatTile, StatTileRow } from '../StatTile';

const MISSING_LABEL = 'not recorded';

export function MeasurementTiles({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { formatCount, formatNumber } = useLocale();
  const { energy, sleepHours, steps } = checkIn;
  const energyText = energy && `${energy} of ${ENERGY_LEVELS.length}`;
  const stepsText = steps === null ? null : formatNumber(steps);
  return (
    <StatTileRow>
      <StatTile
        icon="flash-outline"
        title="Energy"
        value={energyText}
        label={`Energy, ${energy ? `${ENERGY_LABELS[energy]}, ${energyText}` : MISSING_LABEL}`}
      />
      <StatTile
        icon="moon-outline"
        title="Sleep"
        value={sleepHours === null ? null : `${formatNumber(sleepHours)} h`}
        label={`Sleep, ${sleepHours === null ? MISSING_LABEL : formatCount(sleepHours, 'hour')}`}
      />
      <StatTile
        icon="footsteps-outline"
        title="Steps"
        value={stepsText}
        label={`Steps, ${stepsText ?? MISSING_LABEL}`}
      />
    </StatTileRow>
  );
}
