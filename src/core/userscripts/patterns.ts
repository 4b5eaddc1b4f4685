export interface Parts {
    kind: 'match' | 'include';
    scheme: string;
    host: string;
    /** Empty for any. */
    port: string;
    path: string;
}

/** A line of @match, @include or their opposites, as plain data that can be sent to a page. */
export type Pattern = Parts | { kind: 'glob'; text: string } | { kind: 'regex'; text: string; reach: number };

/** Where a script runs. */
export interface Scope {
    included: Pattern[];
    excluded: Pattern[];
    noFrames: boolean;
}

/** Whether the end of a host is a public suffix, for which `.tld` stands. */
export type SuffixTest = (suffix: string) => boolean;

const ADDRESS = /^(https?):\/\/(?:[^/?#]*@)?(\[[^\]]*\]|[^/:?#]+)(?::(\d+))?(\/[^?#]*)?(\?[^#]*)?(#.*)?$/;
const DEFAULT_PORTS: Record<string, string> = { http: '80', https: '443' };

/** A star stands for anything. Unlike a regular expression, this never goes back over the text. */
export function fitsGlob(glob: string, text: string): boolean {
    if (!glob.includes('*')) {
        return glob === text;
    }
    const pieces = glob.split('*');
    const last = pieces.pop() ?? '';
    let position = 0;
    for (const piece of pieces) {
        const found = text.indexOf(piece, position);
        if (found < 0) {
            return false;
        }
        position = found + piece.length;
    }
    return text.startsWith(pieces[0]) && text.length - last.length >= position && text.endsWith(last);
}

function fitsHost(glob: string, host: string, isSuffix: SuffixTest): boolean {
    const hasAnySuffix = glob.endsWith('.tld');
    // Nearly every pattern is for some other site, which this tells at once.
    if (!host.includes(glob.slice(glob.lastIndexOf('*') + 2, hasAnySuffix ? -'tld'.length : undefined))) {
        return false;
    }
    if (!hasAnySuffix) {
        return fitsGlob(glob, host) || (glob.startsWith('*.') && fitsGlob(glob.slice(2), host));
    }
    const labels = host.split('.');
    return [1, 2, 3].some(
        count =>
            fitsHost(glob.slice(0, -'.tld'.length), labels.slice(0, -count).join('.'), () => false) &&
            isSuffix(labels.slice(-count).join('.')),
    );
}

/** Takes an address apart once, for testing against many patterns. It has to be as a web view spells it. */
export function patternTest(url: string, isSuffix: SuffixTest): (pattern: Pattern) => boolean {
    const [, scheme, host, port = DEFAULT_PORTS[scheme], path = '/', query = '', hash = ''] = ADDRESS.exec(url) ?? [];
    if (!host) {
        return () => false;
    }
    // A user name is left out, or it could pose as the host.
    const whole = `${scheme}://${host}${port === DEFAULT_PORTS[scheme] ? '' : `:${port}`}${path}${query}`;

    function fitsPath({ kind, path: glob }: Parts): boolean {
        const fragment = glob.includes('#') ? hash : '';
        return kind === 'include'
            ? fitsGlob(glob, (path + query + fragment).toLowerCase())
            : fitsGlob(glob, path + (glob.includes('?') ? query : '') + fragment);
    }

    return pattern => {
        switch (pattern.kind) {
            case 'regex':
                // It sees only as much as it can get through quickly. The space keeps a cut from passing for the end.
                return new RegExp(pattern.text, 'i').test(
                    whole.length > pattern.reach ? `${whole.slice(0, pattern.reach)} ` : whole,
                );
            case 'glob':
                return fitsGlob(pattern.text, whole.toLowerCase());
            default:
                return (
                    fitsHost(pattern.host, host, isSuffix) &&
                    fitsGlob(pattern.scheme, scheme) &&
                    (pattern.port === '' || pattern.port === port) &&
                    fitsPath(pattern)
                );
        }
    };
}

export function isInScope(scope: Scope, fits: (pattern: Pattern) => boolean, isMainFrame: boolean): boolean {
    return (isMainFrame || !scope.noFrames) && scope.included.some(fits) && !scope.excluded.some(fits);
}

/** The pattern's origins in the web view's grammar, as far as that can spell them. */
export function originRulesOf(pattern: Pattern): string[] {
    if (!('host' in pattern) || pattern.host.endsWith('.tld')) {
        return [];
    }
    const { host, port } = pattern;
    const schemes = Object.keys(DEFAULT_PORTS).filter(scheme => fitsGlob(pattern.scheme, scheme));
    const bare = host.replace(/^\*\./, '');
    if (bare.includes('*')) {
        return host === '*' && schemes.length > 0 ? ['*'] : [];
    }
    return schemes.flatMap(scheme => {
        const ending = port === '' || port === DEFAULT_PORTS[scheme] ? '' : `:${port}`;
        return Array.from(new Set([host, bare]), name => `${scheme}://${name}${ending}`);
    });
}
