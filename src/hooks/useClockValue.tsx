import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { LocalDate } from '../domain/calendar';
import { getLocalDate, type RecordedTime } from '../domain/recordedTime';
import { getCurrentTime } from '../services/clock';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

const CurrentTimeContext = createContext<StoreApi<RecordedTime> | null>(null);

/** Reads the clock at each full minute and on each lifecycle change, once for all components. */
export function CurrentTimeProvider({ children }: PropsWithChildren): ReactNode {
  const { clock, lifecycle } = useServices();
  const [store] = useState(() => createStore(() => getCurrentTime(clock)));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateAndSchedule(): void {
      clearTimeout(timer);
      const delayMs = millisecondsInMinute - (clock.getNow().getTime() % millisecondsInMinute);
      timer = setTimeout(updateAndSchedule, delayMs);
      store.setState(getCurrentTime(clock));
    }
    updateAndSchedule();
    const unsubscribe = lifecycle.subscribe(updateAndSchedule);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, lifecycle, store]);

  return <CurrentTimeContext value={store}>{children}</CurrentTimeContext>;
}

/** Returns `select` of the current minute, and rerenders only when that value changes. */
export function useClockValue<Value extends string | number>(
  select: (now: RecordedTime) => Value,
): Value {
  return useStore(useRequiredContext(CurrentTimeContext, 'CurrentTimeContext'), select);
}

/** Returns today's date, which changes at local midnight. */
export function useLocalDate(): LocalDate {
  return useClockValue(getLocalDate);
}
