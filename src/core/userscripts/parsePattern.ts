import { boundedRegex } from '../filters/regex/bounded';
import type { Parts, Pattern } from './patterns';

const EVERYWHERE: Parts = { kind: 'match', scheme: '*', host: '*', port: '', path: '*' };
const PARTS = /^(?:([a-z*]+):\/\/)?(\[[\da-f:]+\]|[^/:\s]+)(?::(\d+|\*))?(\/\S*)?$/i;
/** Such as `(.*\.)*`, which takes exponential time to fit nothing that one round of it does not. */
const REPEATED_ANYTHING = /(\((?:\?:)?\.[*+](?:\\[./]|[\w/-])*\))([*+])/g;

function partsOf(kind: Parts['kind'], text: string): Parts | null {
    const [, scheme = '*', host, port = '', path = '*'] = PARTS.exec(text) ?? [];
    return host
        ? { kind, scheme: scheme.toLowerCase(), host: host.toLowerCase(), port: port.replace('*', ''), path }
        : null;
}

function regexOf(source: string): Pattern | null {
    const text = source.replace(REPEATED_ANYTHING, (_, group, repeat) => (repeat === '*' ? `${group}?` : group));
    const bounded = boundedRegex(text, 'i');
    return bounded && { kind: 'regex', text, reach: bounded.reach };
}

/** Null for a pattern that can fit no web page. A missing scheme or path stands for any. */
export function parseMatch(text: string): Pattern | null {
    return text === '<all_urls>' ? EVERYWHERE : partsOf('match', text);
}

/** Null also for a regular expression that an address could keep busy. */
export function parseInclude(text: string): Pattern | null {
    if (text.length > 2 && text.startsWith('/') && text.endsWith('/')) {
        return regexOf(text.slice(1, -1));
    }
    if (text === '*') {
        return EVERYWHERE;
    }
    const glob = text.toLowerCase();
    return /^[a-z*]+:\/\//.test(glob) ? partsOf('include', glob) : { kind: 'glob', text: glob };
}
