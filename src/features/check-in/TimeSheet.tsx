import { useState, type ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { DateTimeRow } from '../../components/DateTimeRow';
import { PickerSheet } from '../../components/PickerSheet';
import { FieldError } from '../../components/TextField';
import { addLocalDays, type LocalDate, type LocalTime } from '../../domain/calendar';
import { getCreatedAtError, MAX_BACKDATE_DAYS } from '../../domain/checkIn';
import {
  getLocalDate,
  getLocalTime,
  moveRecordedTime,
  type RecordedTime,
} from '../../domain/recordedTime';
import { useLocalDate } from '../../hooks/useClockValue';
import { useServices } from '../../hooks/useServices';

interface TimeSheetProps {
  initialTime: RecordedTime;
  /** Called only with a changed and allowed time. */
  onConfirm(time: RecordedTime): void;
  onClose(): void;
}

export function TimeSheet({ initialTime, onConfirm, onClose }: TimeSheetProps): ReactNode {
  const { clock } = useServices();
  const today = useLocalDate();
  const [changedTime, setChangedTime] = useState<RecordedTime | null>(null);
  const time = changedTime ?? initialTime;
  const error = changedTime && getCreatedAtError(changedTime.createdAt, clock.getNow());

  function moveTime(localDate: LocalDate, localTime: LocalTime): void {
    setChangedTime(moveRecordedTime(initialTime, localDate, localTime, clock.getTimeZone()));
  }

  function confirmTime(): void {
    if (error) return;
    if (changedTime) onConfirm(changedTime);
    onClose();
  }

  return (
    <PickerSheet title="When was this?" onConfirm={confirmTime} onCancel={onClose}>
      <ListCard>
        <DateTimeRow
          title="Date"
          mode="date"
          value={getLocalDate(time)}
          minimumDate={addLocalDays(today, -MAX_BACKDATE_DAYS)}
          maximumDate={today}
          onChange={(localDate) => moveTime(localDate, getLocalTime(time))}
        />
        <DateTimeRow
          title="Time"
          mode="time"
          value={getLocalTime(time)}
          onChange={(localTime) => moveTime(getLocalDate(time), localTime)}
        />
      </ListCard>
      {error && <FieldError message={error} />}
    </PickerSheet>
  );
}
