import type { Lifecycle, LifecycleState } from '../../src/services/lifecycle';

export interface FakeLifecycle extends Lifecycle {
  setState(state: LifecycleState): void;
  /** Returns false if nothing intercepted the press. */
  pressBackButton(): boolean;
}

export function createFakeLifecycle(): FakeLifecycle {
  let currentState: LifecycleState = 'active';
  const stateListeners = new Set<(state: LifecycleState) => void>();
  const backListeners = new Set<() => void>();
  return {
    getState: () => currentState,
    subscribe(listener) {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
    interceptBackButton(listener) {
      backListeners.add(listener);
      return () => backListeners.delete(listener);
    },
    hideSplashScreen() {},
    setState(state) {
      currentState = state;
      [...stateListeners].forEach((listener) => listener(state));
    },
    pressBackButton() {
      const listener = [...backListeners].at(-1);
      listener?.();
      return listener !== undefined;
    },
  };
}
