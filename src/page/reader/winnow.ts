import { textOf } from '../../core/reader/article';
import { isHeading, isLink, isWithin, proseOf, SENTENCE_WEIGHT, SHORT_ARTICLE, sizeOf } from './measures';
import type { Box, Outline, Piece } from './outline';
import { isAside, type Role } from './roles';

const SENTENCE_END = /[.!?…。！？؟।]["'”’»)」』]*$/;
const ADVERT_LABEL =
    /^[\s–—-]*(ad|advert|advertisement|sponsored|anzeige|werbung|publicidade?|publicité|pubblicità|реклама|广告|広告)[\s:–—-]*$/i;

/** Running totals, from which the sum over any box is one subtraction. */
function summed(pieces: Piece[], measure: (piece: Piece) => number): (box: Box) => number {
    const totals = [0];
    pieces.forEach((piece, index) => totals.push(totals[index] + measure(piece)));
    return box => totals[box.end] - totals[box.start];
}

/** What each box inside the body is, going by its own role and content and by the boxes around it. */
function judgeBoxes({ pieces, boxes }: Outline, body: Box): Map<Box | null, Role> {
    const prose = summed(pieces, piece => Math.max(0, proseOf(piece)));
    const weight = summed(pieces, piece => piece.weight);
    const linkWeight = summed(pieces, piece => piece.linkWeight);
    const pictures = summed(pieces, piece => Number(piece.block.kind === 'image'));

    function judge(box: Box): Role {
        // Whatever its name, a box is the article if little would be left without it.
        const rest = prose(body) - prose(box);
        if (rest === 0 || (rest < Math.min(prose(box), SHORT_ARTICLE) && box.role !== 'comments')) {
            return null;
        }
        if (isAside(box.role)) {
            return box.isQuoted && box.tag === 'footer' ? null : box.role;
        }
        if (box.tag === 'figure' && pictures(box) > 0) {
            return 'caption';
        }
        const isList = sizeOf(box) > 1 && !box.isQuoted && box.tag !== 'p' && box.tag !== 'table';
        return isList && linkWeight(box) > weight(box) * 0.6 ? 'clutter' : null;
    }

    const roles = new Map<Box | null, Role>();
    for (const box of boxes.filter(inner => isWithin(inner, body)).reverse()) {
        const outer = roles.get(box.parent) ?? null;
        roles.set(box, outer === null || outer === 'caption' ? (judge(box) ?? outer) : outer);
    }
    return roles;
}

/** A line that only points to another page: "Read more: …", or a headline that is a link. */
function isPointer(piece: Piece): boolean {
    const { block, box } = piece;
    const standsAlone = !box.isQuoted && block.kind !== 'table' && (box.depth === 0 || isHeading(piece));
    return standsAlone && isLink(piece) && !/https?:\/\/|www\./.test(textOf(block));
}

function isStray(piece: Piece): boolean {
    return isPointer(piece) || (piece.weight < SENTENCE_WEIGHT && ADVERT_LABEL.test(textOf(piece.block)));
}

function isSubstance(piece: Piece): boolean {
    const { block, box, weight } = piece;
    if (block.kind !== 'paragraph') {
        return block.kind === 'table' || block.kind === 'code';
    }
    return (
        box.isQuoted || box.depth > 0 || weight > SENTENCE_WEIGHT || box.tag === 'p' || SENTENCE_END.test(textOf(block))
    );
}

/** Publishers sign off in italics: "Follow us on …". */
function isSignOff({ block, box, linkWeight }: Piece): boolean {
    const isItalic = 'spans' in block && block.spans.every(({ italic, text }) => italic || text.length < 3);
    return isItalic && linkWeight > 0 && !box.isQuoted;
}

/** Drops the labels and dates before the first real paragraph, and the headings and sign-offs after the last. */
function trim(pieces: Piece[]): Piece[] {
    const first = pieces.findIndex(isSubstance);
    const last = pieces.map(piece => isSubstance(piece) && !isSignOff(piece)).lastIndexOf(true);
    return pieces.filter(
        (piece, index) => textOf(piece.block) === '' || (index <= last && (index >= first || isHeading(piece))),
    );
}

/** The body's pieces, less the adverts, buttons and pointers to other pages that stand among them. */
export function winnow(outline: Outline, body: Box, headline: Piece | undefined): Piece[] {
    const roles = judgeBoxes(outline, body);
    const kept: Piece[] = [];
    for (const piece of outline.pieces.slice(body.start, body.end)) {
        const { block } = piece;
        const role = roles.get(piece.box) ?? piece.role;
        const before = kept[kept.length - 1];
        const isUnderPicture = before?.block.kind === 'image';
        if ((role !== null && role !== 'caption') || piece === headline || isStray(piece)) {
            continue;
        }
        if (block.kind !== 'paragraph' || (role === null && (!isUnderPicture || isSubstance(piece)))) {
            kept.push(piece);
        } else if (isUnderPicture) {
            kept.push({ ...piece, block: { kind: 'caption', spans: block.spans } });
        }
    }
    return trim(kept);
}
