/** "inactive" is iOS only: the app switcher or a system prompt covers the app. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
  /** Sends the Back button to the latest `listener` until the returned function is called. */
  interceptBackButton(listener: () => void): () => void;
  hideSplashScreen(): void;
}
