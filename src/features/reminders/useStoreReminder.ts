import { listReminders, upsertReminder } from '../../db/reminders';
import { getNotificationLimitError, type ReminderInput } from '../../domain/reminder';
import { showErrorToast } from '../../hooks/toasts';
import { useDatabase } from '../../hooks/useDatabase';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';

/** The returned function reports whether `reminder` was stored, and shows the reason if not. */
export function useStoreReminder(): (reminder: ReminderInput) => boolean {
  const database = useDatabase();
  const writeDatabase = useDatabaseWrite();
  return (reminder) => {
    const limitError = getNotificationLimitError(listReminders(database), reminder);
    if (limitError) showErrorToast(limitError);
    return !limitError && writeDatabase(() => upsertReminder(database, reminder));
  };
}
