import {
  createContext,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { getSettings, updateSettings } from '../../db/settings';
import { runTransaction } from '../../db/transaction';
import {
  addFailedAttempt,
  advanceCountdown,
  COUNTDOWN_INTERVAL_MS,
  MAX_FAILED_ATTEMPTS,
  NO_ATTEMPTS,
  restoreAttempts,
  type Attempts,
} from '../../domain/lock';
import { useDatabase } from '../../hooks/useDatabase';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useServices } from '../../hooks/useServices';
import type { Database } from '../../services/database';

interface AttemptCounter {
  /** The rest of the lockout, or 0 while input is accepted. */
  remainingSeconds: number;
  hasReachedLimit: boolean;
  /** Returns the number of consecutive failures. */
  recordFailure(): number;
  recordSuccess(): void;
}

const AttemptCounterContext = createContext<AttemptCounter | null>(null);

function persistAttempts(database: Database, { failedAttemptCount, lockedUntil }: Attempts): void {
  try {
    const stored = getSettings(database);
    if (stored.failedAttemptCount === failedAttemptCount && stored.lockedUntil === lockedUntil) {
      return;
    }
    runTransaction(database, () => updateSettings(database, { failedAttemptCount, lockedUntil }));
  } catch {
    // The state in memory still enforces the limit, and its next change retries the write.
  }
}

/** Counts the wrong attempts of every passcode prompt. The database carries them over a restart. */
export function AttemptCounterProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const database = useDatabase();
  const [attempts, setAttempts] = useState(() =>
    restoreAttempts(getSettings(database), clock.getNow()),
  );

  useEffect(() => persistAttempts(database, attempts), [attempts, database]);

  const updateCountdown = useEffectEvent(() => {
    const now = clock.getNow();
    setAttempts((current) => advanceCountdown(current, now));
  });
  useEffect(() => {
    if (attempts.lockedUntil === null) return;
    const timer = setInterval(() => updateCountdown(), COUNTDOWN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [attempts.lockedUntil]);

  const counter: AttemptCounter = {
    remainingSeconds: Math.ceil(attempts.remainingMs / 1000),
    hasReachedLimit: attempts.failedAttemptCount >= MAX_FAILED_ATTEMPTS,
    recordFailure() {
      const nextAttempts = addFailedAttempt(attempts, clock.getNow());
      // Before the result is shown, so that quitting the app cannot discard the attempt.
      persistAttempts(database, nextAttempts);
      setAttempts(nextAttempts);
      return nextAttempts.failedAttemptCount;
    },
    recordSuccess: () => setAttempts(NO_ATTEMPTS),
  };
  return <AttemptCounterContext value={counter}>{children}</AttemptCounterContext>;
}

export function useAttemptCounter(): AttemptCounter {
  return useRequiredContext(AttemptCounterContext, 'AttemptCounterContext');
}
