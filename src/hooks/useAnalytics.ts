import { useMemo } from 'react';

import { getSettings } from '../db/settings';
import type { Analytics } from '../services/analytics';
import { useDatabase } from './useDatabase';
import { useServices } from './useServices';

/** Consent is read at each call, so an opt-out applies to the very next event. */
export function useAnalytics(): Analytics {
  const { analyticsTransport, appInfo } = useServices();
  const database = useDatabase();
  return useMemo(
    () => ({
      track(name) {
        const { isOnboardingDone, isAnalyticsEnabled, installId } = getSettings(database);
        if (!isOnboardingDone || !isAnalyticsEnabled) return;
        const { version: appVersion, platform } = appInfo;
        analyticsTransport.sendEvent({ name, appVersion, platform, installId });
      },
    }),
    [analyticsTransport, appInfo, database],
  );
}
