import { hostOf } from '../../address/url';
import type { Problem } from '../problems';
import { PAGE_SWITCHES } from '../requestTypes';
import { NO_OPTIONS, parseOptions, type RuleOptions } from './options';
import { compilePattern, isRegexPattern } from './pattern';

export interface NetworkRule {
    text: string;
    isException: boolean;
    pattern: string;
    options: RuleOptions;
}

const NOT_IN_A_URL = /[^!-~]/;
const MATCHES_EVERYTHING = /^[|*^]*.?[|*^]*$/;

export function parseNetworkRule(text: string, readOptions: typeof parseOptions = parseOptions): NetworkRule | Problem {
    const isException = text.startsWith('@@');
    const body = isException ? text.slice(2) : text;
    const dollar = optionsStart(body);
    const pattern = dollar < 0 ? body : body.slice(0, dollar);
    const options = dollar < 0 ? NO_OPTIONS : readOptions(body.slice(dollar + 1));
    if (typeof options === 'string') {
        return options;
    }
    if (!isException && options.types & PAGE_SWITCHES) {
        return 'option';
    }
    // A stray character on a line of its own would otherwise block most of the web.
    if (NOT_IN_A_URL.test(pattern) || (dollar < 0 && pattern.length < 8 && MATCHES_EVERYTHING.test(pattern))) {
        return 'pattern';
    }
    if (isRegexPattern(pattern)) {
        try {
            compilePattern(pattern, options.matchCase);
        } catch {
            return 'pattern';
        }
    }
    return { text, isException, pattern, options };
}

/** Spells a rule's hosts in punycode and the rest in percent escapes, as the URLs that it is to match are. */
export function inAscii(text: string): string {
    const withHosts = text.replace(
        /(\||(?:domain|from)=)(~?)([\w.-]*[\u0080-\uffff][\w.\u0080-\uffff-]*)/g,
        (_, before: string, negation: string, host: string) => before + negation + (hostOf(`http://${host}`) || host),
    );
    return withHosts.replace(/[\u00a1-\ud7ff]+/g, encodeURIComponent);
}

/** Equal for two rules that differ only in spelling or in `badfilter`. */
export function identityOf({ isException, pattern, options }: NetworkRule): string {
    const scope = options.scope && [[...options.scope.only].sort(), [...options.scope.except].sort()];
    return JSON.stringify([isException, pattern || '*', { ...options, scope, badfilter: false }]);
}

/** A regex has dollar signs of its own, and so can an option's value. */
function optionsStart(body: string): number {
    const dollar = body.indexOf('$');
    if (dollar < 0 || body[0] !== '/') {
        return dollar;
    }
    return body.search(/\$~?[\w-]+(?:[,=]|$)/);
}

export function splitOptions(text: string): string[] {
    return text === '' ? [] : text.split(',');
}
