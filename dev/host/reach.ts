/** Where a device's connections may go. */
export interface Reach {
    /** The port that stands in for port 80 of every `*.localhost`. */
    sitesPort: number;
    loopbackOnly: boolean;
}

const LOOPBACK = '127.0.0.1';

/** The address to connect to for a URL. */
export function addressFor({ hostname, port, protocol }: URL, reach: Reach): { host: string; port: number } {
    const asked = Number(port) || (protocol === 'https:' ? 443 : 80);
    if (hostname.endsWith('.localhost')) {
        return { host: LOOPBACK, port: asked === 80 ? reach.sitesPort : asked };
    }
    if (hostname === 'localhost' || hostname === LOOPBACK) {
        return { host: LOOPBACK, port: asked };
    }
    if (reach.loopbackOnly) {
        throw new Error(`${hostname} is not on loopback`);
    }
    return { host: hostname.replace(/^\[|\]$/g, ''), port: asked };
}

/** The same, as Chromium's flags. */
export function chromiumReachFlags({ sitesPort, loopbackOnly }: Reach): string[] {
    const rules = [`MAP *.localhost:80 ${LOOPBACK}:${sitesPort}`, `MAP *.localhost ${LOOPBACK}`];
    const fence = ['MAP * ~NOTFOUND', 'EXCLUDE localhost', `EXCLUDE ${LOOPBACK}`];
    return loopbackOnly
        ? [`--host-resolver-rules=${[...rules, ...fence].join()}`, '--no-proxy-server']
        : [`--host-resolver-rules=${rules.join()}`];
}
