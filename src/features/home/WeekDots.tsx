import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { listDailyMoods } from '../../db/checkIns';
import { getRangeEndingOn, getWeekday, listDates, type LocalDate } from '../../domain/calendar';
import { getNearestMood, MOOD_LABELS, type Mood } from '../../domain/mood';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useLocale } from '../../hooks/useLocale';
import type { Database } from '../../services/database';

interface Day {
  localDate: LocalDate;
  mood: Mood | null;
}

function listLastSevenDays(database: Database, today: LocalDate): Day[] {
  const range = getRangeEndingOn(today, 7);
  const dailyMoods = listDailyMoods(database, range);
  return listDates(range).map((localDate) => {
    const dailyMood = dailyMoods.find((candidate) => candidate.localDate === localDate);
    return { localDate, mood: dailyMood ? getNearestMood(dailyMood.averageMood) : null };
  });
}

export function WeekDots({ today }: { today: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const { formatWeekday } = useLocale();
  const days = useDatabaseQuery(listLastSevenDays, today);
  const dayDescriptions = days.map(
    ({ localDate, mood }) =>
      `${formatWeekday(getWeekday(localDate), 'long')} ${mood ? MOOD_LABELS[mood] : 'no check-in'}`,
  );
  return (
    <Touchable
      label={`Last seven days: ${dayDescriptions.join(', ')}`}
      accessibilityHint="Opens History"
      onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
      className="min-h-11 justify-center"
    >
      <View className="flex-row gap-[3px] rounded-full border border-border bg-surface p-2.5">
        {days.map(({ localDate, mood }) => (
          <View
            key={localDate}
            className={`h-[9px] w-[9px] rounded-full ${mood ? `bg-mood${mood}` : 'border border-controlTrack'}`}
          />
        ))}
      </View>
    </Touchable>
  );
}
