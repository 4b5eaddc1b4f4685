import { hostOfNormalised } from '../filters/hosts';
import { OWN_RULES_ID } from '../filters/list';
import type { JudgedRequest } from './report';

export interface RuleChange {
    add: string[];
    remove: string[];
}

/** How much a rule made from a request covers: all of its host, or its path with any query. */
export type Reach = 'host' | 'path';

/** Pages choose their own addresses, and could otherwise write options or selectors into a rule through one. */
const PLAIN_HOST = /^([\w.-]+|\[[\da-f:.]+\])$/;
/** A rule ends before the first character that has a meaning in it, and before a report cuts the address short. */
const PLAIN_START = /^[^$*^|]{0,200}/;

/** The frames that made some requests, as a `domain` option lists them. */
export function sitesOf(requests: JudgedRequest[]): string {
    const hosts = new Set(requests.map(({ frameUrl }) => hostOfNormalised(frameUrl)));
    return Array.from(hosts)
        .filter(host => PLAIN_HOST.test(host))
        .sort()
        .join('|');
}

function ruleFor(requests: JudgedRequest[], reach: Reach, blocks: boolean): string {
    const [{ url, type }] = requests;
    const host = hostOfNormalised(url);
    if (!PLAIN_HOST.test(host)) {
        throw new Error('No rule can name this host');
    }
    const [, portAndPath = ''] = /^\w+:\/\/[^/]*?((?::\d+)?\/[^?#]*)/.exec(url) ?? [];
    const wanted = reach === 'path' ? portAndPath : '';
    const plain = PLAIN_START.exec(wanted)?.[0];
    const pattern = `||${host}${plain}${plain === wanted ? '^' : '*'}`;
    // A rule that names no type leaves these two alone.
    const ownType = type === 'popup' || type === 'document' ? `${type},` : '';
    return `${blocks ? '' : '@@'}${pattern}$${ownType}important,domain=${sitesOf(requests)}`;
}

/** What gives requests the opposite of their verdict, on their site only. It takes back an earlier tap if it can. */
export function reversal(requests: JudgedRequest[], reach: Reach): RuleChange {
    const [{ verdict }] = requests;
    const isBlocked = verdict?.blocked ?? false;
    const isOwn = verdict?.listId === OWN_RULES_ID;
    if (isOwn && verdict.rule === ruleFor(requests, reach, isBlocked)) {
        return { add: [], remove: [verdict.rule] };
    }
    // Nothing beats an important exception, so it has to go.
    const isInTheWay = isOwn && !isBlocked && /[$,]important(,|$)/.test(verdict.rule);
    return { add: [ruleFor(requests, reach, !isBlocked)], remove: isInTheWay ? [verdict.rule] : [] };
}
