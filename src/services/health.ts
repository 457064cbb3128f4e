import type { PermissionGuarded, PermissionStatus } from './permission';

export const STEPS_TIMEOUT_MS = 3000;

/** iOS reveals only that access was "requested". "unavailable" means there is no health store. */
export type HealthStatus = PermissionStatus | 'requested' | 'unavailable';

export interface Health extends PermissionGuarded<HealthStatus> {
  /** Resolves to null on denial, error, missing data or after STEPS_TIMEOUT_MS. Never prompts. */
  getStepsSinceMidnight(): Promise<number | null>;
  /** Opens the system screen on which the user manages health access. */
  openSettings(): Promise<void>;
}
