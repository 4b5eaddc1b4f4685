import { LIMITS } from '../../core/reader/article';

export function ifWebAddress(url: string): string | undefined {
    return /^https?:\/\//.test(url) && url.length <= LIMITS.address ? url : undefined;
}

/** An address as the page wrote it, made whole. */
export function webAddress(address: string | null | undefined): string | undefined {
    try {
        return address ? ifWebAddress(new URL(address, document.baseURI).href) : undefined;
    } catch {
        return undefined;
    }
}
