import { isHeading, isLink, isWithin, LABEL_WEIGHT, proseOf, sizeOf } from './measures';
import type { Box, Outline, Piece } from './outline';
import { isAside } from './roles';

/** How much of a container's prose counts for the container around it. */
const FADE = 0.6;
/** Parts of a text, which are never the whole of one. */
const FLOWING = /^(p|ul|ol|li|dl|dd|blockquote|pre|table|tbody|tr)$/;
const LARGEST_TEASER = 8;

/** Another article's linked headline, with a few lines of it. */
function isTeaser(box: Box, pieces: Piece[]): boolean {
    const content = sizeOf(box) <= LARGEST_TEASER ? pieces.slice(box.start, box.end) : [];
    const snippets = content.filter(piece => proseOf(piece) > LABEL_WEIGHT);
    return snippets.length === 1 && content.some(piece => isHeading(piece) && isLink(piece));
}

/** Each box's prose, the nearest counting most. */
function scoreBoxes({ pieces, boxes }: Outline): Map<Box, number> {
    const scores = new Map<Box, number>();
    const credit = (box: Box, score: number): unknown => scores.set(box, (scores.get(box) ?? 0) + score);
    pieces.forEach(piece => credit(piece.box, proseOf(piece)));
    for (const box of boxes) {
        if (box.parent && !isAside(box.role)) {
            const flows =
                (FLOWING.test(box.tag) && box.tag !== 'li') || sizeOf(box) === 1 || sizeOf(box) === sizeOf(box.parent);
            const share = isTeaser(box, pieces) ? 0.1 : flows ? 1 : FADE;
            credit(box.parent, Math.max(-100, scores.get(box) ?? 0) * share);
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

/** Whether a box is in `outer`, with nothing between the two that is set aside. */
function belongsTo(outer: Box, box: Box | null): boolean {
    return box === outer || (box !== null && !isAside(box.role) && belongsTo(outer, box.parent));
}

/**
 * Pages cut an article into like containers, to put adverts between them, or fold away all but its first paragraphs.
 * This finds the box that holds every part.
 */
function widen(best: Box, boxes: Box[], scores: Map<Box, number>): Box {
    const isNamed = best.element.classList.length > 0 || best.tag === 'section';
    const withProse = boxes.filter(box => (scores.get(box) ?? 0) > 2 * LABEL_WEIGHT);
    let body = best;
    for (let box = best, steps = 0; box.parent && box.tag !== 'article' && steps < 2; box = box.parent) {
        const [inner, outer] = [box, box.parent];
        const beside = withProse.filter(other => other !== outer && !isWithin(other, inner) && belongsTo(outer, other));
        const paragraphs = beside.filter(({ tag, parent }) => tag === 'p' && parent === outer);
        if (paragraphs.length > 1 || (isNamed && beside.some(other => isTwin(other, best)))) {
            body = outer;
        }
        steps += Number(sizeOf(outer) > sizeOf(inner));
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
