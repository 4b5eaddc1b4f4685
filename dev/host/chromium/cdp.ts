import { spawn } from 'node:child_process';
import { EventEmitter } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import type { ProtocolMapping } from 'devtools-protocol/types/protocol-mapping';

type Commands = ProtocolMapping.Commands;
type Events = ProtocolMapping.Events;

/** A line to the browser, or to one of its pages, in the Chrome DevTools Protocol. */
export interface Session {
    send<Name extends keyof Commands>(
        name: Name,
        ...params: Commands[Name]['paramsType']
    ): Promise<Commands[Name]['returnType']>;
    /** For a command whose page or request may be gone by the time that it arrives. */
    offer<Name extends keyof Commands>(
        name: Name,
        ...params: Commands[Name]['paramsType']
    ): Promise<Commands[Name]['returnType'] | null>;
    on<Name extends keyof Events>(name: Name, listener: (...event: Events[Name]) => unknown): void;
}

export interface Chromium {
    browser: Session;
    session(id: string): Session;
    close(): Promise<void>;
}

interface Incoming {
    id?: number;
    result?: unknown;
    error?: { message: string };
    sessionId?: string;
    method: string;
    params: { sessionId?: string };
}

interface Waiting {
    sessionId?: string;
    resolve(result: never): void;
    reject(error: Error): void;
}

const EXIT_WAIT_MS = 3000;

/** Starts Chromium and speaks to it over a pipe, which unlike a port no other program can reach. */
export function launchChromium(executable: string, flags: string[]): Chromium {
    const child = spawn(executable, ['--remote-debugging-pipe', ...flags], {
        stdio: ['ignore', 'ignore', 'pipe', 'pipe', 'pipe'],
    });
    const [, , log, input, output] = child.stdio as unknown as [null, null, Readable, Writable, Readable];
    const waiting = new Map<number, Waiting>();
    const emitters = new Map<string | undefined, EventEmitter>();
    let lastId = 0;
    let lastLog = '';
    let unread = '';

    function end(isEnded: (sessionId?: string) => boolean, reason: string): void {
        [...emitters.keys()].filter(isEnded).forEach(id => emitters.delete(id));
        for (const [id, { sessionId, reject }] of waiting) {
            if (isEnded(sessionId)) {
                waiting.delete(id);
                reject(new Error(reason));
            }
        }
    }

    function receive({ id, result, error, sessionId, method, params }: Incoming): void {
        if (id !== undefined) {
            const command = waiting.get(id);
            waiting.delete(id);
            return error ? command?.reject(new Error(error.message)) : command?.resolve(result as never);
        }
        emitters.get(sessionId)?.emit(method, params);
        if (method === 'Target.detachedFromTarget') {
            end(each => each === params.sessionId, 'The page has closed');
        }
    }

    function session(sessionId?: string): Session {
        const emitter = new EventEmitter();
        emitters.set(sessionId, emitter);
        const send: Session['send'] = (method, ...[params]) =>
            new Promise((resolve, reject) => {
                if (!emitters.has(sessionId)) {
                    throw new Error('The page has closed');
                }
                waiting.set(++lastId, { sessionId, resolve, reject });
                input.write(`${JSON.stringify({ id: lastId, sessionId, method, params })}\0`);
            });
        return {
            send,
            offer: (name, ...params) => send(name, ...params).catch(() => null),
            on: (name, listener) => emitter.on(name, listener as (event: unknown) => void),
        };
    }

    output.setEncoding('utf8').on('data', (text: string) => {
        const messages = text.split('\0');
        messages[0] = unread + messages[0];
        unread = messages.pop() ?? '';
        messages.forEach(message => receive(JSON.parse(message)));
    });
    log.setEncoding('utf8').on('data', (text: string) => (lastLog = text));
    input.on('error', () => child.kill());
    output.on('error', () => child.kill());
    const exited = new Promise(resolve => child.on('exit', resolve).on('error', resolve));
    void exited.then(() => end(() => true, `Chromium has exited. ${lastLog}`));

    const browser = session();
    return {
        browser,
        session,
        async close() {
            const timer = setTimeout(() => child.kill('SIGKILL'), EXIT_WAIT_MS);
            void browser.offer('Browser.close');
            await exited;
            clearTimeout(timer);
        },
    };
}
