import { hostOf } from '../../address/url';
import type { Problem } from '../problems';
import { BLOCKING_SWITCHES, HIDING_SWITCHES } from '../requestTypes';
import { NO_OPTIONS, parseOptions, type RuleOptions } from './options';
import { compilePattern, isRegexPattern } from './pattern';
import { parseParameterTest, parseSkip } from './rewrites';
import { parseRedirect } from './substitutes';

export interface NetworkRule {
    text: string;
    isException: boolean;
    pattern: string;
    options: RuleOptions;
}

const NOT_IN_A_URL = /[^!-~]/;
const MATCHES_EVERYTHING = /^[|*^]*.?[|*^]*$/;
const EFFECT_PARSERS = { redirect: parseRedirect, removeparam: parseParameterTest, urlskip: parseSkip };

/** Takes a rule apart. `problemOf` has the dearer checks, which a rule from a compiled list has already passed. */
export function parseNetworkRule(text: string, readOptions: typeof parseOptions = parseOptions): NetworkRule | Problem {
    const isException = text[0] === '@' && text[1] === '@';
    const pattern = patternOf(text);
    const dollar = pattern.length + (isException ? 2 : 0);
    const options = dollar === text.length ? NO_OPTIONS : readOptions(text.slice(dollar + 1));
    return typeof options === 'string' ? options : { text, isException, pattern, options };
}

export function patternOf(text: string): string {
    const body = text[0] === '@' && text[1] === '@' ? text.slice(2) : text;
    const dollar = optionsStart(body);
    return dollar < 0 ? body : body.slice(0, dollar);
}

/** A `parseOptions` that reads each spelling once: a few of them stand in most rules. */
export function rememberingOptions(): typeof parseOptions {
    const seen = new Map<string, RuleOptions | Problem>();
    return text => {
        let options = seen.get(text);
        if (!options) {
            options = parseOptions(text);
            seen.set(text, options);
        }
        return options;
    };
}

export function problemOf({ isException, pattern, options }: NetworkRule, trusted: boolean): Problem | null {
    const { effect, types, matchCase } = options;
    // A stray character on a line of its own would otherwise block most of the web.
    const isStray = options === NO_OPTIONS && pattern.length < 8 && MATCHES_EVERYTHING.test(pattern);
    if (isStray || NOT_IN_A_URL.test(pattern) || (isRegexPattern(pattern) && !compilePattern(pattern, matchCase))) {
        return 'pattern';
    }
    if (!isException && types & (HIDING_SWITCHES | BLOCKING_SWITCHES)) {
        return 'option';
    }
    if (!effect || (isException && effect.value === '')) {
        return null;
    }
    if (effect.kind === 'urlskip' && !trusted && !isException) {
        return 'untrusted';
    }
    return EFFECT_PARSERS[effect.kind](effect.value) ? null : 'option';
}

/** Spells a rule's hosts in punycode and the rest in percent escapes, as the URLs that it is to match are. */
export function inAscii(text: string): string {
    const withHosts = text.replace(
        /(\||(?:domain|from|to|denyallow)=)(~?)([\w.-]*[\u0080-\uffff][\w.\u0080-\uffff-]*)/g,
        (_, before: string, negation: string, host: string) => before + negation + (hostOf(`http://${host}`) || host),
    );
    return withHosts.replace(/[\u00a1-\ud7ff]+/g, encodeURIComponent);
}

/** A regex has dollar signs of its own, and so can a path or an option's value. */
function optionsStart(body: string): number {
    const dollar = body.indexOf('$');
    if (dollar < 0 || (body[0] !== '/' && body.indexOf('$', dollar + 1) < 0)) {
        return dollar;
    }
    return body.search(/\$~?[\w-]+(?:[,=]|$)/);
}
