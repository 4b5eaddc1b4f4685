import type { Extract } from '../../core/reader/article';
import { bylineOf, findHeadline, leadImageOf, titleOf } from './credits';
import { findBody, isLink, proseOf } from './findBody';
import { type Box, Outline, type Piece } from './outline';
import { winnow } from './winnow';

interface Reading {
    outline: Outline;
    headline?: Piece;
    /** Missing where the page has no article. */
    body?: Box;
    pieces: Piece[];
}

/** About three sentences. */
const LEAST_PROSE = 200;

/** A front page or a list of results has prose too, but only a snippet between one link and the next. */
function readsOn(all: Piece[], kept: Set<Piece>): boolean {
    let prose = 0;
    return all.some(piece => {
        prose = isLink(piece) ? 0 : prose + (kept.has(piece) ? proseOf(piece) : 0);
        return prose >= LEAST_PROSE;
    });
}

export function readPage(): Reading {
    const outline = new Outline(document.body);
    const headline = findHeadline(outline);
    const body = findBody(outline, headline?.box);
    const pieces = body ? winnow(outline, body, headline) : [];
    return body && readsOn(outline.pieces.slice(body.start, body.end), new Set(pieces))
        ? { outline, headline, body, pieces }
        : { outline, pieces: outline.pieces.filter(({ block }) => block.kind !== 'image') };
}

export function extract(): Extract {
    const { outline, headline, body, pieces } = readPage();
    const lead = body ? leadImageOf(outline, body, headline, pieces) : [];
    return {
        title: titleOf(headline),
        byline: body ? bylineOf(outline, body, headline) : '',
        language: (body?.element.closest('[lang]') ?? document.documentElement).getAttribute('lang') ?? '',
        isArticle: body !== undefined,
        isCut: outline.isCut,
        blocks: [...lead, ...pieces.map(piece => piece.block)],
    };
}
