/** No event reveals a mood or a request for help, so Self-Care and Resources have none. */
export const ANALYTICS_EVENT_NAMES = [
  'app_opened',
  'onboarding_completed',
  'check_in_saved',
  'history_viewed',
  'reminder_added',
  'export_created',
  'backup_created',
  'backup_restored',
] as const;

export type AnalyticsEventName = (typeof ANALYTICS_EVENT_NAMES)[number];

export interface AppInfo {
  version: string;
  platform: 'ios' | 'android';
}

/** The complete request body. */
export interface AnalyticsEvent {
  name: AnalyticsEventName;
  appVersion: string;
  platform: AppInfo['platform'];
  installId: string;
}

export interface Analytics {
  track(name: AnalyticsEventName): void;
}

export interface AnalyticsTransport {
  /** Sends in the background and drops a failure. Never throws. */
  sendEvent(event: AnalyticsEvent): void;
}
