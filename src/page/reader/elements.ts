import type { TextBlock } from '../../core/reader/article';
import { ifWebAddress } from './addresses';
import type { Style } from './run';

const tags = (names: string): Set<string> => new Set(names.split(' '));

const WITHOUT_TEXT = tags('script style noscript template svg canvas iframe object audio video rt rp annotation');
const BLOCKS = tags('div p li ul ol section article main aside nav header footer form figure table h1 h2 h3 h4 h5 h6');
const FIELDS = tags('input textarea select datalist output button');
const HOME_MADE_FIELDS =
    '[contenteditable]:not([contenteditable=false]),[role=textbox],[role=searchbox],[role=combobox]';
const INLINE = /inline|contents|ruby|math/;

export const KINDS = new Map<string, TextBlock['kind']>([
    ['pre', 'code'],
    ...['h1', 'h2'].map(tag => [tag, 'heading'] as const),
    ...['h3', 'h4', 'h5', 'h6'].map(tag => [tag, 'subheading'] as const),
]);

const STYLES = new Map<string, Style>([
    ...['b', 'strong', 'th', 'dt'].map(tag => [tag, { bold: true }] as const),
    ...['i', 'em', 'cite'].map(tag => [tag, { italic: true }] as const),
    ...['code', 'kbd', 'samp', 'tt'].map(tag => [tag, { code: true }] as const),
    ...['s', 'del', 'strike'].map(tag => [tag, { struck: true }] as const),
]);

/** What has no text to read, and whatever the user can type into or choose from. */
export function isNeverRead(element: Element, tag: string): boolean {
    return WITHOUT_TEXT.has(tag) || FIELDS.has(tag) || element.matches(HOME_MADE_FIELDS);
}

export function isBlockTag(tag: string): boolean {
    return BLOCKS.has(tag);
}

export function layoutOf(element: Element, tag: string): 'none' | 'inline' | 'block' {
    const { display } = getComputedStyle(element);
    if (display === 'none' || display === 'inline') {
        return display;
    }
    return !BLOCKS.has(tag) && INLINE.test(display) ? 'inline' : 'block';
}

/** Manuals link each heading to itself. */
function isOwnAnchor(link: Element): boolean {
    return link.matches(':is(h1,h2,h3,h4,h5,h6) [href^="#"]');
}

export function styleWithin(element: Element, tag: string, outer: Style): Style {
    const href = tag === 'a' && (element as HTMLAnchorElement).href;
    if (href && !isOwnAnchor(element)) {
        return { ...outer, href: ifWebAddress(href) };
    }
    return STYLES.has(tag) ? { ...outer, ...STYLES.get(tag) } : outer;
}
