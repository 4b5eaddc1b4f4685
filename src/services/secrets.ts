import type { KeyValues } from './storage';

/**
 * Small values under the phone's keystore, which never leave the device. When the keystore cannot be used every call
 * rejects, so null always means that nothing is stored. On iOS the values outlive an uninstall.
 */
export type Secrets = Omit<KeyValues, 'clear'>;
