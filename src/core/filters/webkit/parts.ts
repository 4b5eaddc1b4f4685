import type { Work } from '../../work';
import { Exclusions } from '../network/exclusions';
import { hostOfPattern } from '../network/pattern';
import { hashOf } from '../ruleTable';
import type { ActiveList } from '../snapshot';
import { convertRule, LEFT_TO_THE_APP, type Tier, TIERS } from './contentRules';

/**
 * The rules of one WebKit rule list. An exception reaches only its own list, so rules are divided by the site that
 * they are about, whichever filter list they came from, and each part gets the exceptions that could bear on it. A new
 * rule then changes one or two parts, and the others need not be compiled again.
 */
export interface Part {
    name: string;
    /** Differs whenever the JSON would, and is far cheaper to make. */
    fingerprint: string;
    toJson(): Work<string>;
}

/** Raise this when the same rules would give other JSON. */
const FORMAT = 1;
const SITE_GROUPS = 8;
/** WebKit takes 150,000 rules a list, and one of ours can become several. */
const RULES_PER_PART = 30_000;
const CHARACTERS_PER_STEP = 4096;
const RULES_PER_STEP = 32;

/** By the last two labels, which a host shares with its subdomains. Rules about no one site are in the last group. */
function groupOf(text: string): number {
    const host = hostOfPattern(text[0] === '@' ? text.slice(2) : text) ?? '';
    const dot = host.lastIndexOf('.');
    return dot < 0 ? SITE_GROUPS : hashOf(host.slice(host.lastIndexOf('.', dot - 1) + 1)) % SITE_GROUPS;
}

function* forEachRule(lists: ActiveList[], visit: (text: string) => void): Work<void> {
    for (const { byHost, byPage, byToken, unkeyed } of lists.map(list => list.snapshot)) {
        for (const section of [byHost.text, byPage.text, byToken.text, unkeyed]) {
            for (let start = 0; start < section.length; yield) {
                const end = section.indexOf('\n', start + CHARACTERS_PER_STEP) + 1 || section.length;
                section.slice(start, end).split('\n').filter(Boolean).forEach(visit);
                start = end;
            }
        }
    }
}

function* jsonOf(texts: string[], exclusions: Exclusions): Work<string> {
    const tiers = new Map<Tier, string[]>(TIERS.map(tier => [tier, []]));
    for (let i = 0; i < texts.length; i++) {
        const rule = exclusions.inForce(texts[i]);
        if (rule) {
            convertRule(rule, (tier, converted) => tiers.get(tier)?.push(JSON.stringify(converted)));
        }
        if (i % RULES_PER_STEP === 0 || texts[i][0] !== '|') {
            yield;
        }
    }
    const ending = JSON.stringify(LEFT_TO_THE_APP).slice(1);
    return `[${Array.from(tiers.values(), rules => rules.join())
        .filter(Boolean)
        .concat(ending)
        .join()}`;
}

export function* divideIntoParts(lists: ActiveList[], leftOut: ReadonlySet<string>): Work<Part[]> {
    const exclusions = new Exclusions(lists, leftOut);
    const groups = Array.from({ length: SITE_GROUPS + 1 }, () => ({
        blocking: [] as string[],
        exceptions: [] as string[],
    }));
    yield* forEachRule(lists, text => {
        const own = groupOf(text);
        if (leftOut.has(text)) {
            return;
        }
        if (!text.startsWith('@@')) {
            groups[own].blocking.push(text);
            return;
        }
        // The host of a switch is the page's, which asks for things of any site.
        const bearsOnAll = own === SITE_GROUPS || /[$,](generic|url)block/i.test(text);
        (bearsOnAll ? groups : [groups[own], groups[SITE_GROUPS]]).forEach(group => group.exceptions.push(text));
    });

    const badfilters = lists.map(list => list.snapshot.badfilters).filter(Boolean);
    const parts: Part[] = [];
    for (const [group, { blocking, exceptions }] of groups.entries()) {
        for (let start = 0; start < blocking.length; start += RULES_PER_PART) {
            const texts = blocking.slice(start, start + RULES_PER_PART).concat(exceptions);
            parts.push({
                name: `${group}.${start / RULES_PER_PART}`,
                fingerprint: `${FORMAT}\n${badfilters.join('\n')}\n${texts.join('\n')}`,
                toJson: () => jsonOf(texts, exclusions),
            });
            yield;
        }
    }
    return parts;
}
