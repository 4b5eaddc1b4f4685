import type { Problem } from '../problems';
import { parseScriptlets, type ScriptletCall } from '../scriptlets/parse';
import { actionOf, isAction } from './operators';
import { chainsOf, cssOf } from './procedure';
import type { Action, Procedure } from './protocol';
import { isPlainSelector, selectorProblem } from './selector';
import { type Call, isCombinator, splitSelector } from './selectorParts';
import { onlyClosesGaps } from './style';

/** What a cosmetic rule does, whichever blocker's spelling it came in. */
export type Effect =
    | { kind: 'hide'; selector: string }
    | { kind: 'style'; selector: string; style: string }
    | { kind: 'procedure'; procedure: Procedure }
    | { kind: 'scriptlets'; calls: ScriptletCall[] };

const HIDE: Action = { type: 'hide', argument: '' };
const MEDIA_BLOCK = /^@media([^{}]+)\{([^{}]+)\{([^{}]+)\}\s*\}$/;
const REMOVAL = /^\s*remove\s*:\s*true[\s;]*$/;
/** Well above the longest selector or scriptlet of the public lists. */
const BODY_LIMIT = 20_000;

/** `marker` is the rule's `##`, `#?#`, `#$#` or the like, and `body` all that follows it. */
export function parseEffect(marker: string, body: string, trusted: boolean): Effect | Problem {
    const isStyling = marker.includes('$');
    const isScript = marker.includes('%');
    if (!isStyling && !isScript && isPlainSelector(body)) {
        return { kind: 'hide', selector: body };
    }
    if (body[0] === '^') {
        return 'unsupported';
    }
    if (body.length > BODY_LIMIT) {
        return 'tooLong';
    }
    const brace = body.endsWith('}') ? body.lastIndexOf('{') : -1;
    if (isScript || body.startsWith('+js(') || (isStyling && brace < 0 && !marker.includes('?'))) {
        const calls = parseScriptlets(body, isScript ? 'adGuard' : isStyling ? 'adblockPlus' : 'uBlock', trusted);
        return typeof calls === 'string' ? calls : { kind: 'scriptlets', calls };
    }
    const media = isStyling && MEDIA_BLOCK.exec(body);
    if (media) {
        return selectorEffect(`${media[2].trim()}:matches-media(${media[1]})`, { name: 'style', argument: media[3] });
    }
    if (brace < 0) {
        return selectorEffect(body);
    }
    const [selector, style] = [body.slice(0, brace).trim(), body.slice(brace + 1, -1)];
    if (REMOVAL.test(style)) {
        return selectorEffect(selector, { name: 'remove', argument: '' });
    }
    // A hiding rule brings no CSS of its own, but for the margins and heights that EasyList corrects in this way.
    return isStyling || onlyClosesGaps(style)
        ? selectorEffect(selector, { name: 'style', argument: style })
        : 'selector';
}

function selectorEffect(text: string, block?: Call): Effect | Problem {
    const list = splitSelector(text);
    if (!list) {
        return 'selector';
    }
    const parts = list[list.length - 1];
    const last = parts[parts.length - 1];
    const ending = block ?? (typeof last !== 'string' && isAction(last) ? (parts.pop() as Call) : null);
    if (ending && !block && isCombinator(parts[parts.length - 1])) {
        parts.push('*');
    }
    const action = ending ? actionOf(ending) : HIDE;
    if (!action) {
        return 'selector';
    }
    const selector = cssOf(list);
    if (selector !== null && action.type === 'hide') {
        return selectorProblem(selector) ?? { kind: 'hide', selector };
    }
    if (selector !== null && action.type === 'style') {
        return selectorProblem(selector) ?? { kind: 'style', selector, style: action.argument };
    }
    const chains = chainsOf(list);
    return typeof chains === 'string'
        ? chains
        : { kind: 'procedure', procedure: { chains, action, watchesAttributes: text.includes('-attr(') } };
}

/** The same for two rules that do the same, so that an exception finds its rule. */
export function keyOf(effect: Effect): string {
    return effect.kind === 'hide' ? effect.selector : JSON.stringify(effect);
}
