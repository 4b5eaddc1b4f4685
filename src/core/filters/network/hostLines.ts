import { parse } from 'tldts';
import { isLocalHost } from '../../address/url';
import { asciiName } from '../hosts';
import type { Problem } from '../problems';

const HOSTS_ENTRY = /^(\d[\d.]*|[\da-f]*:[\da-f:]*(?:%\w+)?)\s+([^#\s][^#]*)/i;
const NOWHERE = /^(0|0\.0\.0\.0|127\.[\d.]+|::[01]?)$/;
/** Every hosts file starts by naming the machine itself. */
const OWN_NAME = /^(localhost(\.localdomain)?|local|broadcasthost|ip6-[a-z]+|0\.0\.0\.0)$/;
const LONE_NAME = /^([a-z\d\u00a1-\uffff][\w.\u00a1-\uffff-]*)(?:\s+#.*)?$/i;

/**
 * The hosts that a line of a hosts file or of a plain list of domains blocks. Null if it is neither, as `banner.gif`
 * is not.
 */
export function hostsOnLine(line: string): string[] | Problem | null {
    const entry = HOSTS_ENTRY.exec(line);
    if (!entry) {
        const name = LONE_NAME.exec(line)?.[1];
        const host = name?.includes('.') ? asciiName(name.toLowerCase()) : null;
        return host && isRealHost(host) ? [host] : null;
    }
    const names = entry[2].trim().toLowerCase().split(/\s+/);
    const hosts = names.filter(name => !OWN_NAME.test(name)).map(name => asciiName(name.replace(/\.$/, '')) ?? '');
    if (hosts.length > 0 && !NOWHERE.test(entry[1])) {
        return 'unsupported';
    }
    // A name with no dot is a machine's, and as a rule it would block a whole top-level domain.
    return hosts.every(host => host.includes('.') && !host.endsWith('*')) ? hosts : 'domain';
}

function isRealHost(host: string): boolean {
    const { isIcann, isIp } = parse(host, { extractHostname: false });
    return Boolean(isIcann || isIp) || isLocalHost(host) || /\.(example|test|invalid)$/.test(host);
}
