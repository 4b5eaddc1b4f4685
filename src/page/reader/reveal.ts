import { type Place, textOf } from '../../core/reader/article';
import { Marks } from '../find/marks';
import { readPage } from './extract';
import type { Piece } from './outline';

const MARKED_MS = 4000;

/** Scrolls to a paragraph and marks it for a moment. */
export function reveal({ index, opening = '' }: Place): boolean {
    const paragraphs = readPage().pieces.filter(piece => textOf(piece.block) !== '');
    const opensSo = (piece?: Piece): boolean => piece !== undefined && textOf(piece.block).startsWith(opening);
    const found = [paragraphs[index], ...paragraphs].find(opensSo);
    if (!found) {
        return false;
    }
    const range = new Range();
    range.setStart(found.first, 0);
    range.setEndAfter(found.last);
    const marks = new Marks();
    marks.show([], range);
    setTimeout(() => marks.clear(), MARKED_MS);
    return true;
}
