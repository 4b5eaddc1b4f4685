import { disguise, type Holder, keys, later, parse, stringify, textOf } from './builtIns';
import { matchingOrNot } from './matching';
import type { Scriptlet } from './scriptlet';
import { trap } from './traps';
import { wrap } from './wrap';

/** Changes the body of each response whose request has the wanted properties. */
export type RewriteResponses = (wanted: string, rewrite: (body: string) => string) => void;

const PROPERTY = /^(url|method|body|mode|credentials|cache|redirect|referrer|referrerPolicy|integrity|keepalive):(.*)$/;
const BODIES = new Map([
    ['emptyObj', '{}'],
    ['emptyArr', '[]'],
    ['emptyStr', ''],
]);
const FILLER_LIMIT = 500_000;

/** Reads `ads.js method:HEAD`: each word is a pattern for the named property, or else for the address. */
function requestMatching(wanted: string): (valueOf: (property: string) => unknown) => boolean {
    const words = wanted === '*' ? [] : wanted.split(/\s+/);
    const tests = words.map(word => {
        const [, property = 'url', pattern = word] = PROPERTY.exec(word) ?? [];
        return { property, matches: matchingOrNot(pattern) };
    });
    return valueOf => tests.every(({ property, matches }) => matches(valueOf(property) ?? ''));
}

function propertiesOfFetch([resource, init]: unknown[]): (property: string) => unknown {
    const request = resource instanceof Request ? resource : { url: textOf(resource), method: 'GET' };
    return property => (init as Holder | undefined)?.[property] ?? (request as Holder)[property];
}

function absolute(url: unknown): string {
    return new URL(textOf(url), document.baseURI).href;
}

/** Gives the address of each XMLHttpRequest that was last opened with the wanted properties. */
function trackOpened(wanted: string, onOpen: (request: XMLHttpRequest) => void): WeakMap<object, string> {
    const isWanted = requestMatching(wanted);
    const opened = new WeakMap<object, string>();
    wrap('XMLHttpRequest.prototype.open', ({ self, args: [method, url], proceed }) => {
        const request = self as XMLHttpRequest;
        const properties: Holder = { method, url };
        onOpen(request);
        opened.delete(request);
        proceed();
        if (isWanted(property => properties[property])) {
            opened.set(request, absolute(url));
        }
    });
    return opened;
}

/** Some pages check that an answer is not empty, or is as long as the real one. */
function bodyOf(directive: string): string {
    const [, least, most = least] =
        /^length:(\d+)(?:-(\d+))?$/.exec(directive === 'true' ? 'length:10' : directive) ?? [];
    if (least === undefined) {
        return BODIES.get(directive) ?? directive;
    }
    const length = Number(least) + Math.random() * Math.max(Number(most) - Number(least), 0);
    return ''.padEnd(Math.min(length, FILLER_LIMIT), Math.random().toString(36).slice(2));
}

export const preventFetch: Scriptlet = ([wanted, directive, kind]) => {
    const isWanted = requestMatching(wanted);
    async function answer(valueOf: (property: string) => unknown): Promise<Response> {
        const body = bodyOf(directive);
        const url = absolute(valueOf('url'));
        const foreignType = valueOf('mode') === 'no-cors' ? 'opaque' : 'cors';
        const type = /basic|cors|opaque/.exec(kind)?.[0] ?? (url.startsWith(`${origin}/`) ? 'basic' : foreignType);
        const headers = { 'Content-Length': `${body.length}` };
        return disguise(new Response(body, { statusText: 'OK', headers }), { url, type });
    }
    wrap('fetch', ({ args, proceed }) => {
        const valueOf = propertiesOfFetch(args);
        return isWanted(valueOf) ? answer(valueOf) : proceed();
    });
};

function responseAs(type: XMLHttpRequestResponseType, body: string): unknown {
    switch (type) {
        case 'arraybuffer':
            return new TextEncoder().encode(body).buffer;
        case 'blob':
            return new Blob([body]);
        case 'document':
            return document.implementation.createHTMLDocument();
        case 'json':
            return body === '[]' ? [] : {};
        default:
            return body;
    }
}

function finishedState(url: string, type: XMLHttpRequestResponseType, body: string): Holder {
    const response = responseAs(type, body);
    return { readyState: 4, status: 200, statusText: 'OK', responseURL: url, responseText: body, response };
}

export const preventXhr: Scriptlet = ([wanted, directive]) => {
    const faked = keys(finishedState('', '', ''));
    const opened = trackOpened(wanted, request => faked.forEach(key => Reflect.deleteProperty(request, key)));
    wrap('XMLHttpRequest.prototype.send', ({ self, proceed }) => {
        const request = self as XMLHttpRequest;
        const url = opened.get(request);
        if (url === undefined) {
            return proceed();
        }
        // At once, for the sake of a synchronous request.
        disguise(request, finishedState(url, request.responseType, bodyOf(directive)));
        later(() =>
            ['readystatechange', 'load', 'loadend'].forEach(type => request.dispatchEvent(new ProgressEvent(type))),
        );
    });
};

export const rewriteFetched: RewriteResponses = (wanted, rewrite) => {
    const isWanted = requestMatching(wanted);
    async function rewritten(response: Response): Promise<Response> {
        // These never end, or are not text.
        if (
            /^(text\/event-stream|image\/|video\/(mp|webm)|audio\/(mp4|mpeg$|webm))/.test(
                response.headers.get('Content-Type') ?? '',
            )
        ) {
            return response;
        }
        const before = await response.clone().text();
        const after = before && rewrite(before);
        const { url, type, redirected } = response;
        return after === before ? response : disguise(new Response(after, response), { url, type, redirected });
    }
    wrap('fetch', ({ args, proceed }) => {
        const answer = proceed() as Promise<Response>;
        return isWanted(propertiesOfFetch(args))
            ? answer.then(response => rewritten(response).catch(() => response))
            : answer;
    });
};

export const rewriteXhr: RewriteResponses = (wanted, rewrite) => {
    const results = new WeakMap<object, unknown>();
    const opened = trackOpened(wanted, request => results.delete(request));

    function rewritten(body: unknown, type: XMLHttpRequestResponseType): unknown {
        try {
            return type === 'json' ? parse(rewrite(stringify(body))) : typeof body === 'string' ? rewrite(body) : body;
        } catch {
            return body;
        }
    }

    function read(body: unknown, self: unknown): unknown {
        const request = self as XMLHttpRequest;
        if (!opened.has(request) || request.readyState !== XMLHttpRequest.DONE) {
            return body;
        }
        if (!results.has(request)) {
            results.set(request, rewritten(body, request.responseType));
        }
        return results.get(request);
    }

    trap(XMLHttpRequest.prototype, 'response', { read });
    trap(XMLHttpRequest.prototype, 'responseText', { read });
};
