import { createContext, type PropsWithChildren, type ReactNode } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useServices } from '../../hooks/useServices';
import type { PermissionStatus } from '../../services/permission';
import { usePendingTap, type PendingTap } from './usePendingTap';
import { useReminderSync, type ReminderSync } from './useReminderSync';

interface NotificationState extends ReminderSync, PendingTap {
  permissionStatus: PermissionStatus | null;
  /** The system is known to deliver nothing, so even an enabled reminder is shown as off. */
  isBlocked: boolean;
  /** Prompts if the system still can. On failure, shows an error toast and resolves to null. */
  requestPermission(): Promise<PermissionStatus | null>;
}

const NotificationStateContext = createContext<NotificationState | null>(null);

/** Mounted above the lock, so the schedule stays current and a tap waits for the passcode. */
export function ReminderProvider({ children }: PropsWithChildren): ReactNode {
  const { status, requestPermission } = usePermission(useServices().notifier);
  const permissionStatus = status === 'unknown' ? null : status;
  const sync = useReminderSync(permissionStatus);
  const pendingTap = usePendingTap();
  const isBlocked = permissionStatus !== null && permissionStatus !== 'granted';
  return (
    <NotificationStateContext
      value={{ ...sync, ...pendingTap, permissionStatus, isBlocked, requestPermission }}
    >
      {children}
    </NotificationStateContext>
  );
}

export function useNotificationState(): NotificationState {
  return useRequiredContext(NotificationStateContext, 'NotificationStateContext');
}
