export interface WatchListener {
  /** A payload may be lost, repeated or delivered out of order. */
  onMessage(payload: string): void;
  /** The watch became paired, installed or reachable. */
  onAvailable(): void;
}

/** Carries JSON strings, whose format docs/watch.md defines. No method reports a failure. */
export interface WatchTransport {
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: WatchListener): () => void;
  /** Replaces the state that the watch reads when it next runs. */
  publishContext(payload: string): void;
  sendMessage(payload: string): void;
}
