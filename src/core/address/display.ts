import punycode from 'punycode/punycode.js';
import { isWebUrl, parseUrl, parseUrlHead } from './url';

/** A label is shown in its own letters only if they all come from one of these. */
const SCRIPTS = [
    /^[a-z\d\-ß-öø-ÿāăąćčďđēėęěğīįķĺļľłńņňőœŕřśşšţťūůűųźżžșț]+$/,
    /^[\d\-а-яёђєіїјљњћўџґ]+$/,
    /^[\d\-ά-ώ]+$/,
    /^[\d\-\u05d0-\u05ea]+$/,
    /^[\d\-\u0621-\u064a]+$/,
    /^[\d\-\u0e01-\u0e4e]+$/,
    /^[\d\-\u3041-\u3096\u30a1-\u30fa\u30fc\u4e00-\u9fff]+$/,
    /^[\d\-\uac00-\ud7a3]+$/,
];

/** Cyrillic and Greek letters that can spell a Latin word. */
const PASSES_FOR_LATIN = /^[\d\-абгеоприсухьыъюіјαικνορτυχωηεγ]+$/;

function readableLabel(label: string, underOwnScript: boolean): string {
    try {
        const letters = punycode.toUnicode(label);
        const honest = SCRIPTS.some(script => script.test(letters)) && punycode.toASCII(letters) === label;
        return honest && (underOwnScript || !PASSES_FOR_LATIN.test(letters)) ? letters : label;
    } catch {
        return label;
    }
}

/** A host in its own letters, unless it could pass for another: then it stays punycode. */
export function readableHost(host: string): string {
    const labels = host.split('.');
    const underOwnScript = labels[labels.length - 1].startsWith('xn--');
    return labels.map(label => readableLabel(label, underOwnScript)).join('.');
}

/** What names a page's owner: its host and port, and never a user name or a path that could pose as them. */
export function displayOrigin(address: string): string {
    const url = parseUrlHead(address.replace(/^blob:/, ''));
    if (!url) {
        return '';
    }
    if (!isWebUrl(url.href)) {
        return url.protocol === 'about:' ? `about:${url.pathname}` : url.protocol;
    }
    return readableHost(url.hostname) + (url.port && `:${url.port}`);
}

/** The whole address, for editing or sharing, without a user name or password. */
export function displayUrl(address: string): string {
    const url = parseUrl(address);
    if (!url) {
        return address;
    }
    url.username = '';
    url.password = '';
    return url.href;
}
