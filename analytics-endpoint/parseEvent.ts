import { ANALYTICS_EVENT_NAMES, type AnalyticsEvent } from '../src/services/analytics';

/** No pattern admits free text, so the log cannot receive content. */
const FIELD_PATTERNS: Record<keyof AnalyticsEvent, RegExp> = {
  name: new RegExp(`^(${ANALYTICS_EVENT_NAMES.join('|')})$`),
  appVersion: /^\d{1,4}\.\d{1,4}\.\d{1,4}$/,
  platform: /^(ios|android)$/,
  installId: /^[0-9a-f]{32}$/,
};

function isAnalyticsEvent(value: unknown): value is AnalyticsEvent {
  if (typeof value !== 'object' || value === null) return false;
  const fields: Record<string, unknown> = { ...value };
  const patterns = Object.entries(FIELD_PATTERNS);
  return (
    Object.keys(fields).length === patterns.length &&
    patterns.every(([key, pattern]) => typeof fields[key] === 'string' && pattern.test(fields[key]))
  );
}

/** Returns null unless `body` is a JSON object with exactly the four valid fields. */
export function parseEvent(body: string): AnalyticsEvent | null {
  try {
    const value: unknown = JSON.parse(body);
    return isAnalyticsEvent(value) ? value : null;
  } catch {
    return null;
  }
}
