/** Well under the 4,000 characters that Android takes, as a pause goes back to the start of its utterance. */
export const UTTERANCE_LIMIT = 600;

/** A full stop counts before a capital, and not after what may be an initial or a title, such as "Dr." */
const SENTENCE_END = /[。！？]+[」』”）]*|\n|(?:[!?…؟।]|\.["”]|(?<!\b[A-Z][a-z]{0,3})\.)["'”’)]*\s(?![a-z\d])/g;
const CLAUSE_ENDS = [', ', '; ', '，', '、', ' '];
const SILENT = /^[\s!-/:-@[-`{-~\u2000-\u206f\u3000-\u3003]*$/;

function lengthOfFirst(text: string): number {
    const [end] = text.matchAll(SENTENCE_END);
    if (end) {
        return end.index + end[0].length;
    }
    if (text.length < UTTERANCE_LIMIT) {
        return text.length;
    }
    const pause = CLAUSE_ENDS.map(mark => text.lastIndexOf(mark)).find(at => at > UTTERANCE_LIMIT / 2);
    return pause ? pause + 1 : text.replace(/[\ud800-\udbff]$/, '').length;
}

/** Cuts a paragraph into what is spoken in one go. Rows of stars and the like are left out. */
export function sentencesOf(paragraph: string): string[] {
    const sentences: string[] = [];
    for (let start = 0; start < paragraph.length;) {
        const end = start + lengthOfFirst(paragraph.slice(start, start + UTTERANCE_LIMIT));
        sentences.push(paragraph.slice(start, end).trim());
        start = end;
    }
    return sentences.filter(sentence => !SILENT.test(sentence));
}
