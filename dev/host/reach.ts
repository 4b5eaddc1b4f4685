/** The port that stands in for port 443 of every `*.localhost`, and the authority behind its certificates. */
export interface SitesTls {
    port: number;
    ca: string;
    spki: string;
}

/** Where a device's connections may go. */
export interface Reach {
    /** The port that stands in for port 80 of every `*.localhost`. */
    sitesPort: number;
    tls?: SitesTls;
    loopbackOnly: boolean;
}

const LOOPBACK = '127.0.0.1';
/** A demo site answers under both. The app takes the first for a local address, and the second for a public one. */
const DEMO_SUFFIXES = ['.localhost', '.test'];

function isDemoHost(hostname: string): boolean {
    return DEMO_SUFFIXES.some(suffix => hostname.endsWith(suffix));
}

/** The address to connect to for a URL. */
export function addressFor({ hostname, port, protocol }: URL, reach: Reach): { host: string; port: number } {
    const asked = Number(port) || (protocol === 'https:' ? 443 : 80);
    if (isDemoHost(hostname)) {
        return { host: LOOPBACK, port: { 80: reach.sitesPort, 443: reach.tls?.port }[asked] ?? asked };
    }
    if (hostname === 'localhost' || hostname === LOOPBACK) {
        return { host: LOOPBACK, port: asked };
    }
    if (reach.loopbackOnly) {
        throw new Error(`${hostname} is not on loopback`);
    }
    return { host: hostname.replace(/^\[|\]$/g, ''), port: asked };
}

/** The authority to trust for a URL, in place of the system's. */
export function authorityFor({ hostname }: URL, reach: Reach): string | undefined {
    return isDemoHost(hostname) ? reach.tls?.ca : undefined;
}

/** Both of these, as Chromium's flags. */
export function chromiumReachFlags({ sitesPort, tls, loopbackOnly }: Reach): string[] {
    const rules = DEMO_SUFFIXES.flatMap(suffix => [
        `MAP *${suffix}:80 ${LOOPBACK}:${sitesPort}`,
        `MAP *${suffix}:443 ${LOOPBACK}:${tls?.port ?? 443}`,
        `MAP *${suffix} ${LOOPBACK}`,
    ]);
    const trust = tls ? [`--ignore-certificate-errors-spki-list=${tls.spki}`] : [];
    const fence = ['MAP * ~NOTFOUND', 'EXCLUDE localhost', `EXCLUDE ${LOOPBACK}`];
    return loopbackOnly
        ? [`--host-resolver-rules=${[...rules, ...fence].join()}`, '--no-proxy-server', ...trust]
        : [`--host-resolver-rules=${rules.join()}`, ...trust];
}
