import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconBadge, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { LocalDate } from '../../../domain/calendar';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useLocale } from '../../../hooks/useLocale';
import {
  FINDINGS_DAY_COUNT,
  loadFindings,
  SHORT_SLEEP_HOURS,
  type Factor,
  type Finding,
} from '../analysis/findings';
import { subtractRounded } from '../analysis/statistics';
import { useHistoryFormatter } from '../useHistoryFormatter';
import { CardNotice, GraphCard } from './GraphCard';

interface FactorDescription {
  icon: IconName;
  prefix: string;
  subject: string;
}

function describeFactor(factor: Factor, isHigher: boolean): FactorDescription {
  switch (factor.kind) {
    case 'trigger':
      return {
        icon: isHigher ? 'trending-up' : 'trending-down',
        prefix: 'Days with ',
        subject: factor.name,
      };
    case 'shortSleep':
      return {
        icon: 'moon-outline',
        prefix: 'Days after ',
        subject: `under ${SHORT_SLEEP_HOURS} h of sleep`,
      };
    case 'weekend':
      return { icon: 'calendar-outline', prefix: '', subject: 'Weekends' };
  }
}

function FindingRow({ factor, daysWith, daysWithout }: Finding): ReactNode {
  const { formatCount } = useLocale();
  const { formatMood } = useHistoryFormatter();
  const difference = subtractRounded(daysWith.averageMood, daysWithout.averageMood);
  const { icon, prefix, subject } = describeFactor(factor, difference > 0);
  return (
    <View accessible className="flex-row gap-3 pt-0.5">
      <IconBadge name={icon} />
      <View className="flex-1">
        <Text>
          {prefix}
          <Text variant="bodyStrong">{subject}</Text>
          {' were '}
          <Text variant="bodyStrong">
            {`${formatMood(Math.abs(difference))}\u00a0${difference > 0 ? 'higher' : 'lower'}`}
          </Text>
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${formatMood(daysWith.averageMood)} on ${formatCount(daysWith.dayCount, 'day')} · `}
          {`${formatMood(daysWithout.averageMood)} on ${formatCount(daysWithout.dayCount, 'other day')}`}
        </Text>
      </View>
    </View>
  );
}

export const FindingsCard = memo(function FindingsCard({
  endDate,
}: {
  endDate: LocalDate;
}): ReactNode {
  const { formatDateInContext } = useHistoryFormatter();
  const findings = useDatabaseQuery(loadFindings, endDate);
  return (
    <GraphCard
      title="What stands out"
      subtitle={`Average mood, day by day, in the ${FINDINGS_DAY_COUNT} days to ${formatDateInContext(endDate, 'short')}. These are links, not proven causes.`}
    >
      {findings.map((finding, index) => (
        <FindingRow key={index} {...finding} />
      ))}
      {findings.length === 0 && (
        <CardNotice
          icon="leaf-outline"
          title="Nothing stands out, and that’s okay"
          message="If a trigger, short sleep or weekends clearly go with your mood, you’ll see it here."
        />
      )}
    </GraphCard>
  );
});
