import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { CheckInRow } from '../../components/CheckInRow';
import { NavigationHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { listCheckInsOnDate } from '../../db/checkIns';
import { getNearestMood, MOOD_LABELS } from '../../domain/mood';
import { useLocalDate } from '../../hooks/useClockValue';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useLocale } from '../../hooks/useLocale';
import type { RootScreenProps } from '../../navigation/routes';
import { getMean } from './analysis/statistics';
import { MissingContentScreen } from './MissingContentScreen';
import { MoodHero } from './MoodHero';
import { useHistoryFormatter } from './useHistoryFormatter';

export function DayCheckInsScreen({ route }: RootScreenProps<'DayCheckIns'>): ReactNode {
  const { localDate } = route.params;
  const { formatRelativeDate } = useLocale();
  const { formatDailyMood } = useHistoryFormatter();
  const headerTitle = formatRelativeDate(localDate, useLocalDate(), 'long');
  const checkIns = useDatabaseQuery(listCheckInsOnDate, localDate);

  if (checkIns.length === 0) {
    return (
      <MissingContentScreen
        headerTitle={headerTitle}
        title="No check-ins on this day"
        message="Your other days are in History."
      />
    );
  }
  const averageMood = getMean(checkIns.map(({ mood }) => mood));
  const mood = getNearestMood(averageMood);
  return (
    <Screen
      header={<NavigationHeader title={headerTitle} />}
      skyColor={`moodTint${mood}`}
      hero={
        <MoodHero
          mood={mood}
          title={checkIns.length === 1 ? MOOD_LABELS[mood] : `${MOOD_LABELS[mood]} overall`}
          subtitle={formatDailyMood({ averageMood, checkInCount: checkIns.length })}
        />
      }
    >
      <ListCard>
        {checkIns.map((checkIn) => (
          <CheckInRow key={checkIn.id} checkIn={checkIn} />
        ))}
      </ListCard>
    </Screen>
  );
}
