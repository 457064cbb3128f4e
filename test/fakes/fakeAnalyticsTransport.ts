import type { AnalyticsEvent, AnalyticsTransport } from '../../src/services/analytics';

export interface FakeAnalyticsTransport extends AnalyticsTransport {
  events: AnalyticsEvent[];
}

export function createFakeAnalyticsTransport(): FakeAnalyticsTransport {
  const events: AnalyticsEvent[] = [];
  return { events, sendEvent: (event) => events.push(event) };
}
