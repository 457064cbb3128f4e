import type { ReactNode } from 'react';

import { Card, ListCard } from '../../components/Card';
import { CheckInRow } from '../../components/CheckInRow';
import { SectionHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { listCheckInsOnDate } from '../../db/checkIns';
import { useLocalDate } from '../../hooks/useClockValue';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { SupportSheet } from '../check-in/SupportSheet';
import { SelfCareSummary } from '../self-care/SelfCareSummary';
import { CheckInCard } from './CheckInCard';
import { HomeHeader } from './HomeHeader';

export function HomeScreen(): ReactNode {
  const today = useLocalDate();
  const checkIns = useDatabaseQuery(listCheckInsOnDate, today);
  return (
    <Screen isTab>
      <HomeHeader today={today} />
      <CheckInCard latestCheckIn={checkIns[0]} />
      <SelfCareSummary />
      <SectionHeader title="Today’s check-ins" />
      {checkIns.length === 0 ? (
        <Card className="items-center gap-0.5 px-4 py-6">
          <Text variant="bodyStrong" className="text-center">
            No check-ins yet today.
          </Text>
          <Text variant="caption" color="textSecondary" className="text-center">
            It only takes a few seconds.
          </Text>
        </Card>
      ) : (
        <ListCard>
          {checkIns.map((checkIn) => (
            <CheckInRow key={checkIn.id} checkIn={checkIn} />
          ))}
        </ListCard>
      )}
      <SupportSheet />
    </Screen>
  );
}
