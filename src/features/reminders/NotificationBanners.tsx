import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { useNotificationState } from './ReminderProvider';

/** Reports a missing permission. While it is "undetermined", renders only if `hasReminder`. */
export function PermissionBanner({ hasReminder }: { hasReminder: boolean }): ReactNode {
  const { permissionStatus, isBlocked, requestPermission } = useNotificationState();
  const openSystemSettings = useOpenSystemSettings();
  const isDenied = permissionStatus === 'denied';
  if (!isDenied && !(isBlocked && hasReminder)) return null;
  return (
    <Banner
      icon="notifications-off-outline"
      text="Notifications are off for Clearing, so reminders stay off."
      action={
        isDenied
          ? { label: 'Open system settings', onPress: openSystemSettings }
          : { label: 'Allow notifications', onPress: requestPermission }
      }
    />
  );
}

export function SyncErrorBanner(): ReactNode {
  const { hasSyncFailed, runSync } = useNotificationState();
  if (!hasSyncFailed) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      text="Your reminders are saved, but your phone couldn’t update its schedule."
      action={{ label: 'Try again', onPress: runSync }}
    />
  );
}
