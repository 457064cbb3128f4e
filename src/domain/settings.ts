export interface Settings {
  isOnboardingDone: boolean;
  isAnalyticsEnabled: boolean;
  /** Random, and replaced by "Delete all data". */
  installId: string;
  isLockEnabled: boolean;
  isBiometricsEnabled: boolean;
  failedAttemptCount: number;
  lockedUntil: string | null;
  /** The remembered location toggle. While it is false, no fix is requested. */
  isLocationEnabled: boolean;
  lastSleepHours: number;
  /** The region chosen for crisis lines. Null follows the device. */
  regionCode: string | null;
  lastBackupAt: string | null;
  /** The time of the last "Delete all data". */
  dataDeletedAt: string | null;
}
