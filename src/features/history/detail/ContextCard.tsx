import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { LocalDate } from '../../../domain/calendar';
import type { StoredCheckIn } from '../../../domain/checkIn';
import { getLocalDate, getLocalTime, toRecordedTime } from '../../../domain/recordedTime';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import type { Database } from '../../../services/database';
import { loadPrecedingMood } from '../analysis/periodMood';
import { subtractRounded } from '../analysis/statistics';
import { MISSING_VALUE } from '../StatTile';
import { useHistoryFormatter } from '../useHistoryFormatter';

const BASELINE_DAY_COUNT = 30;

interface RowProps {
  checkIn: StoredCheckIn;
}

function loadBaselineMood(database: Database, localDate: LocalDate): number | null {
  return loadPrecedingMood(database, localDate, BASELINE_DAY_COUNT);
}

function LocationRow({ checkIn: { placeName, latitude, longitude } }: RowProps): ReactNode {
  // Coordinates keep the decimal point in every locale, because a comma separates them.
  const coordinates =
    latitude === null || longitude === null
      ? null
      : `${latitude.toFixed(2)}, ${longitude.toFixed(2)}`;
  return (
    <ListRow
      icon="location-outline"
      title={placeName ?? 'Location'}
      subtitle={coordinates ?? (placeName ? undefined : MISSING_VALUE)}
    />
  );
}

function ComparisonRow({ checkIn }: RowProps): ReactNode {
  const { formatMood } = useHistoryFormatter();
  const baselineMood = useDatabaseQuery(loadBaselineMood, checkIn.localDate);
  const periodText = `the ${BASELINE_DAY_COUNT} days before`;
  if (baselineMood === null) {
    return (
      <ListRow
        icon="analytics-outline"
        title="Nothing to compare with yet"
        subtitle={`No check-ins in ${periodText}`}
      />
    );
  }
  const difference = subtractRounded(checkIn.mood, baselineMood);
  const relation =
    difference === 0
      ? 'The same as'
      : `${formatMood(Math.abs(difference))} ${difference > 0 ? 'above' : 'below'}`;
  return (
    <ListRow
      icon="analytics-outline"
      title={`${relation} your ${BASELINE_DAY_COUNT}-day average`}
      subtitle={`${checkIn.mood} here · ${formatMood(baselineMood)} in ${periodText}`}
    />
  );
}

function SourceRow({ checkIn: { source, createdAt, updatedAt } }: RowProps): ReactNode {
  const { clock } = useServices();
  const { formatTime } = useLocale();
  const { formatDateInContext } = useHistoryFormatter();
  const isSavedLater = Date.parse(updatedAt) - Date.parse(createdAt) >= millisecondsInMinute;
  const savedTime = toRecordedTime(new Date(updatedAt), clock.getTimeZone());
  const savedText = `${formatDateInContext(getLocalDate(savedTime), 'short')}, ${formatTime(getLocalTime(savedTime))}`;
  return (
    <ListRow
      icon={source === 'watch' ? 'watch-outline' : 'phone-portrait-outline'}
      title={source === 'watch' ? 'Logged on your watch' : 'Logged on this phone'}
      subtitle={isSavedLater ? `Last saved ${savedText}` : undefined}
    />
  );
}

export function ContextCard({ checkIn }: RowProps): ReactNode {
  return (
    <ListCard>
      <LocationRow checkIn={checkIn} />
      <ComparisonRow checkIn={checkIn} />
      <SourceRow checkIn={checkIn} />
    </ListCard>
  );
}
