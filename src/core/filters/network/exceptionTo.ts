import { splitOptions } from './options';
import { parseNetworkRule } from './rule';

/** Options that say what a rule does, or on which pages, and not which requests it is for. */
const REPLACED = /^(|important|(domain|from|redirect|redirect-rule|rewrite|reason)=.*|empty|mp4)$/i;

/**
 * The exception that undoes a network rule, important or not, on one site or everywhere. Null if the text is no such
 * rule.
 */
export function exceptionTo(ruleText: string, site?: string): string | null {
    const rule = parseNetworkRule(ruleText);
    if (typeof rule === 'string' || rule.isException) {
        return null;
    }
    const options = splitOptions(ruleText.slice(rule.pattern.length + 1)).filter(option => !REPLACED.test(option));
    return `@@${rule.pattern}$${[...options, 'important', ...(site ? [`domain=${site}`] : [])].join(',')}`;
}
