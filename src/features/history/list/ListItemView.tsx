import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../../../components/Card';
import { CheckInRow } from '../../../components/CheckInRow';
import { Text } from '../../../components/Text';
import type { LocalDate } from '../../../domain/calendar';
import { useLocalDate } from '../../../hooks/useClockValue';
import { useLocale } from '../../../hooks/useLocale';
import { useHistoryFormatter } from '../useHistoryFormatter';
import type { ListItem } from './pages';

interface DayHeadingProps {
  localDate: LocalDate;
  averageMood?: number;
}

function DayHeading({ localDate, averageMood }: DayHeadingProps): ReactNode {
  const { formatRelativeDate } = useLocale();
  const { formatMood } = useHistoryFormatter();
  const today = useLocalDate();
  return (
    <View className="mx-5 flex-row flex-wrap items-baseline justify-between gap-x-3 pb-2 pt-4">
      <Text role="heading" variant="subtitle" className="shrink">
        {formatRelativeDate(localDate, today, 'long')}
      </Text>
      {averageMood !== undefined && (
        <Text variant="caption" color="textSecondary">
          {`Average ${formatMood(averageMood)}`}
        </Text>
      )}
    </View>
  );
}

/** Each check-in draws its slice of the day's card, so that a long day is virtualized too. */
export function ListItemView({ item }: { item: ListItem }): ReactNode {
  if (item.type === 'day') {
    return <DayHeading localDate={item.localDate} averageMood={item.averageMood} />;
  }
  const { checkIn, isFirst, isLast } = item;
  return (
    <View
      className={`mx-5 border-x border-border bg-surface px-4 ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`}
    >
      {!isFirst && <Divider />}
      <CheckInRow checkIn={checkIn} />
    </View>
  );
}
