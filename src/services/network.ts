import type { Unsubscribe } from './subscription';

/** `unmetered` is Wi-Fi or its like, under a VPN too. */
export type Connection = 'unmetered' | 'metered' | 'offline';

export interface Network {
    connection(): Promise<Connection>;
    onChange(listener: (connection: Connection) => void): Unsubscribe;
}
