import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { WebSocketServer } from 'ws';
import { SOCKET_PATH, TOKEN_PATH } from '../protocol';
import { findChromium } from './chromium/findChromium';
import { Device } from './device';
import type { Reach } from './reach';

interface HostOptions {
    port: number;
    dataFolder: string;
    reach: Reach;
    serveApp(server: Server): Promise<RequestListener>;
}

export interface Host {
    url: string;
    /** Devices are numbered from 1, and each has storage and a web view of its own. */
    device(number: number): Device;
    close(): Promise<void>;
}

/** Another name that points at loopback, as in DNS rebinding, must not reach the host. */
function isAddressedToUs({ headers }: IncomingMessage): boolean {
    return /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(headers.host ?? '');
}

/** Serves the app on loopback, and the socket through which it reaches its device. */
export async function startHost({ port, dataFolder, reach, serveApp }: HostOptions): Promise<Host> {
    const chromium = findChromium();
    const token = randomUUID();
    const devices = new Map<number, Device>();
    const sockets = new WebSocketServer({ noServer: true, maxPayload: 0 });
    const server = createServer();
    const app = await serveApp(server);

    function device(number: number): Device {
        const found = devices.get(number) ?? new Device(join(dataFolder, `device-${number}`), chromium, reach);
        devices.set(number, found);
        return found;
    }

    server.on('request', (request, response) => {
        if (!isAddressedToUs(request)) {
            response.writeHead(403).end();
        } else if (request.url === TOKEN_PATH) {
            response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify({ token }));
        } else {
            app(request, response);
        }
    });
    server.on('upgrade', (request, socket, head) => {
        const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
        if (pathname !== SOCKET_PATH) {
            return;
        }
        const isOurPage = isAddressedToUs(request) && request.headers.origin === `http://${request.headers.host}`;
        if (isOurPage && searchParams.get('token') === token) {
            sockets.handleUpgrade(request, socket, head, open =>
                device(Number(searchParams.get('device')) || 1).serve(open),
            );
        } else {
            socket.destroy();
        }
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');

    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
        device,
        async close() {
            server.close().closeAllConnections();
            await Promise.all(Array.from(devices.values(), each => each.switchOff()));
        },
    };
}
