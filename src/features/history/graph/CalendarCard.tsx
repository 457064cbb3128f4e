import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { MoodBadge } from '../../../components/artwork/MoodIcon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { listDailyMoods, type DailyMood } from '../../../db/checkIns';
import { addLocalDays, listWeekdays, type LocalDate } from '../../../domain/calendar';
import { getNearestMood, MOOD_LABELS } from '../../../domain/mood';
import { useLocalDate } from '../../../hooks/useClockValue';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useLocale } from '../../../hooks/useLocale';
import { getMonthRange, listCalendarWeeks } from '../analysis/month';
import type { HistoryBounds } from '../historyBounds';
import { useHistoryFormatter } from '../useHistoryFormatter';
import { GraphCard } from './GraphCard';
import { PagingArrows } from './PagingArrows';

const BADGE_SIZE = 34;
const CELL_CLASSES = 'flex-1 items-center gap-0.5 py-1';

function DayNumber({ localDate, isToday }: { localDate: LocalDate; isToday: boolean }): ReactNode {
  return (
    <Text
      variant={isToday ? 'tinyStrong' : 'tiny'}
      color={isToday ? 'primaryForeground' : 'textSecondary'}
      className={isToday ? 'overflow-hidden rounded-inner bg-primary px-1.5' : ''}
    >
      {useLocale().formatNumber(Number(localDate.slice(8)))}
    </Text>
  );
}

/** `children` is the day's number. */
function MoodCell({ day, children }: { day: DailyMood; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { formatDate } = useLocale();
  const { formatDailyMood } = useHistoryFormatter();
  const { localDate } = day;
  const mood = getNearestMood(day.averageMood);
  return (
    <Touchable
      label={`${formatDate(localDate, 'long')}, ${MOOD_LABELS[mood]}, ${formatDailyMood(day)}`}
      onPress={() => navigation.navigate('DayCheckIns', { localDate })}
      className={CELL_CLASSES}
    >
      <MoodBadge mood={mood} size={BADGE_SIZE} />
      {children}
    </Touchable>
  );
}

interface CalendarCardProps extends HistoryBounds {
  /** A date in the month to show first. */
  initialDate: LocalDate;
}

export const CalendarCard = memo(function CalendarCard({
  initialDate,
  firstDate,
  latestDate,
}: CalendarCardProps): ReactNode {
  const { firstWeekday, formatDate, formatWeekday } = useLocale();
  const today = useLocalDate();
  const [month, setMonth] = useState(() => getMonthRange(initialDate));
  const days = useDatabaseQuery(listDailyMoods, month);

  function moveMonth(direction: -1 | 1): void {
    const edgeDate = direction < 0 ? month.startDate : month.endDate;
    setMonth(getMonthRange(addLocalDays(edgeDate, direction)));
  }

  function renderCell(localDate: LocalDate | null, columnIndex: number): ReactNode {
    if (!localDate) return <View key={columnIndex} className="flex-1" />;
    const day = days.find((candidate) => candidate.localDate === localDate);
    const dayNumber = <DayNumber localDate={localDate} isToday={localDate === today} />;
    return day ? (
      <MoodCell key={columnIndex} day={day}>
        {dayNumber}
      </MoodCell>
    ) : (
      <View key={columnIndex} aria-hidden className={CELL_CLASSES}>
        <View
          className={`rounded-full ${localDate > latestDate ? 'border border-border' : 'bg-surfaceMuted'}`}
          style={{ width: BADGE_SIZE, height: BADGE_SIZE }}
        />
        {dayNumber}
      </View>
    );
  }

  return (
    <GraphCard
      title={formatDate(month.startDate, 'monthWithYear')}
      trailing={
        <PagingArrows
          unit="month"
          hasEarlier={month.startDate > firstDate}
          hasLater={month.endDate < latestDate}
          onMove={moveMonth}
        />
      }
    >
      <View className="-mx-2.5 -mb-1">
        <View aria-hidden className="flex-row pb-1">
          {listWeekdays(firstWeekday).map((weekday) => (
            <Text
              key={weekday}
              variant="caption"
              color="textSecondary"
              className="flex-1 text-center"
            >
              {formatWeekday(weekday, 'narrow')}
            </Text>
          ))}
        </View>
        {listCalendarWeeks(month, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map(renderCell)}
          </View>
        ))}
      </View>
    </GraphCard>
  );
});
