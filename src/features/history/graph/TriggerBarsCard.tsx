import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { TriggerUsage } from '../../../db/historyAggregates';
import type { DateRange } from '../../../domain/calendar';
import { MOOD_LABELS, MOODS, type Mood } from '../../../domain/mood';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useLocale } from '../../../hooks/useLocale';
import { useColors } from '../../../theme/colors';
import { loadTriggerBars } from '../analysis/period';
import { getSum } from '../analysis/statistics';
import { CardNotice, GraphCard, useCardContentWidth } from './GraphCard';

const BAR_HEIGHT = 12;
const SEGMENT_GAP = 1.5;

interface TriggerBarProps {
  trigger: TriggerUsage;
  /** The width, in pixels, of one check-in. */
  unitWidth: number;
  onPress(): void;
}

function TriggerBar({ trigger, unitWidth, onPress }: TriggerBarProps): ReactNode {
  const colors = useColors();
  const { formatCount, formatNumber } = useLocale();
  const { name, checkInCount, countsByMood } = trigger;
  const moods = MOODS.filter((mood) => countsByMood[mood] > 0);
  const splitText = moods.map((mood) => `${countsByMood[mood]} ${MOOD_LABELS[mood]}`).join(', ');
  const getOffset = (mood: Mood): number =>
    unitWidth * getSum(moods.filter((other) => other < mood).map((other) => countsByMood[other]));
  return (
    <Touchable
      label={`${name}, ${formatCount(checkInCount, 'check-in')}: ${splitText}`}
      onPress={onPress}
      className="min-h-11 items-start justify-center gap-0.5 py-1.5"
    >
      <View className="w-full flex-row gap-3">
        <Text variant="small" className="flex-1">
          {name}
        </Text>
        <Text variant="smallStrong">{formatNumber(checkInCount)}</Text>
      </View>
      <View className="overflow-hidden rounded-full">
        <Svg width={unitWidth * checkInCount} height={BAR_HEIGHT}>
          {moods.map((mood, index) => {
            const width = unitWidth * countsByMood[mood];
            const gap = index === moods.length - 1 ? 0 : Math.min(SEGMENT_GAP, width / 2);
            return (
              <Rect
                key={mood}
                x={getOffset(mood)}
                width={width - gap}
                height={BAR_HEIGHT}
                fill={colors[`mood${mood}`]}
              />
            );
          })}
        </Svg>
      </View>
    </Touchable>
  );
}

/** Hidden from screen readers, because each bar's label names its moods. */
function MoodLegend(): ReactNode {
  return (
    <View aria-hidden className="flex-row flex-wrap justify-between gap-x-1.5 gap-y-1">
      {MOODS.map((mood) => (
        <View key={mood} className="flex-row items-center gap-1">
          <View className={`h-2 w-2 rounded-full bg-mood${mood}`} />
          <Text variant="tiny" color="textSecondary">
            {MOOD_LABELS[mood]}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface TriggerBarsCardProps {
  range: DateRange;
  onSelectTrigger(triggerId: string, range: DateRange): void;
}

export const TriggerBarsCard = memo(function TriggerBarsCard({
  range,
  onSelectTrigger,
}: TriggerBarsCardProps): ReactNode {
  const width = useCardContentWidth();
  const triggers = useDatabaseQuery(loadTriggerBars, range);
  const [topTrigger] = triggers;
  return (
    <GraphCard title="Triggers" subtitle="How often each came up, colored by mood">
      {topTrigger ? (
        <>
          <View>
            {triggers.map((trigger) => (
              <TriggerBar
                key={trigger.id}
                trigger={trigger}
                unitWidth={width / topTrigger.checkInCount}
                onPress={() => onSelectTrigger(trigger.id, range)}
              />
            ))}
          </View>
          <MoodLegend />
        </>
      ) : (
        <CardNotice
          icon="pricetags-outline"
          message="The bars appear once two check-ins in this period have a trigger."
        />
      )}
    </GraphCard>
  );
});
