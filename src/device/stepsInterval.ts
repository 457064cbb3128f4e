import { getLocalDate, resolveWallClock } from '../domain/recordedTime';
import { getCurrentTime, type Clock } from '../services/clock';

/** Returns the ISO instants of today's local midnight and of now. */
export function getStepsInterval(clock: Clock): { startTime: string; endTime: string } {
  const now = getCurrentTime(clock);
  const midnight = resolveWallClock(getLocalDate(now), '00:00', clock.getTimeZone());
  return { startTime: midnight.createdAt, endTime: now.createdAt };
}
