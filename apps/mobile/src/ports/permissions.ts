export type PermissionName = 'camera' | 'microphone' | 'location' | 'notifications';

/** 'denied' can be requested (and includes never requested); 'blocked' changes only in system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  /** Android reveals 'blocked' only in the result of `request`. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system dialog unless the permission is granted or blocked. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
