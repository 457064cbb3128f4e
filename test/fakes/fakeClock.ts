import type { Clock } from '../../src/services/clock';

export interface FakeClock extends Clock {
  /** `offsetMs` is added to the system time, as if the user had changed the device's clock. */
  state: { offsetMs: number; timeZone: string };
}

export function createFakeClock(): FakeClock {
  const state = { offsetMs: 0, timeZone: 'America/Los_Angeles' };
  return {
    state,
    getNow: () => new Date(Date.now() + state.offsetMs),
    getTimeZone: () => state.timeZone,
  };
}
