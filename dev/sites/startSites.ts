import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join, parse } from 'node:path';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';

export type Site = Hono<{ Bindings: HttpBindings }>;

export interface Arrival {
    url: string;
    method: string;
    headers: IncomingHttpHeaders;
}

export interface Sites {
    port: number;
    /** The requests that have really arrived, oldest first. */
    log: Arrival[];
    /** Puts up `name.localhost`, in place of any site of that name. */
    add(name: string, define: (site: Site) => void): void;
    close(): void;
}

const LOG_LIMIT = 10_000;
const HOSTS = join(__dirname, 'hosts');

/** Serves each file of hosts/ as the `*.localhost` of its name. */
export async function startSites(): Promise<Sites> {
    const sites = new Map<string, Site>();
    const log: Arrival[] = [];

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
            const site = sites.get(new URL(request.url).hostname);
            return site?.fetch(request, bindings) ?? new Response('There is no such demo site.', { status: 404 });
        },
        { overrideGlobalObjects: false },
    );
    const server = createServer(listener);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        port: (server.address() as AddressInfo).port,
        log,
        add,
        close: () => server.close().closeAllConnections(),
    };
}
