import type { Box, Outline, Piece } from './outline';
import { isAside } from './roles';

/** Lines shorter than this are labels as often as not. */
const LABEL_WEIGHT = 25;
export const SENTENCE_WEIGHT = 80;
/** How much of a container's prose counts for the container around it. */
const FADE = 0.6;
const FLOWING = /^(p|ul|ol|li|dl|dd|blockquote|pre|tbody|tr)$/;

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

function sizeOf(box: Box): number {
    return box.end - box.start;
}

/** Each box's prose, the nearest counting most. */
function scoreBoxes({ pieces, boxes }: Outline): Map<Box, number> {
    const scores = new Map<Box, number>();
    const credit = (box: Box, score: number): unknown => scores.set(box, (scores.get(box) ?? 0) + score);
    pieces.forEach(piece => credit(piece.box, proseOf(piece)));
    for (const box of boxes) {
        if (box.parent && !isAside(box.role)) {
            const flows = FLOWING.test(box.tag) || sizeOf(box) === 1 || sizeOf(box) === sizeOf(box.parent);
            credit(box.parent, Math.max(-100, scores.get(box) ?? 0) * (flows ? 1 : FADE));
        }
    }
    return scores;
}

/** How far the names of a box and of those around it, and its place after the headline, bear it out. */
function trustIn(box: Box, headline: Box | undefined): number {
    let trust = headline && box.end <= headline.start ? 0.5 : 1;
    let isNamedBody = false;
    let doubt = 1;
    for (let outer: Box | null = box; outer; outer = outer.parent) {
        const holdsHeadline = headline !== undefined && isWithin(headline, outer);
        isNamedBody ||= outer.role === 'body';
        if (isAside(outer.role) && !holdsHeadline) {
            doubt = Math.min(doubt, outer.role === 'comments' ? 0.1 : isNamedBody ? 0.6 : 0.25);
        } else if (outer.tag === 'article' && holdsHeadline) {
            trust = 1.5;
        }
    }
    return trust * doubt * (isNamedBody ? 1.5 : 1);
}

function isTwin(box: Box, other: Box): boolean {
    return box.tag === other.tag && box.element.classList[0] === other.element.classList[0];
}

/** Pages cut an article into like containers, to put pictures and adverts between them. This finds what holds all. */
function widen(best: Box, boxes: Box[], scores: Map<Box, number>): Box {
    const isNamed = best.element.classList.length > 0 || best.tag === 'section';
    const twins = boxes.filter(box => isNamed && isTwin(box, best) && (scores.get(box) ?? 0) > 2 * LABEL_WEIGHT);
    let body = best;
    for (let box = best, steps = 0; box.parent && box.tag !== 'article' && steps < 2; box = box.parent) {
        const [inner, outer] = [box, box.parent];
        steps += Number(sizeOf(outer) > sizeOf(inner));
        if (twins.some(twin => isWithin(twin, outer) && !isWithin(twin, inner))) {
            body = outer;
        }
    }
    return body;
}

/** The box that is likeliest to hold the article. */
export function findBody(outline: Outline, headline: Box | undefined): Box | undefined {
    const scores = scoreBoxes(outline);
    let best: Box | undefined;
    let bestScore = 0;
    for (const box of outline.boxes) {
        const prose = scores.get(box) ?? 0;
        const score = prose > 0 && !FLOWING.test(box.tag) ? prose * trustIn(box, headline) : 0;
        if (score > bestScore) {
            [best, bestScore] = [box, score];
        }
    }
    return best && widen(best, outline.boxes, scores);
}
