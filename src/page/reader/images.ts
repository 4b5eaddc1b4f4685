import { type ImageBlock, LIMITS } from '../../core/reader/article';
import { ifWebAddress, webAddress } from './addresses';

const LAZY_SOURCE = /^data-(?:lazy-?|original-|hi-?res-|full-|actual)?(?:src|original|lazy|url)$/;
const LAZY_SET = /^data-(?:lazy-)?srcset$/;
const CANDIDATE = /([^\s,]\S*?)(?:\s+([\d.]+)([wx])\s*(?:,|$)|,\s|\s*$)/g;
/** Enough for a phone's screen. */
const WANTED_WIDTH = 800;
/** Anything smaller is an icon, a portrait beside a name, or a counter. */
const SMALLEST = { width: 120, height: 40 };

function bestOf(sourceSet: string): string | undefined {
    const candidates = Array.from(sourceSet.matchAll(CANDIDATE), ([, address, size = '1', unit]) => ({
        address,
        width: unit === 'w' ? Number(size) : (Number(size) * WANTED_WIDTH) / 2,
    })).sort((a, b) => a.width - b.width);
    return (candidates.find(({ width }) => width >= WANTED_WIDTH) ?? candidates.pop())?.address;
}

/** A lazy picture may state the size of its one-pixel placeholder, which says nothing of its own. */
function statedSize(image: HTMLImageElement, isLazy: boolean): number[] {
    const size = ['width', 'height'].map(side => Number(image.getAttribute(side)));
    return isLazy && size.includes(1) ? [0, 0] : size;
}

/** The picture that an element shows, or will show once it is scrolled to. */
export function imageOf(image: HTMLImageElement): ImageBlock | null {
    const attributes = image.getAttributeNames();
    const read = (name: RegExp): string => image.getAttribute(attributes.find(key => name.test(key)) ?? '') ?? '';
    const lazy = webAddress(bestOf(read(LAZY_SET))) ?? webAddress(read(LAZY_SOURCE));
    const isShown = image.naturalWidth > 1 && (!lazy || lazy === image.currentSrc);
    const [width, height] = isShown ? [image.naturalWidth, image.naturalHeight] : statedSize(image, lazy !== undefined);
    const shownWidth = (isShown && image.width) || width;
    if ((shownWidth > 0 && shownWidth < SMALLEST.width) || (height > 0 && height < SMALLEST.height)) {
        return null;
    }
    const isInline = isShown && image.src.startsWith('data:image/') && image.src.length <= LIMITS.inlineImage;
    const src =
        lazy ??
        ifWebAddress(image.currentSrc) ??
        webAddress(bestOf(image.srcset)) ??
        (isInline ? image.src : webAddress(image.getAttribute('src')));
    if (!src || (!lazy && image.naturalWidth === 1)) {
        return null;
    }
    const ratio = width > 0 && height > 0 ? width / height : undefined;
    return { kind: 'image', src, alt: image.alt.trim().slice(0, LIMITS.line), ratio };
}
