import type { ResponseHead } from '../../../core/userscripts/protocol';
import { absolute, type Line } from '../line';
import { mapValues, ownOptions, soon } from '../natives';
import type { Functions } from '.';
import { encodeBody, type RequestBody } from './requestBody';
import { IncomingResponse } from './response';
import { type Abortable, abortablePromise, type Callbacks, type Settle } from './transfer';

type Ending = 'load' | 'error' | 'timeout' | 'abort';
type EventName = Ending | 'loadstart' | 'readystatechange' | 'progress' | 'loadend';

interface Details extends Callbacks<EventName> {
    url: string;
    method: string;
    headers: Record<string, unknown>;
    data: unknown;
    binary: boolean;
    timeout: number;
    responseType: string;
    overrideMimeType: string;
    user: string;
    password: string;
    cookie: string;
    anonymous: boolean;
    nocache: boolean;
    revalidate: boolean;
    redirect: 'follow' | 'error' | 'manual';
    context: unknown;
    upload: Callbacks<'progress' | 'load' | 'loadend'>;
}

const [OPENED, HEADERS_RECEIVED, LOADING, DONE] = [1, 2, 3, 4];

/** One GM_xmlhttpRequest, with the events of an XMLHttpRequest. */
class ScriptRequest {
    private readonly response: IncomingResponse;
    private readyState = OPENED;
    private timer = 0;

    constructor(
        private readonly line: Line,
        private readonly id: number,
        private readonly details: Partial<Details>,
        private readonly settle?: Settle,
    ) {
        const { responseType, overrideMimeType, timeout, data, binary } = details;
        this.response = new IncomingResponse((responseType || 'text').toLowerCase(), overrideMimeType);
        if (timeout) {
            this.timer = setTimeout(() => this.end('timeout'), timeout);
        }
        soon(() => this.emit('loadstart'));
        encodeBody(data, !!binary, body => this.send(body), this.fail);
    }

    end(ending: Ending, extra: object = {}): void {
        if (this.readyState !== DONE) {
            clearTimeout(this.timer);
            this.line.ask('closeRequest', this.id);
            this.response.end(ending === 'load');
            this.advance(DONE);
            this.emit(ending, extra);
            this.emit('loadend');
            this.settle?.(ending === 'load', this.snapshot(extra));
        }
    }

    private readonly fail = (): void => this.end('error', { error: 'The request failed or was not permitted' });

    private send(body?: RequestBody): void {
        const { url, method, headers, user, password, cookie, anonymous, nocache, revalidate, redirect } = this.details;
        const request = {
            id: this.id,
            url: absolute(url),
            method: `${method || 'GET'}`,
            headers: {
                ...((nocache || revalidate) && { 'Cache-Control': 'no-cache' }),
                ...mapValues(headers ?? {}, value => `${value}`),
            },
            body,
            login: user ? `${user}:${password ?? ''}` : undefined,
            cookie: `${cookie ?? ''}`,
            anonymous: !!anonymous,
            follows: redirect !== 'manual' && redirect !== 'error',
        };
        if (this.readyState !== DONE) {
            this.line.ask<ResponseHead>('request', request, head => this.begin(head, body), this.fail);
        }
    }

    private begin(head: ResponseHead, body?: RequestBody): void {
        if (this.details.redirect === 'error' && head.status >= 300 && head.status < 400 && head.status !== 304) {
            this.fail();
        } else if (this.readyState !== DONE) {
            this.reportUpload(body);
            this.response.begin(head);
            this.advance(HEADERS_RECEIVED);
            this.read();
        }
    }

    /** The phone sends a body in one go, so its progress is told once, at the end. */
    private reportUpload(body?: RequestBody): void {
        if (body && this.details.upload) {
            const { onprogress, onload, onloadend } = ownOptions(this.details.upload);
            const total = body.encoding === 'utf8' ? new Blob([body.data]).size : atob(body.data).length;
            const progress = { loaded: total, total, lengthComputable: true };
            [onprogress, onload, onloadend].forEach(callback => this.line.callBack(callback, progress));
        }
    }

    private read(): void {
        const take = (piece: string | null): void => {
            if (piece === null) {
                this.end('load');
            } else if (this.readyState !== DONE) {
                this.response.append(piece);
                this.advance(LOADING);
                this.emit('progress');
                this.read();
            }
        };
        this.line.ask('readBody', this.id, take, this.fail);
    }

    private advance(readyState: number): void {
        this.readyState = readyState;
        this.emit('readystatechange');
    }

    private emit(name: EventName, extra?: object): void {
        const callback = this.details[`on${name}`];
        if (callback) {
            this.line.callBack(callback, this.snapshot(extra));
        }
    }

    private snapshot(extra?: object): object {
        return this.response.snapshot(this.readyState, { context: this.details.context, ...extra });
    }
}

export function requestFunctions(line: Line): Functions {
    let lastId = 0;

    function start(details: Details, settle?: Settle): Abortable {
        const request = new ScriptRequest(line, ++lastId, ownOptions(details), settle);
        return { abort: () => request.end('abort') };
    }

    return {
        xmlhttpRequest: {
            plain: (details: Details) => start(details),
            promised: (details: Details) => abortablePromise(settle => start(details, settle)),
        },
    };
}
