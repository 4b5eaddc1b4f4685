import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';
import { type AppFunctions, type HostFunctions, WIRE } from '../protocol';
import { AppRun } from './appRun';
import type { Reach } from './reach';

/** One simulated phone: a folder of stored data, and at most one run of the app. */
export class Device {
    private current: { run: Promise<AppRun>; socket: WebSocket } | null = null;

    constructor(
        readonly folder: string,
        private readonly chromium: string,
        private readonly reach: Reach,
    ) {
        mkdirSync(join(folder, 'web-view'), { recursive: true });
    }

    get run(): Promise<AppRun> {
        return this.current?.run ?? Promise.reject(new Error('The app is not running on this device'));
    }

    /** A new connection is a new start of the app, so the run before it is killed. */
    serve(socket: WebSocket): void {
        const app = createBirpc<AppFunctions, HostFunctions>(
            { call: async (group, method, args) => Reflect.get((await run).api[group], method)(...args) },
            {
                ...WIRE,
                eventNames: ['notify', 'paint'],
                post: bytes => socket.send(bytes),
                on: receive => socket.on('message', receive),
            },
        );
        const { folder, chromium, reach } = this;
        const run: Promise<AppRun> = this.switchOff().then(() =>
            AppRun.start({ folder, chromium, reach }, app as AppFunctions),
        );
        this.current = { run, socket };
        socket.on('close', () => kill(run));
    }

    async switchOff(): Promise<void> {
        this.current?.socket.close();
        await (this.current && kill(this.current.run));
    }
}

/** A run that failed to start has told the app so, and has nothing to end. */
async function kill(run: Promise<AppRun>): Promise<void> {
    await (await run.catch(() => null))?.kill();
}
