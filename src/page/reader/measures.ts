import type { Box, Piece } from './outline';

/** Lines shorter than this are labels as often as not. */
export const LABEL_WEIGHT = 25;
export const SENTENCE_WEIGHT = 80;
export const SHORT_ARTICLE = 800;

export function isHeading({ block }: Piece): boolean {
    return block.kind === 'heading' || block.kind === 'subheading';
}

/** Whether a piece is little but links. A paragraph that is rich in them has words of its own too. */
export function isLink({ weight, linkWeight }: Piece): boolean {
    return linkWeight > weight * 0.7 && weight - linkWeight < SENTENCE_WEIGHT;
}

/** How much a piece speaks for its surroundings being an article, or against. */
export function proseOf(piece: Piece): number {
    const { weight, linkWeight, role, block } = piece;
    if (isLink(piece)) {
        return -Math.min(weight, SENTENCE_WEIGHT) / 2;
    }
    const prose = role ? 0 : Math.max(0, weight - linkWeight - LABEL_WEIGHT);
    return block.kind === 'paragraph' ? prose : prose / 2;
}

export function isWithin(inner: Box, outer: Box): boolean {
    return inner.start >= outer.start && inner.end <= outer.end;
}

export function sizeOf(box: Box): number {
    return box.end - box.start;
}
