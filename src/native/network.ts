import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connection, Network } from '../services/network';

/** The cost is asked for, and not the type, since under a VPN Android reports only `vpn`. */
function connectionOf({ isConnected, details }: NetInfoState): Connection {
    if (isConnected === false) {
        return 'offline';
    }
    return details?.isConnectionExpensive === false ? 'unmetered' : 'metered';
}

export function createNetwork(): Network {
    // Left on, this check polls a server of Google's.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        connection: async () => connectionOf(await NetInfo.fetch()),
        onChange(listener) {
            let last: Connection | undefined;
            return NetInfo.addEventListener(state => {
                const before = last;
                last = connectionOf(state);
                if (before !== undefined && before !== last) {
                    listener(last);
                }
            });
        },
    };
}
