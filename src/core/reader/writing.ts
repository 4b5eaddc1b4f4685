const SAMPLE = 600;
const NOT_LETTERS = /[\s!-@[-`{-\u00bf\u2000-\u206f\u3000-\u303f\uff00-\uff20]/g;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/g;
const KANA = /[\u3040-\u30ff]/g;
const UNSPACED = /[\u3040-\u30ff\u3400-\u9fff]/g;

/** Each script, and the languages that are written in it, the likeliest first. */
const SCRIPTS: [letters: RegExp, languages: string[]][] = [
    [UNSPACED, ['zh', 'yue', 'cmn', 'ja']],
    [/[\uac00-\ud7af]/g, ['ko']],
    [/[\u0620-\u06ff]/g, ['ar', 'fa', 'ur', 'ps', 'ckb', 'sd', 'ug']],
    [/[\u05d0-\u05ff]/g, ['he', 'iw', 'yi']],
    [/[\u0400-\u04ff]/g, ['ru', 'uk', 'bg', 'sr', 'be', 'mk', 'kk', 'ky', 'mn', 'tg', 'tt', 'uz']],
    [/[\u0370-\u03ff]/g, ['el']],
    [/[\u0904-\u097f]/g, ['hi', 'mr', 'ne', 'sa']],
    [/[\u0e01-\u0e5b]/g, ['th']],
];

function shareOf(script: RegExp, text: string): number {
    const letters = text.slice(0, SAMPLE).replace(NOT_LETTERS, '');
    return (letters.match(script)?.length ?? 0) / letters.length;
}

/** By most of its letters, since such a sentence can open with a Latin name. Undefined for a text with no letters. */
export function isRightToLeft(text: string): boolean | undefined {
    const share = shareOf(RIGHT_TO_LEFT, text);
    return Number.isNaN(share) ? undefined : share > 0.35;
}

/** The declared language, unless the text's script belies it: many a template says `en` whatever it holds. */
export function languageOf(text: string, declared: string): string {
    if (shareOf(KANA, text) > 0.15) {
        return 'ja';
    }
    const [, languages] = SCRIPTS.find(([letters]) => shareOf(letters, text) > 0.5) ?? [];
    return !languages || languages.includes(declared.toLowerCase().split(/[-_]/)[0]) ? declared : languages[0];
}

/** At about 1,300 letters a minute, or 400 characters of Chinese or Japanese. */
export function minutesToRead(text: string): number {
    return Math.max(1, Math.round(text.length / (shareOf(UNSPACED, text) > 0.5 ? 400 : 1300)));
}
