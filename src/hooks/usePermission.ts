import { useState } from 'react';

import type { PermissionGuarded } from '../services/permission';
import { showErrorToast } from './toasts';
import { useForegroundEffect } from './useForegroundEffect';

interface Permission<Status> {
  /** Null until the system has answered. */
  status: Status | null;
  /** Shows the system's prompt. On failure, shows an error toast and resolves to null. */
  requestPermission(): Promise<Status | null>;
}

/** Tracks the permission of `service`, and reads it again on return from system settings. */
export function usePermission<Status>(service: PermissionGuarded<Status>): Permission<Status> {
  const [status, setStatus] = useState<Status | null>(null);

  useForegroundEffect(() => {
    service.getPermissionStatus().then(setStatus, () => setStatus(null));
  });

  async function requestPermission(): Promise<Status | null> {
    try {
      const result = await service.requestPermission();
      setStatus(result);
      return result;
    } catch {
      showErrorToast('Your phone couldn’t ask for permission. Please try again.');
      return null;
    }
  }

  return { status, requestPermission };
}
