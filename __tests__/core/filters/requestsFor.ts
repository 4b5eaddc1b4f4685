import RandExp from 'randexp';
import { siteOf } from '../../../src/core/address/url';
import { THIRD_PARTY } from '../../../src/core/filters/network/options';
import { isRegexPattern } from '../../../src/core/filters/network/pattern';
import { TYPE_BITS } from '../../../src/core/filters/requestTypes';

const TYPES =
    'script image stylesheet xmlhttprequest subdocument font media object ping websocket other document'.split(' ');

const firstOf = scope =>
    scope?.only
        .find(name => name[0] !== '/')
        ?.replace('*', 'com')
        .replace(/^\w+$/, 'some.$&');

function textMatching(pattern) {
    if (isRegexPattern(pattern)) {
        return Object.assign(new RandExp(pattern.slice(1, -1)), {
            max: 3,
            randInt: (from, to) => Math.ceil((from + to) / 2),
        }).gen();
    }
    return pattern
        .replace(/^\|\|\.?/, 'https://')
        .replace(/^:\/\//, 'https://')
        .replace(/^\||\|$/g, '')
        .replaceAll('*', 'x')
        .replaceAll('^', '/');
}

/** A request that a rule is meant for, and some that just miss it or just do not. */
export function requestsFor({ pattern, options: { types, parties, scope, targets } }) {
    const text = textMatching(pattern);
    const address = /^(http|ws)s?:\/\//.test(text)
        ? text
        : `https://${firstOf(targets) ?? 'cdn.neutral.org'}/${text.replace(/^\//, '')}`;
    const { href: url, hostname } = new URL(URL.canParse(address) ? address : 'https://cdn.neutral.org/');
    const type = TYPES.find(name => types & TYPE_BITS[name]) ?? 'script'; // eslint-disable-line no-bitwise
    const ownSite = `https://${siteOf(hostname)}/`;
    const isForOthers = parties >= THIRD_PARTY;
    const frameUrl = firstOf(scope) || isForOthers ? `https://${firstOf(scope) ?? 'www.reader.org'}/` : ownSite;
    if (type === 'document') {
        return [{ url, frameUrl: url, type }];
    }
    const isNarrowed = scope || parties !== 7 || type !== 'script' || types === TYPE_BITS.script;
    return [
        { url, frameUrl, type },
        { url: url.replace(/:\/\/(?=[a-z])/, '://un'), frameUrl, type },
        ...(isNarrowed
            ? [
                  { url, frameUrl: ownSite, type },
                  { url, frameUrl, type: 'font' },
              ]
            : []),
    ];
}
