import { bareUrl } from './page';

const ACCENTS = /[\u0300-\u036f]/g;
const WORD = /[a-z\d\u00c0-\u1fff\u3040-\ud7ff]+/g;
/** Thai, Lao, Burmese, Khmer, Japanese and Chinese put no spaces between words. */
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff]+/g;
const ESCAPES = /(%[\da-f]{2})+/gi;
const TEXT_LIMIT = 600;
const QUERY_WORD_LIMIT = 16;

/** Each letter with the one after it, and the last by itself, so that a search can start anywhere in the run. */
function pairsOf(run: string): string {
    return ` ${Array.from(run, (_, i) => run.slice(i, i + 2)).join(' ')} `;
}

function unescaped(escapes: string): string {
    try {
        return decodeURIComponent(escapes);
    } catch {
        return ' ';
    }
}

function wordsOf(text: string): string[] {
    const readable = text.slice(0, TEXT_LIMIT).replace(ESCAPES, unescaped);
    const folded = readable.normalize('NFKD').toLowerCase().replace(ACCENTS, '').replace(/ς/g, 'σ');
    return Array.from(new Set(folded.replace(UNSPACED, pairsOf).match(WORD)));
}

/** The words by which a page is found, without case or accents. Each has a space before it. */
export function termsOf({ title, url }: { title: string; url: string | null }): string {
    return ` ${wordsOf(`${title} ${bareUrl(url ?? '')}`).join(' ')}`;
}

/** A page matches a query if each of these begins one of its terms. */
export function queryWords(query: string): string[] {
    return wordsOf(bareUrl(query.trim())).slice(0, QUERY_WORD_LIMIT);
}

export function hasWords(terms: string, words: string[]): boolean {
    return words.every(word => terms.includes(` ${word}`));
}
