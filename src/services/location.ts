import type { CheckInLocation } from '../domain/checkIn';
import type { PermissionGuarded } from './permission';

export const LOCATION_TIMEOUT_MS = 10_000;

export interface Location extends PermissionGuarded {
  /**
   * Resolves to coordinates rounded to 2 decimals, or to null on denial, error or after
   * LOCATION_TIMEOUT_MS. `placeName` is null if the lookup fails. Never prompts.
   */
  getCurrentLocation(): Promise<CheckInLocation | null>;
}
