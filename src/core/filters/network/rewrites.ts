import { fromBase64 } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { isWebUrl, parseUrl } from '../../address/url';
import { parseSlashedRegex } from '../regex/bounded';

/** Takes one `name=value` of a query. */
type ParameterTest = (parameter: string) => boolean;
/** Gives nothing, or throws, where the text is not as the rule expects. */
type SkipStep = (text: string) => string | null | undefined;

const URL_PARTS = /^([^?#]*)\?([^#]*)(.*)$/;
/** Marks a `urlskip` rule as one that also applies to an address that is blocked. */
export const EVEN_IF_BLOCKED = '-blocked';

const decodeBase64: SkipStep = text => utf8toString(fromBase64(text.replace(/[- ]/g, '+').replace(/_/g, '/')));
const NAMED_STEPS = new Map<string, SkipStep>([
    ['-base64', decodeBase64],
    ['-safebase64', decodeBase64],
    ['-uricomponent', decodeURIComponent],
    ['+https', text => `https://${text.replace(/^https?:\/\//, '')}`],
    ['#', text => /#(.*)/.exec(text)?.[1]],
    [EVEN_IF_BLOCKED, text => text],
]);

/** Reads the value of `removeparam`: nothing for all, a name or a regex, and `~` for all but those. */
export function parseParameterTest(value: string): ParameterTest | null {
    const negated = value[0] === '~';
    const wanted = negated ? value.slice(1) : value;
    if (/^\/.+\/i?$/.test(wanted)) {
        const regex = parseSlashedRegex(wanted);
        return regex && (parameter => parameter.length <= regex.reach && (regex.exec(parameter) === null) === negated);
    }
    if (wanted === '') {
        return negated ? null : () => true;
    }
    return parameter => (unescape(parameter.split('=', 1)[0]) === unescape(wanted)) !== negated;
}

/** The parameters that stay keep their order and their spelling. */
export function withoutParameters(url: string, isUnwanted: ParameterTest): string {
    const [, path, query = '', hash] = URL_PARTS.exec(url) ?? [];
    const kept = query
        .split('&')
        .filter(parameter => !isUnwanted(parameter))
        .join('&');
    return kept === query ? url : path + (kept && `?${kept}`) + hash;
}

/** Reads the value of `urlskip`: the steps that dig a link's destination out of it. */
export function parseSkip(value: string): ((url: string) => string | null) | null {
    const steps = value.split(/ +/).map(parseStep);
    if (!steps.every(step => step !== null)) {
        return null;
    }
    return url => {
        try {
            const found = steps.reduce<ReturnType<SkipStep>>((text, step) => text && step(text), url);
            return (found && isWebUrl(found) && parseUrl(found)?.href) || null;
        } catch {
            return null;
        }
    };
}

function parseStep(step: string): SkipStep | null {
    if (/^\?./.test(step)) {
        return url => parseUrl(url)?.searchParams.get(step.slice(1));
    }
    if (/^&[1-9]\d*$/.test(step)) {
        return url => Array.from<string>(parseUrl(url)?.searchParams.keys() ?? [])[Number(step.slice(1)) - 1];
    }
    const regex = parseSlashedRegex(step);
    return regex ? text => regex.exec(text)?.[1] : (NAMED_STEPS.get(step) ?? null);
}
