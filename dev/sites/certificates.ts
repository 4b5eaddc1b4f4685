import { createHash, createPublicKey } from 'node:crypto';
import { createSecureContext, type SecureContext } from 'node:tls';
import { generate } from 'selfsigned';

/** A certificate authority that lasts for one run, and that only the simulated phones trust. */
export interface Authority {
    /** Its certificate, for Node. */
    ca: string;
    /** The hash of its key, for Chromium. */
    spki: string;
    /** Each host gets a certificate of its own, since no client accepts `*.localhost`. */
    certify(host: string): Promise<SecureContext>;
}

const KEY = { keyType: 'ec', algorithm: 'sha256' } as const;
const DNS_NAME = 2;

export async function createAuthority(name: string): Promise<Authority> {
    const root = await generate([{ name: 'commonName', value: name }], {
        ...KEY,
        extensions: [{ name: 'basicConstraints', cA: true, critical: true }],
    });
    const publicKey = createPublicKey(root.public).export({ type: 'spki', format: 'der' });
    // Chromium lets a bad certificate pass only if the next handshake shows the same one.
    const issued = new Map<string, Promise<SecureContext>>();

    async function issue(host: string): Promise<SecureContext> {
        const leaf = await generate([{ name: 'commonName', value: host }], {
            ...KEY,
            ca: { key: root.private, cert: root.cert },
            extensions: [{ name: 'subjectAltName', altNames: [{ type: DNS_NAME, value: host }] }],
        });
        return createSecureContext({ key: leaf.private, cert: `${leaf.cert}\n${root.cert}` });
    }

    return {
        ca: root.cert,
        spki: createHash('sha256').update(publicKey).digest('base64'),
        certify(host) {
            const context = issued.get(host) ?? issue(host);
            issued.set(host, context);
            return context;
        },
    };
}
