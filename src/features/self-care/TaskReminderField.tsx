import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { DateTimeRow } from '../../components/DateTimeRow';
import { SwitchRow } from '../../components/ListRow';
import { FieldError } from '../../components/TextField';
import type { LocalTime } from '../../domain/calendar';
import { PermissionBanner } from '../reminders/NotificationBanners';
import { NotificationPreview } from '../reminders/NotificationPreview';
import { useNotificationState } from '../reminders/ReminderProvider';

export interface TaskReminderValue {
  /** "disabled" is a stored time that is switched off, as after a restore or a refused prompt. */
  status: 'none' | 'disabled' | 'enabled';
  time: LocalTime;
}

interface TaskReminderFieldProps {
  value: TaskReminderValue;
  error: string | null;
  onChange(changes: Partial<TaskReminderValue>): void;
}

export function TaskReminderField({ value, error, onChange }: TaskReminderFieldProps): ReactNode {
  const { isBlocked, requestPermission } = useNotificationState();
  const hasReminder = value.status !== 'none';
  const isOn = value.status === 'enabled' && !isBlocked;

  async function switchReminder(isSwitchedOn: boolean): Promise<void> {
    if (!isSwitchedOn) onChange({ status: 'none' });
    // After a refusal the choice is kept, so the switch turns on once notifications are allowed.
    else if ((await requestPermission()) !== null) onChange({ status: 'enabled' });
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon={hasReminder && !isOn ? 'notifications-off-outline' : 'notifications-outline'}
          title="Daily reminder"
          isOn={isOn}
          onChange={switchReminder}
        />
        {hasReminder && (
          <DateTimeRow
            title="Time"
            mode="time"
            value={value.time}
            onChange={(time) => onChange({ time })}
          />
        )}
        {hasReminder && !isOn && (
          <Button
            label="Remove reminder"
            variant="plain"
            onPress={() => onChange({ status: 'none' })}
          />
        )}
      </ListCard>
      {error && <FieldError message={error} />}
      <PermissionBanner hasReminder={hasReminder} />
      {isOn && <NotificationPreview kind="task" />}
    </>
  );
}
