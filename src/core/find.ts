/** What the app asks of the find script. An empty query clears the marks. */
export interface FindRequest {
    query: string;
    /** How far to move from the current match. */
    step: number;
}

export interface FindResult {
    /** From 1, or 0 where there is no match. */
    position: number;
    count: number;
}

export const QUERY_LIMIT = 200;

const ACCENTS = /[\u0300-\u036f]/g;
/** Loose accents, soft hyphens and zero-width spaces, which can stand between any two letters. */
const UNSEEN = '[\\u0300-\\u036f\\u00ad\\u200b]*';
const AS_TYPED: Record<string, string | undefined> = { '‘': "'", '’': "'", '“': '"', '”': '"', ς: 'σ' };

function plainLetter(letter: string): string {
    const bare = letter.normalize('NFD').replace(ACCENTS, '');
    return bare.length === 1 ? bare : letter;
}

/** Lower case, with no Latin or Greek accents. It keeps the length, so that offsets hold for the text as it was. */
function fold(text: string): string {
    return text
        .replace(/[\u00c0-\u024f\u0386-\u03ce\u1e00-\u1fff]/g, plainLetter)
        .toLowerCase()
        .replace(/[‘’“”ς]/g, sign => AS_TYPED[sign] ?? sign);
}

/** The start and end of each match, whatever its case, accents and spacing. */
export function findAll(text: string, query: string): [start: number, end: number][] {
    const wanted = fold(query).replace(ACCENTS, '').replace(/\s+/g, ' ');
    if (wanted.trim() === '') {
        return [];
    }
    const parts = Array.from(wanted, sign => (sign === ' ' ? '\\s+' : sign.replace(/[$()*+.?[\\\]^{|}]/, '\\$&')));
    // A pattern that opened with a run of spaces would try each space of a long run in turn.
    const pattern = new RegExp(parts.join(UNSEEN).replace(/^\\s\+/, '\\s'), 'g');
    return Array.from(fold(text).matchAll(pattern), match => [match.index, match.index + match[0].length]);
}
