import { listen } from './builtIns';
import { matching } from './matching';
import type { Scriptlet } from './scriptlet';
import { atStage } from './timing';

type Options = Parameters<Scriptlet>[1];

const LIFETIMES: Record<string, number | undefined> = { '1day': 86_400, '1year': 365 * 86_400 };
const EMPTY_VALUES = new Map([
    ['emptyArr', '[]'],
    ['emptyObj', '{}'],
]);
const SWEEP_INTERVAL_MS = 500;

function withTime(value: string): string {
    const now = new Date();
    return value
        .replaceAll('$now$', `${now.getTime()}`)
        .replaceAll('$currentDate$', now.toUTCString())
        .replaceAll('$currentISODate$', now.toISOString());
}

/** Never twice in a row: a site that keeps changing the value back would be reloaded for ever. */
function reloadOnce(): void {
    const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
    if (navigation?.type !== 'reload') {
        location.reload();
    }
}

function writeCookie([name, value, lifetime, path]: string[], { reload, domain, dontOverwrite }: Options): void {
    const start = `${name.replace(/[;=\s]/g, encodeURIComponent)}=`;
    const pair = start + withTime(value).replace(/[^ -:<-~]+/g, encodeURIComponent);
    const held = (): string[] => document.cookie.split('; ').filter(cookie => cookie.startsWith(start));
    if (held().includes(pair) || (dontOverwrite && held().length > 0)) {
        return;
    }
    const attributes = [
        lifetime && `max-age=${LIFETIMES[lifetime] ?? lifetime}`,
        path !== 'none' && 'path=/',
        domain && `domain=${encodeURIComponent(domain)}`,
        /^__(Host|Secure)-/.test(name) && 'secure',
    ];
    document.cookie = [pair, ...attributes.filter(Boolean)].join('; ');
    if (reload && held().includes(pair)) {
        reloadOnce();
    }
}

export const setCookie: Scriptlet = ([name, value, path], options) => writeCookie([name, value, '', path], options);
export const setAnyCookie: Scriptlet = writeCookie;

export function thenReloading(scriptlet: Scriptlet): Scriptlet {
    return (args, options) => scriptlet(args, { ...options, reload: '1' });
}

export const removeCookie: Scriptlet = ([pattern], { when = '' }) => {
    const matches = matching(pattern);
    const labels = location.hostname.split('.');
    // A script cannot see a cookie's domain or path, so each likely one is tried.
    const scopes = ['', ...labels.map((_, i) => `; domain=${labels.slice(i).join('.')}`)].flatMap(domain => [
        domain,
        `${domain}; path=/`,
    ]);
    let lastSweep = 0;

    function sweep(): void {
        lastSweep = Date.now();
        const names = document.cookie.split('; ').map(cookie => cookie.split('=')[0]);
        for (const name of names.filter(each => each !== '' && matches(each))) {
            const secure = location.protocol === 'https:' ? '; secure' : '';
            scopes.forEach(scope => (document.cookie = `${name}=; max-age=0${scope}${secure}`));
        }
    }

    sweep();
    atStage('complete', sweep);
    listen(window, 'pagehide', sweep);
    for (const type of when.split(' ').filter(Boolean)) {
        listen(document, type, () => Date.now() - lastSweep > SWEEP_INTERVAL_MS && sweep());
    }
};

export function setItem(area: 'localStorage' | 'sessionStorage'): Scriptlet {
    return ([key, text], { reload }) => {
        const storage = window[area];
        const value = EMPTY_VALUES.get(text) ?? withTime(text);
        if (text === '$remove$') {
            const unwanted = Object.keys(storage).filter(matching(key, true));
            unwanted.forEach(name => storage.removeItem(name));
        } else if (storage.getItem(key) !== value) {
            storage.setItem(key, value);
            if (reload) {
                reloadOnce();
            }
        }
    };
}
