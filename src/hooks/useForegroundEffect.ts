import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls `effect` on mount and each time the app becomes active. */
export function useForegroundEffect(effect: () => void): void {
  const { lifecycle } = useServices();
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    runEffect();
    return lifecycle.subscribe((state) => {
      if (state === 'active') runEffect();
    });
  }, [lifecycle]);
}
