import { type ImageBlock, LIMITS, textOf } from '../../core/reader/article';
import { webAddress } from './addresses';
import { isHeading } from './measures';
import type { Box, Outline, Piece } from './outline';

const LONGEST_BYLINE = 100;
const PUNCTUATION = /[\s!-/:-@[-`{-\u00bf\u2000-\u206f\u3000-\u303f]/g;

function meta(name: string): string {
    return document.querySelector<HTMLMetaElement>(`meta[property="${name}"],meta[name="${name}"]`)?.content ?? '';
}

function asLine(text: string): string {
    return text.replace(/\s+/g, ' ').trim().slice(0, LIMITS.line);
}

function lettersOf(text: string): string {
    return text.toLowerCase().replace(PUNCTUATION, '');
}

/** The heading that the page's title repeats, or else its only top heading. */
export function findHeadline({ pieces }: Outline): Piece | undefined {
    const titles = [meta('og:title'), document.title].map(lettersOf);
    const headings = pieces.filter(isHeading);
    const repeated = headings.filter(({ block }) => {
        const letters = lettersOf(textOf(block));
        return titles.some(title => title.includes(letters) && letters.length > title.length / 3);
    });
    const tops = headings.filter(({ box }) => box.tag === 'h1');
    const rank = (piece: Piece): number => piece.weight * (piece.box.tag === 'h1' ? 1.5 : 1);
    return repeated.sort((a, b) => rank(b) - rank(a))[0] ?? (tops.length === 1 ? tops[0] : undefined);
}

export function claimsToBeArticle(): boolean {
    return meta('og:type') === 'article';
}

export function titleOf(headline: Piece | undefined): string {
    return asLine(headline ? textOf(headline.block) : meta('og:title') || document.title);
}

/** The first short line that is named as one, from just above the headline on. */
export function bylineOf({ pieces }: Outline, body: Box, headline: Piece | undefined): string {
    const near = pieces.slice(Math.max(0, (headline?.box ?? body).start - 2), body.end);
    const line = near.find(
        ({ role, box, weight }) => (role ?? box.role) === 'byline' && weight > 4 && weight < LONGEST_BYLINE,
    );
    return asLine(line ? textOf(line.block) : meta('author'));
}

/** The picture between the headline and the body or, for an article without any, the one it is shared with. */
export function leadImageOf({ pieces }: Outline, body: Box, headline: Piece | undefined, kept: Piece[]): ImageBlock[] {
    const picturesIn = (some: Piece[]): ImageBlock[] =>
        some.flatMap(({ block, box }) => (block.kind === 'image' && box.role !== 'byline' ? [block] : []));
    const own = picturesIn(kept);
    const [above] = picturesIn(headline ? pieces.slice(headline.box.end, body.start) : []);
    if (above) {
        const isNeeded = picturesIn(kept.slice(0, 2)).length === 0 && own.every(({ src }) => src !== above.src);
        return isNeeded ? [above] : [];
    }
    const src = webAddress(meta('og:image'));
    return src && own.length === 0 ? [{ kind: 'image', src, alt: asLine(meta('og:image:alt')) }] : [];
}
