import { useState, type ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { DateTimeRow } from '../../components/DateTimeRow';
import { EditorScreen } from '../../components/EditorScreen';
import { PageIntro } from '../../components/PageIntro';
import { deleteReminder, listReminders } from '../../db/reminders';
import { ALL_WEEKDAYS, type ReminderInput } from '../../domain/reminder';
import { useAnalytics } from '../../hooks/useAnalytics';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useEditorInput } from '../../hooks/useEditorInput';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { PermissionBanner } from './NotificationBanners';
import { NotificationPreview } from './NotificationPreview';
import { useNotificationState } from './ReminderProvider';
import { useStoreReminder } from './useStoreReminder';
import { WeekdayField } from './WeekdayField';

const DEFAULT_TIME = '20:00';

function createReminder(id: string): ReminderInput {
  return {
    id,
    kind: 'checkin',
    taskId: null,
    time: DEFAULT_TIME,
    weekdays: ALL_WEEKDAYS,
    isEnabled: false,
  };
}

export function ReminderEditorScreen({ route }: RootScreenProps<'ReminderEditor'>): ReactNode {
  const { reminderId } = route.params;
  const isNew = reminderId === undefined;
  const { crypto } = useServices();
  const analytics = useAnalytics();
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  const storeReminder = useStoreReminder();
  const { requestPermission } = useNotificationState();
  const [original] = useState(
    () =>
      listReminders(database).find(({ id }) => id === reminderId) ??
      createReminder(crypto.createUuid()),
  );
  const [reminder, setReminder] = useEditorInput(original);

  async function saveReminder(): Promise<boolean> {
    if (reminder.weekdays.length === 0) return false;
    if (!isNew) return storeReminder(reminder);
    const status = await requestPermission();
    if (status === null || !storeReminder({ ...reminder, isEnabled: status === 'granted' }))
      return false;
    analytics.track('reminder_added');
    return true;
  }

  const deletion = {
    label: 'Delete reminder',
    question: 'Delete this reminder?',
    message: 'Its notifications will stop.',
    onDelete: () =>
      writeDatabase(
        () => deleteReminder(database, original.id),
        'Couldn’t delete the reminder. Please try again.',
      ),
  };

  return (
    <EditorScreen
      title={isNew ? 'New reminder' : 'Edit reminder'}
      hasUnsavedInput={
        reminder.time !== original.time || reminder.weekdays.join() !== original.weekdays.join()
      }
      onSave={saveReminder}
      deletion={isNew ? undefined : deletion}
    >
      <PageIntro title="When suits you?" message="It’s only a nudge. Skipping is fine." />
      <PermissionBanner hasReminder={!isNew} />
      <ListCard>
        <DateTimeRow
          title="Time"
          mode="time"
          value={reminder.time}
          onChange={(time) => setReminder({ ...reminder, time })}
        />
      </ListCard>
      <WeekdayField
        weekdays={reminder.weekdays}
        onChange={(weekdays) => setReminder({ ...reminder, weekdays })}
      />
      <NotificationPreview kind="checkin" />
    </EditorScreen>
  );
}
