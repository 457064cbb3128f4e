import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { MoodIcon } from '../../../components/artwork/MoodIcon';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { DailyMood } from '../../../db/checkIns';
import type { LocalDate } from '../../../domain/calendar';
import { getNearestMood } from '../../../domain/mood';
import { useLocale } from '../../../hooks/useLocale';
import { MIN_DATA_POINT_COUNT, type Period } from '../analysis/period';
import { useHistoryFormatter } from '../useHistoryFormatter';
import { CardNotice, GraphCard } from './GraphCard';
import { MoodLineChart } from './MoodLineChart';

interface MoodLineCardProps {
  period: Period;
  arrows: ReactNode;
  /** Given while an earlier period is shown. */
  onShowLatest?(): void;
}

function SelectedDayRow({ day }: { day: DailyMood }): ReactNode {
  const navigation = useNavigation();
  const dateText = useLocale().formatDate(day.localDate, 'medium');
  const moodText = useHistoryFormatter().formatDailyMood(day);
  return (
    <Touchable
      label={`${dateText}, ${moodText}`}
      onPress={() => navigation.navigate('DayCheckIns', { localDate: day.localDate })}
      className="min-h-11 flex-row items-center gap-2 rounded-inner bg-surfaceMuted px-2.5 py-1"
    >
      <MoodIcon mood={getNearestMood(day.averageMood)} size={28} />
      <Text variant="small" className="flex-1">
        <Text variant="smallStrong">{dateText}</Text>
        {/* Non-breaking spaces keep the figures together when the row wraps. */}
        {` · ${moodText.replaceAll(' ', '\u00a0')}`}
      </Text>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

export function MoodLineCard({ period, arrows, onShowLatest }: MoodLineCardProps): ReactNode {
  const { formatDateRange } = useHistoryFormatter();
  const [touchedDate, setTouchedDate] = useState<LocalDate | null>(null);
  const { range, days } = period;
  const selectedDay = days.find(({ localDate }) => localDate === touchedDate) ?? days.at(-1);
  return (
    <GraphCard
      title="Mood over time"
      subtitle={`Daily average · ${formatDateRange(range)}`}
      trailing={arrows}
    >
      {days.length >= MIN_DATA_POINT_COUNT ? (
        <MoodLineChart
          period={period}
          selectedDate={selectedDay?.localDate}
          onSelectDate={setTouchedDate}
        />
      ) : (
        <CardNotice
          icon="analytics-outline"
          message="The line appears once this period has check-ins on two days."
        />
      )}
      {selectedDay && <SelectedDayRow day={selectedDay} />}
      {onShowLatest && (
        <Button label="Back to today" variant="plain" onPress={onShowLatest} className="-mb-2.5" />
      )}
    </GraphCard>
  );
}
