import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer, type IncomingHttpHeaders, type Server } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { join, parse } from 'node:path';
import type { SecureContext } from 'node:tls';
import { callbackify } from 'node:util';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import type { SitesTls } from '../host/reach';
import { createAuthority } from './certificates';

export type Site = Hono<{ Bindings: HttpBindings }>;

export interface Arrival {
    url: string;
    method: string;
    headers: IncomingHttpHeaders;
}

/** With `none`, the handshake fails. */
export type Https = 'trusted' | 'untrusted' | 'none';

export interface Sites {
    port: number;
    tls: SitesTls;
    /** The requests that have really arrived, oldest first. */
    log: Arrival[];
    /** Puts up `name.localhost`, in place of any site of that name. */
    add(name: string, define: (site: Site) => void): void;
    /** How `name.localhost` meets new https connections. */
    setHttps(name: string, https: Https): void;
    close(): void;
}

const LOG_LIMIT = 10_000;
const HOSTS = join(__dirname, 'hosts');

/** `NAME.test` is the same site, under a name that the app does not take for a local one. */
function localNameOf(host: string): string {
    return host.replace(/\.test$/, '.localhost');
}

async function listen(server: Server): Promise<number> {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return (server.address() as AddressInfo).port;
}

/** Serves each file of hosts/ as the `*.localhost` of its name, over http and https. */
export async function startSites(): Promise<Sites> {
    const sites = new Map<string, Site>();
    const log: Arrival[] = [];
    const httpsByHost = new Map<string, Https>([['untrusted.localhost', 'untrusted']]);
    const authorities = { trusted: await createAuthority('Demo sites'), untrusted: await createAuthority('Nobody') };

    async function certify(host: string): Promise<SecureContext> {
        const https = httpsByHost.get(localNameOf(host)) ?? 'trusted';
        if (https === 'none') {
            throw new Error(`${host} has no https`);
        }
        return authorities[https].certify(host);
    }

    function add(name: string, define: (site: Site) => void): void {
        const site: Site = new Hono();
        define(site);
        sites.set(`${name}.localhost`, site);
    }

    for (const file of readdirSync(HOSTS)) {
        add(parse(file).name, require(join(HOSTS, file)).define);
    }

    const listener = getRequestListener(
        (request, bindings) => {
            if (
                log.push({ url: request.url, method: request.method, headers: bindings.incoming.headers }) > LOG_LIMIT
            ) {
                log.shift();
            }
            const site = sites.get(localNameOf(new URL(request.url).hostname));
            return site?.fetch(request, bindings) ?? new Response('There is no such demo site.', { status: 404 });
        },
        { overrideGlobalObjects: false },
    );
    const plain = createServer(listener);
    const secure = createSecureServer({ SNICallback: callbackify(certify) }, listener);
    const { ca, spki } = authorities.trusted;
    return {
        port: await listen(plain),
        tls: { port: await listen(secure), ca, spki },
        log,
        add,
        setHttps: (name, https) => httpsByHost.set(`${name}.localhost`, https),
        close: () => [plain, secure].forEach(server => server.close().closeAllConnections()),
    };
}
