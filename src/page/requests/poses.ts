import type { PosingScript } from '../../core/filters/network/substitutes';
import { inert } from './inert';

type Fields = Record<string, unknown>;

const page = window as unknown as Record<string, Fields | undefined>;
/** The code with which Google's video player says that it has no ad to show. */
const NO_ADS = 1009;
const WIDGETS = 'adthrive COMSCORE nitroAds OBR optimizely PopAds popns pSUPERFLY sensorsDataAnalytic201505';

/** Pages wait for these calls before they follow a link or show their content. */
function callBack(callback: unknown, ...values: unknown[]): void {
    if (typeof callback === 'function') {
        setTimeout(callback, 0, ...values);
    }
}

/** Takes over an array in which a page queues commands for a library that has yet to load. */
function drain(queue: unknown, run: (command: never) => void): unknown[] {
    const commands = Array.isArray(queue) ? queue : [];
    const push = (...added: unknown[]): number => added.map(command => run(command as never)).length;
    push(...commands);
    return Object.assign(commands, { push });
}

function analytics(): void {
    const report = (...values: (Fields | undefined)[]): void => {
        callBack(values[0], inert());
        callBack(values.at(-1)?.hitCallback);
    };
    const name = String(page.GoogleAnalyticsObject ?? 'ga');
    drain(page[name]?.q, (values: Fields[]) => report(...values));
    callBack((page.dataLayer?.hide as Fields | undefined)?.end);
    Object.assign(window, {
        [name]: Object.assign(report, { loaded: true, create: inert(), getByName: inert(), getAll: () => [inert()] }),
        dataLayer: drain(page.dataLayer, (entry?: Record<string, Fields | undefined>) =>
            callBack(entry?.eventCallback ?? entry?.[2]?.event_callback),
        ),
        _gaq: drain(page._gaq, callBack),
        _gat: inert(),
        cxApi: inert({ chooseVariation: () => 0 }),
    });
}

/** Every request for ads fails at once, which is a player's cue to start its video. */
function videoAds(): void {
    const spell = (name: string): string => name.toLowerCase().replace(/_(.)/g, (_, next) => next.toUpperCase());
    const events = inert({ Type: new Proxy({}, { get: (_, name) => spell(String(name)) }) });
    const error = inert({ getErrorCode: () => NO_ADS, getInnerError: () => null, getType: () => 'adLoadError' });

    function AdsLoader(): Fields {
        const listeners = new Map<(event: Fields) => void, unknown>();
        return inert({
            addEventListener: (type: unknown, listener: never, _: unknown, owner: unknown) =>
                [type].flat().includes('adError') && listeners.set(listener, owner),
            removeEventListener: (_: unknown, listener: never) => listeners.delete(listener),
            requestAds(_: unknown, context: unknown) {
                const event = inert({ type: 'adError', getError: () => error, getUserRequestContext: () => context });
                setTimeout(() => listeners.forEach((owner, listener) => listener.call(owner, event)));
            },
        });
    }

    const ima = inert({
        VERSION: '3.600.0',
        AdsLoader,
        AdEvent: events,
        AdErrorEvent: events,
        AdsManagerLoadedEvent: events,
    });
    (page.google ??= {}).ima = ima;
}

function adBlockCheck(): void {
    const on = (isDetected: boolean, listener: unknown): Fields => {
        callBack(!isDetected && listener);
        return check;
    };
    const check = inert({ on, onDetected: on.bind(null, true), onNotDetected: on.bind(null, false) });
    function Check(): Fields {
        return check;
    }
    Object.assign(window, { FuckAdBlock: Check, BlockAdBlock: Check, fuckAdBlock: check, blockAdBlock: check });
}

/** Each visit gets a fingerprint of its own. */
function fingerprint(): void {
    const visitorId = crypto.getRandomValues(new Uint32Array(4)).reduce((all, part) => all + part.toString(16), '');
    const answering =
        (...answer: unknown[]) =>
        (...values: unknown[]) =>
            callBack(values.at(-1), ...answer);
    function Fingerprint2(): Fields {
        return { get: answering(visitorId, []) };
    }
    const statics = {
        get: answering([]),
        getV18: answering(visitorId, []),
        getPromise: async () => [],
        x64hash128: () => visitorId,
    };
    Object.assign(window, {
        Fingerprint2: Object.assign(Fingerprint2, statics),
        FingerprintJS: { hashComponents: () => visitorId, load: async () => ({ get: async () => ({ visitorId }) }) },
    });
}

/** What each library leaves on the page, as far as pages depend on it. */
export const POSES: Record<PosingScript, () => void> = {
    adBlockCheck,
    analytics,
    fingerprint,
    videoAds,
    adFlags: () => Object.assign(window, { canRunAds: true, isAdBlockActive: false, google_ad_status: 1 }),
    adSense: () => (page.adsbygoogle = inert({ loaded: true })),
    amazonAds() {
        const apstag = inert({ fetchBids: (_: unknown, done: unknown) => callBack(done, []) });
        Object.assign(window, { apstag, amznads: inert() });
    },
    publisherTag() {
        page.googletag = inert({ apiReady: true, pubadsReady: true, cmd: drain(page.googletag?.cmd, callBack) });
    },
    widgets: () => WIDGETS.split(' ').forEach(name => (page[name] = inert())),
};
