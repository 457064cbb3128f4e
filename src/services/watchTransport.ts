export interface WatchListener {
  onMessage(payload: string): void;
  /** The watch became paired, installed or reachable. */
  onAvailable(): void;
}

/** Carries JSON strings. docs/watch.md defines their format. */
export interface WatchTransport {
  subscribe(listener: WatchListener): () => void;
  /** Replaces the state that the watch reads when it next runs. */
  publishContext(payload: string): void;
  sendMessage(payload: string): void;
}
