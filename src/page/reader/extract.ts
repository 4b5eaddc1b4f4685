import type { Extract } from '../../core/reader/article';
import { bylineOf, claimsToBeArticle, findHeadline, leadImageOf, titleOf } from './credits';
import { findBody } from './findBody';
import { isLink, proseOf, SHORT_ARTICLE } from './measures';
import { type Box, Outline, type Piece } from './outline';
import { winnow } from './winnow';

interface Reading {
    outline: Outline;
    headline?: Piece;
    /** Missing where the page has no article. */
    body?: Box;
    pieces: Piece[];
}

/** About three sentences, or one under the headline of a page that says that it is an article. */
const LEAST_PROSE = { usual: 200, claimed: 50 };

/** A front page or a list of results has prose too, but only a snippet between one link and the next. */
function readsOn(all: Piece[], kept: Set<Piece>, least: number): boolean {
    let prose = 0;
    return all.some(piece => {
        prose = isLink(piece) ? 0 : prose + (kept.has(piece) ? proseOf(piece) : 0);
        return prose >= least;
    });
}

function readOutline(outline: Outline): Reading {
    const headline = findHeadline(outline);
    const body = findBody(outline, headline?.box);
    const pieces = body ? winnow(outline, body, headline) : [];
    const least = LEAST_PROSE[headline && claimsToBeArticle() ? 'claimed' : 'usual'];
    return body && readsOn(outline.pieces.slice(body.start, body.end), new Set(pieces), least)
        ? { outline, headline, body, pieces }
        : { outline, pieces: outline.pieces.filter(({ block }) => block.kind !== 'image') };
}

/** If little is found, the article may be in what was left out, so the whole page is read. */
export function readPage(): Reading {
    const reading = readOutline(new Outline(document.body, 'withoutClutter'));
    const prose = reading.body ? reading.pieces.reduce((sum, piece) => sum + proseOf(piece), 0) : 0;
    return prose > SHORT_ARTICLE ? reading : readOutline(new Outline(document.body, 'whole'));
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
