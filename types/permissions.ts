export interface PermissionState {
  readonly granted: boolean;
  /** False when only the system settings can grant the permission. */
  readonly canAskAgain: boolean;
}
