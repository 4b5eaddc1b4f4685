import type { Services } from '../../../src/services';
import type { HostApi } from '../../protocol';

/** The services that the Node host carries out. */
export function createHostServices(host: HostApi): Pick<Services, 'crypto' | 'http' | 'keyValues' | 'secrets' | 'sql'> {
    const { sha256OfText, sha256OfFile, pbkdf2 } = host.crypto;
    const randomHex = (byteCount: number): string =>
        Array.from(crypto.getRandomValues(new Uint8Array(byteCount)), byte => byte.toString(16).padStart(2, '0')).join(
            '',
        );
    return {
        crypto: { randomHex, sha256OfText, sha256OfFile, pbkdf2 },
        http: {
            send(request) {
                const id = crypto.randomUUID();
                return {
                    head: host.http.send(id, request),
                    readText: () => host.http.readText(id),
                    readBase64: () => host.http.readBase64(id),
                    writeTo: (...args) => host.http.writeTo(id, ...args),
                    close: () => host.http.close(id),
                };
            },
        },
        keyValues: host.keyValues,
        secrets: host.secrets,
        sql: {
            open: name => ({
                query: (...args) => host.database.query(name, ...args),
                transact: statements => host.database.transact(name, statements),
                destroy: () => host.database.destroy(name),
                moveTo: newName => host.database.moveTo(name, newName),
            }),
        },
    };
}
