export type PermissionName = 'camera' | 'microphone' | 'speech' | 'notifications';

/** `askable` means that a request shows the system prompt; `denied` needs the system settings. */
export type PermissionStatus = 'granted' | 'askable' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
