import { useEffect, useState } from 'react';

import { getSettings } from '../../db/settings';
import type { ReminderKind } from '../../domain/reminder';
import { useDatabase } from '../../hooks/useDatabase';
import { useServices } from '../../hooks/useServices';

export interface PendingTap {
  tappedKind: ReminderKind | null;
  clearTap(): void;
}

/** Holds the latest tap on a notification until it is cleared. */
export function usePendingTap(): PendingTap {
  const { lifecycle, notifier } = useServices();
  const database = useDatabase();
  const [tappedKind, setTappedKind] = useState<ReminderKind | null>(null);

  useEffect(() => {
    let deferredKind: ReminderKind | null = null;

    // A tap can arrive just before the foreground event that engages the lock. Publishing it in
    // that event puts both in one render, so it never reaches a navigator that is about to unmount.
    function publishTap(): void {
      if (deferredKind === null || lifecycle.getState() !== 'active') return;
      if (getSettings(database).isOnboardingDone) setTappedKind(deferredKind);
      deferredKind = null;
    }

    const unsubscribeFromLifecycle = lifecycle.subscribe(publishTap);
    const unsubscribeFromTaps = notifier.subscribeToTaps((kind) => {
      deferredKind = kind;
      publishTap();
    });
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromTaps();
    };
  }, [database, lifecycle, notifier]);

  return { tappedKind, clearTap: () => setTappedKind(null) };
}
