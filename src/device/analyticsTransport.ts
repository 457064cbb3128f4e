import axios from 'axios';

import type { AnalyticsTransport } from '../services/analytics';

const TIMEOUT_MS = 5000;

/** Sends nothing if `url` is undefined or empty. */
export function createAnalyticsTransport(url: string | undefined): AnalyticsTransport {
  return {
    sendEvent({ name, appVersion, platform, installId }) {
      if (!url) return;
      axios
        .post(
          url,
          { name, appVersion, platform, installId },
          // React Native attaches cookies by default, and one could outlive the install id.
          { timeout: TIMEOUT_MS, withCredentials: false },
        )
        .catch(() => {
          // Delivery is best effort: a failed request is neither retried nor reported.
        });
    },
  };
}
