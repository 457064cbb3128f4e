import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useState } from 'react';

import type { PermissionGuarded } from '../services/permission';
import { showErrorToast } from './toasts';
import { useForegroundEffect } from './useForegroundEffect';

interface Permission<Status> {
  /** Null until the system has answered, and "unknown" if it cannot. */
  status: Status | 'unknown' | null;
  /** Shows the system's prompt. On failure, shows an error toast and resolves to null. */
  requestPermission(): Promise<Status | null>;
}

/** Tracks the permission of `service`, which another screen or system settings can change. */
export function usePermission<Status>(service: PermissionGuarded<Status>): Permission<Status> {
  const navigation = use(NavigationContext);
  const [status, setStatus] = useState<Permission<Status>['status']>(null);

  const refreshStatus = useCallback(() => {
    service.getPermissionStatus().then(setStatus, () => setStatus('unknown'));
  }, [service]);
  useForegroundEffect(refreshStatus);
  useEffect(() => navigation?.addListener('focus', refreshStatus), [navigation, refreshStatus]);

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
