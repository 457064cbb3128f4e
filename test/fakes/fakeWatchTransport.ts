import type { WatchListener, WatchTransport } from '../../src/services/watchTransport';
import {
  createSimulatedWatch,
  type SimulatedWatch,
  type SimulatedWatchState,
} from './simulatedWatch';

/** Connects the app to a simulated watch. Nothing crosses while `isReachable` is false. */
export interface FakeWatchTransport extends WatchTransport {
  state: SimulatedWatchState & { isReachable: boolean };
  watch: SimulatedWatch;
  setReachable(isReachable: boolean): void;
}

export function createFakeWatchTransport(): FakeWatchTransport {
  const listeners = new Set<WatchListener>();
  const watch = createSimulatedWatch(deliverMessage);
  // One object holds both, because the preview persists each service's `state`.
  const state = Object.assign(watch.state, { isReachable: true });

  function deliverMessage(payload: string): void {
    if (state.isReachable) listeners.forEach((listener) => listener.onMessage(payload));
  }

  return {
    state,
    watch,
    setReachable(isReachable) {
      state.isReachable = isReachable;
      if (!isReachable) return;
      listeners.forEach((listener) => listener.onAvailable());
      watch.sendPendingItems();
    },
    subscribe(listener) {
      listeners.add(listener);
      // The system delivers the watch's outstanding transfers when the app launches.
      watch.sendPendingItems();
      return () => listeners.delete(listener);
    },
    publishContext(payload) {
      if (state.isReachable) watch.receiveContext(payload);
    },
    sendMessage(payload) {
      if (state.isReachable) watch.receiveAcknowledgement(payload);
    },
  };
}
