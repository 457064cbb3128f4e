/** Holds the salted passcode hash outside the database. Each method rejects on failure. */
export interface PasscodeStore {
  readHash(): Promise<string | null>;
  /** Resolves only when `hash` is on disk. */
  writeHash(hash: string): Promise<void>;
  deleteHash(): Promise<void>;
}
