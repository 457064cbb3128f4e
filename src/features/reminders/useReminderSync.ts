import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { listReminders } from '../../db/reminders';
import { subscribeToCommits } from '../../db/transaction';
import { useClockValue } from '../../hooks/useClockValue';
import { useDatabase } from '../../hooks/useDatabase';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import type { Database } from '../../services/database';
import type { PermissionStatus } from '../../services/permission';
import { createReminderSync } from './syncReminders';

export interface ReminderSync {
  hasSyncFailed: boolean;
  runSync(): void;
}

/** Returns a string that changes with the expected schedule, whichever feature wrote the change. */
function getScheduleKey(database: Database): string {
  return listReminders(database)
    .flatMap((reminder) => reminder.notificationIds)
    .join();
}

/** Syncs at launch, on each return to the app, and when a reminder, permission or zone changes. */
export function useReminderSync(permissionStatus: PermissionStatus | null): ReminderSync {
  const services = useServices();
  const database = useDatabase();
  // Unlike useDatabaseQuery, this rerenders only for a commit that changes the key.
  const scheduleKey = useSyncExternalStore(subscribeToCommits, () => getScheduleKey(database));
  const timeZone = useClockValue(() => services.clock.getTimeZone());
  const [hasSyncFailed, setHasSyncFailed] = useState(false);
  const syncReminders = useMemo(() => createReminderSync(database, services), [database, services]);

  const runSync = useCallback(() => {
    syncReminders().then(
      () => setHasSyncFailed(false),
      () => setHasSyncFailed(true),
    );
  }, [syncReminders]);

  useForegroundEffect(runSync);
  useEffect(runSync, [runSync, scheduleKey, permissionStatus, timeZone]);

  return { hasSyncFailed, runSync };
}
