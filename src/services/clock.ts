import { toRecordedTime, type RecordedTime } from '../domain/recordedTime';

export interface Clock {
  getNow(): Date;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
}

export function getCurrentTime(clock: Clock): RecordedTime {
  return toRecordedTime(clock.getNow(), clock.getTimeZone());
}
