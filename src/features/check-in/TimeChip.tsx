import { useState, type ReactNode } from 'react';

import { MenuChip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { isOlderThanBackdateLimit, MAX_BACKDATE_DAYS } from '../../domain/checkIn';
import { getLocalDate, getLocalTime } from '../../domain/recordedTime';
import { useClockValue, useLocalDate } from '../../hooks/useClockValue';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { getCurrentTime } from '../../services/clock';
import { useDraft, useDraftStore } from './draftStore';
import { TimeSheet } from './TimeSheet';

export function TimeChip(): ReactNode {
  const { clock } = useServices();
  const { formatRelativeDate, formatTime } = useLocale();
  const draftStore = useDraftStore();
  const time = useDraft((draft) => draft.time);
  const original = useDraft((draft) => draft.original);
  const today = useLocalDate();
  const localTime = useClockValue((now) => getLocalTime(time ?? now));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const dateText = formatRelativeDate(time ? getLocalDate(time) : today, today, 'medium');
  const text = `${dateText}, ${formatTime(localTime)}`;

  if (original && isOlderThanBackdateLimit(original.createdAt, clock.getNow())) {
    return (
      <Text variant="caption" color="textSecondary" className="py-1 text-center">
        {`${text}\nThe time can’t be changed after ${MAX_BACKDATE_DAYS} days.`}
      </Text>
    );
  }
  return (
    <>
      <MenuChip
        label={`Change time, ${text}`}
        text={text}
        icon="time-outline"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeSheet
          initialTime={time ?? getCurrentTime(clock)}
          onConfirm={(chosenTime) => draftStore.setState({ time: chosenTime })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
