export type SystemPermission = 'camera' | 'microphone' | 'location';

/** The app's own permissions, as the operating system grants them. */
export interface Permissions {
    /** Shows the system's question if it is still open. */
    request(permission: SystemPermission): Promise<boolean>;
    /** Never shows a question. */
    isGranted(permission: SystemPermission): Promise<boolean>;
    openSettings(): Promise<void>;
}
