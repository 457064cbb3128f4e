import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import type { PermissionGuarded } from '../services/permission';
import { useForegroundEffect } from './useForegroundEffect';

/**
 * Returns the permission of `service` to a screen that stays mounted while another one requests
 * it. The result is null until the system has answered, and "unknown" if it cannot.
 */
export function usePermissionStatus<Status>(
  service: PermissionGuarded<Status>,
): Status | 'unknown' | null {
  const navigation = useNavigation();
  const [status, setStatus] = useState<Status | 'unknown' | null>(null);
  const refreshStatus = useCallback(() => {
    service.getPermissionStatus().then(setStatus, () => setStatus('unknown'));
  }, [service]);
  useForegroundEffect(refreshStatus);
  useEffect(() => navigation.addListener('focus', refreshStatus), [navigation, refreshStatus]);
  return status;
}
