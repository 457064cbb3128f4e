import { useRef, useState } from 'react';

interface BusyState {
  isBusy: boolean;
  /** Runs `work` once the busy state is on screen. Ignores the call while other work runs. */
  runWhileBusy(work: () => unknown): Promise<void>;
}

/** An animation frame callback runs before its paint, and a timer that it sets runs after. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** For work that blocks the JavaScript thread for longer than a frame. */
export function useBusyState(): BusyState {
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function runWhileBusy(work: () => unknown): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await waitForPaint();
      await work();
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, runWhileBusy };
}
