import { listReminders } from '../../db/reminders';
import type { Reminder } from '../../domain/reminder';
import type { Database } from '../../services/database';
import type { Services } from '../../services/services';

type SyncServices = Pick<Services, 'clock' | 'notifier'>;

async function listActiveReminders(
  database: Database,
  { notifier }: SyncServices,
): Promise<Reminder[]> {
  const reminders = listReminders(database).filter((reminder) => reminder.isEnabled);
  if (reminders.length === 0) return [];
  return (await notifier.getPermissionStatus()) === 'granted' ? reminders : [];
}

/**
 * Returns the function that makes the system's schedule match the database. Its runs never
 * overlap. It never writes to the database, so no failure can turn a reminder off.
 */
export function createReminderSync(
  database: Database,
  services: SyncServices,
): () => Promise<void> {
  const { clock, notifier } = services;
  let scheduledTimeZone: string | null = null;
  let previousRun: Promise<void> = Promise.resolve();

  async function updateSchedule(): Promise<void> {
    const reminders = await listActiveReminders(database, services);
    const pendingIds = await notifier.listPendingIds();
    const expectedIds = reminders.flatMap((reminder) => reminder.notificationIds);

    // Cancelling first keeps the count within the system's limit.
    const staleIds = pendingIds.filter((id) => !expectedIds.includes(id));
    if (staleIds.length > 0) await notifier.cancel(staleIds);

    // Android still lists a notification whose alarm was lost in a force stop or set in another
    // zone, so the first run and a zone change schedule every reminder again.
    const timeZone = clock.getTimeZone();
    for (const reminder of reminders) {
      const isPending = reminder.notificationIds.every((id) => pendingIds.includes(id));
      if (!isPending || timeZone !== scheduledTimeZone) await notifier.schedule(reminder);
    }
    scheduledTimeZone = timeZone;
  }

  return function syncReminders(): Promise<void> {
    previousRun = previousRun.then(updateSchedule, updateSchedule);
    return previousRun;
  };
}
