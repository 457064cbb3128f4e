import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import type { LocalDate } from '../../domain/calendar';
import { getLocalTime, type RecordedTime } from '../../domain/recordedTime';
import { useClockValue } from '../../hooks/useClockValue';
import { useLocale } from '../../hooks/useLocale';
import { useScreenSize } from '../../hooks/useScreenSize';
import { WeekDots } from './WeekDots';

function getGreeting(now: RecordedTime): string {
  const localTime = getLocalTime(now);
  if (localTime < '05:00') return 'Hello';
  if (localTime < '12:00') return 'Good morning';
  return localTime < '18:00' ? 'Good afternoon' : 'Good evening';
}

export function HomeHeader({ today }: { today: LocalDate }): ReactNode {
  const { formatDate } = useLocale();
  const { isNarrow } = useScreenSize();
  const greeting = useClockValue(getGreeting);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="shrink">
        <Text variant="label" color="textSecondary">
          {formatDate(today, 'long')}
        </Text>
        <Text role="heading" variant={isNarrow ? 'title' : 'display'}>
          {greeting}
        </Text>
      </View>
      <WeekDots today={today} />
    </View>
  );
}
