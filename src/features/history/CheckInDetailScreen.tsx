import type { ReactNode } from 'react';

import { NavigationHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import { findCheckIn } from '../../db/checkIns';
import { MOOD_LABELS } from '../../domain/mood';
import { getLocalTime } from '../../domain/recordedTime';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useLocale } from '../../hooks/useLocale';
import type { RootScreenProps } from '../../navigation/routes';
import { CheckInActions } from './detail/CheckInActions';
import { ContextCard } from './detail/ContextCard';
import { MeasurementTiles } from './detail/MeasurementTiles';
import { TriggersAndNote } from './detail/TriggersAndNote';
import { MissingContentScreen } from './MissingContentScreen';
import { MoodHero } from './MoodHero';
import { useHistoryFormatter } from './useHistoryFormatter';

const HEADER_TITLE = 'Check-in';

export function CheckInDetailScreen({ route }: RootScreenProps<'CheckInDetail'>): ReactNode {
  const { formatTime } = useLocale();
  const { formatDateInContext } = useHistoryFormatter();
  const checkIn = useDatabaseQuery(findCheckIn, route.params.checkInId);

  if (!checkIn) {
    return (
      <MissingContentScreen
        headerTitle={HEADER_TITLE}
        title="This check-in is no longer here"
        message="It was removed from your journal."
      />
    );
  }
  const { mood, localDate } = checkIn;
  const subtitle = `${formatDateInContext(localDate, 'medium')} · ${formatTime(getLocalTime(checkIn))}`;
  return (
    <Screen
      header={<NavigationHeader title={HEADER_TITLE} />}
      skyColor={`moodTint${mood}`}
      hero={<MoodHero mood={mood} title={MOOD_LABELS[mood]} subtitle={subtitle} />}
      footer={<CheckInActions checkIn={checkIn} />}
    >
      <TriggersAndNote checkIn={checkIn} />
      <MeasurementTiles checkIn={checkIn} />
      <ContextCard checkIn={checkIn} />
    </Screen>
  );
}
