/** The scripts that pose as an advertiser's or a tracker's, so that a page which calls them goes on working. */
export type PosingScript =
    | 'adBlockCheck'
    | 'adFlags'
    | 'adSense'
    | 'amazonAds'
    | 'analytics'
    | 'fingerprint'
    | 'publisherTag'
    | 'videoAds'
    | 'widgets';

export type BlankFile =
    | 'css'
    | 'gif'
    | 'html'
    | 'js'
    | 'json'
    | 'mp3'
    | 'mp4'
    | 'png2x2'
    | 'png3x2'
    | 'png32x32'
    | 'text'
    | 'vast2'
    | 'vast3'
    | 'vast4'
    | 'vmap';

/** What a `redirect` rule can answer a blocked request with. */
export type Substitute = BlankFile | PosingScript;

export interface Redirect {
    /** `none` has the request fail as usual. */
    substitute: Substitute | 'none';
    priority: number;
}

/** The names that uBlock Origin, AdGuard and Adblock Plus have for each, less any `.js`. */
const NAMES: Record<Redirect['substitute'], string> = {
    none: 'none',
    css: 'noop.css noopcss blank-css',
    gif: '1x1.gif 1x1-transparent.gif 1x1-transparent-gif',
    html: 'noop.html noopframe blank-html',
    js: 'noop noopjs blank-js hd-main nobab2',
    json: 'noop.json noopjson',
    mp3: 'noop-0.1s.mp3 noop-0.5s.mp3 noopmp3-0.1s blank-mp3',
    mp4: 'mp4 noop-1s.mp4 noopmp4-1s blank-mp4',
    png2x2: '2x2.png 2x2-transparent.png 2x2-transparent-png',
    png3x2: '3x2.png 3x2-transparent.png 3x2-transparent-png',
    png32x32: '32x32.png 32x32-transparent.png 32x32-transparent-png',
    text: 'empty noop.txt nooptext blank-text',
    vast2: 'noop-vast2.xml noopvast-2.0',
    vast3: 'noop-vast3.xml noopvast-3.0',
    vast4: 'noop-vast4.xml noopvast-4.0',
    vmap: 'noop-vmap1.xml noop-vmap1.0.xml noopvmap-1.0',
    adBlockCheck: 'nofab fuckadblock.js-3.2.0 prevent-fab-3.2.0',
    adFlags: 'prebid-ads doubleclick_instream_ad_status doubleclick.net/instream/ad_status',
    adSense: 'googlesyndication_adsbygoogle googlesyndication.com/adsbygoogle googlesyndication-adsbygoogle',
    amazonAds: 'amazon_apstag amazon-apstag amazon_ads amazon-adsystem.com/aax2/amzn_ads',
    analytics:
        'google-analytics google-analytics_analytics google-analytics.com/analytics google-analytics-ga ' +
        'google-analytics_ga google-analytics.com/ga google-analytics_cx_api google-analytics.com/cx/api ' +
        'googletagmanager_gtm googletagmanager.com/gtm googletagmanager-gtm',
    fingerprint: 'fingerprint2 fingerprint3 fingerprintjs2 fingerprintjs3',
    publisherTag: 'googletagservices_gpt googletagservices.com/gpt googletagservices-gpt',
    videoAds: 'google-ima google-ima3',
    widgets:
        'adthrive_abd chartbeat nitropay_ads optimizely outbrain-widget popads popads.net sensors-analytics ' +
        'scorecardresearch_beacon scorecardresearch.com/beacon scorecardresearch-beacon',
};
const BY_NAME = new Map(
    Object.entries(NAMES).flatMap(([substitute, names]) =>
        names.split(' ').map(name => [name, substitute as Redirect['substitute']] as const),
    ),
);

/** Reads `name` or `name:priority`. Null for a name that has no substitute here. */
export function parseRedirect(value: string): Redirect | null {
    const [, name = '', priority = 0] = /^(?:abp-resource:)?(.*?)(?:\.js)?(?::(-?\d+))?$/.exec(value) ?? [];
    const substitute = BY_NAME.get(name);
    return substitute ? { substitute, priority: Number(priority) } : null;
}
