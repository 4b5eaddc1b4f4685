/** Large ad exchanges and audience counters that no page needs in order to work. */
const HOSTS = `
    2mdn.net 33across.com 3lift.com adform.net adnxs.com adroll.com adsafeprotected.com adsrvr.org adsterra.com
    amazon-adsystem.com bidswitch.net bluekai.com casalemedia.com chartbeat.net clarity.ms contextweb.com criteo.com
    criteo.net crwdcntrl.net doubleclick.net doubleverify.com exoclick.com google-analytics.com googleadservices.com
    googlesyndication.com gumgum.com hotjar.com id5-sync.com indexww.com lijit.com mathtag.com media.net mgid.com
    moatads.com openx.net outbrain.com popads.net propellerads.com pubmatic.com quantserve.com revcontent.com
    rlcdn.com rubiconproject.com scorecardresearch.com sharethrough.com smartadserver.com sonobi.com taboola.com
    tapad.com teads.tv yieldmo.com`;

const EMPTY_SLOTS = ['ins.adsbygoogle', '[id^="div-gpt-ad"]'];

/** Blocks from the first page on, while the public lists are still on their way. */
export const STARTER_RULES = [
    ...HOSTS.trim()
        .split(/\s+/)
        .map(host => `||${host}^$third-party`),
    ...EMPTY_SLOTS.map(selector => `##${selector}`),
].join('\n');
