import { useEffect } from 'react';

import { useAnalytics } from '../../hooks/useAnalytics';

export function LaunchTracker(): null {
  const analytics = useAnalytics();
  useEffect(() => analytics.track('app_opened'), [analytics]);
  return null;
}
