import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useSyncExternalStore } from 'react';

import type { LocalDate } from '../domain/calendar';
import { getLocalDate, type RecordedTime } from '../domain/recordedTime';
import { getCurrentTime } from '../services/clock';
import { useServices } from './useServices';

/**
 * Returns `select` of the current time. Checks at each full minute and on each lifecycle change,
 * and rerenders only when the selected value differs.
 */
export function useClockValue<Value extends string | number>(
  select: (now: RecordedTime) => Value,
): Value {
  const { clock, lifecycle } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function notifyAndSchedule(): void {
        clearTimeout(timer);
        const delayMs = millisecondsInMinute - (clock.getNow().getTime() % millisecondsInMinute);
        timer = setTimeout(notifyAndSchedule, delayMs);
        listener();
      }
      notifyAndSchedule();
      const unsubscribe = lifecycle.subscribe(notifyAndSchedule);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => select(getCurrentTime(clock)));
}

/** Returns today's date, which changes at local midnight. */
export function useLocalDate(): LocalDate {
  return useClockValue(getLocalDate);
}
