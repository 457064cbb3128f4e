/** "denied" means that the system no longer shows its prompt; only system settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** Both methods reject if the system cannot answer. */
export interface PermissionGuarded<Status = PermissionStatus> {
  getPermissionStatus(): Promise<Status>;
  requestPermission(): Promise<Status>;
}
