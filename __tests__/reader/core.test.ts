import fc from 'fast-check';
import { LIMITS } from '../../src/core/reader/article';
import { checkExtract } from '../../src/core/reader/checkExtract';
import { isRightToLeft, languageOf } from '../../src/core/reader/writing';
import { sentencesOf, UTTERANCE_LIMIT } from '../../src/core/speech/sentences';
import { nearestLanguage } from '../../src/core/speech/voices';
import { finish } from '../../src/core/work';

const paragraph = (text, more = {}) => ({ kind: 'paragraph', spans: [{ text, ...more }] });
const checked = (blocks, more = {}) =>
    finish(checkExtract({ title: 'T', byline: '', language: 'en', isArticle: true, isCut: false, blocks, ...more }));

test.each([
    ['a link that runs a script', [paragraph('x', { href: ['javascript', 'alert(1)'].join(':') })]],
    ['a picture on the phone', [{ kind: 'image', src: 'file:///data/winnow.db', alt: '' }]],
    ['an unknown kind of block', [{ kind: 'html', spans: [] }]],
    ['an endless paragraph', [paragraph('x'.repeat(LIMITS.blockCharacters + 1))]],
    ['too many blocks', Array(LIMITS.blocks + 1).fill(paragraph('x'))],
    ['too wide a table', [{ kind: 'table', rows: [Array(LIMITS.tableColumns + 1).fill([])] }]],
])('an answer with %s is refused', (_, blocks) => {
    expect(checked(blocks)).toBeNull();
});

test('an article past the limit is cut, and says so', () => {
    const { blocks, isCut } = checked(Array(150).fill(paragraph('x'.repeat(10_000))));
    expect([blocks.length, isCut]).toEqual([100, true]);
});

test('a language that is no tag costs only itself', () => {
    expect(checked([paragraph('x')], { language: '{{ site.lang }}' })).toMatchObject({ language: '', title: 'T' });
});

test.each([
    ['Dr. Flett met J. Muir at 9.30 a.m. on the quay. It rained.', 2],
    ['“Is it late?” she asked. “No.” He left!', 3],
    ['船が出た。「海は静かだ。」本当？', 3],
    ['هل عادت؟ نعم.', 2],
    ['* * *', 0],
])('%s is %d sentences', (text, count) => {
    expect(sentencesOf(text)).toHaveLength(count);
});

test('any text is spoken whole, in utterances that an engine takes, with no character cut in two', () => {
    const part = fc.tuple(fc.constantFrom('word ', 'End. ', '海', '。', ', ', '𠮷', '\n'), fc.nat(900));
    const lettersOf = text => text.replace(/[^\p{L}]/gu, '');
    const isSpokenWhole = parts => {
        const text = parts.map(([piece, times]) => piece.repeat(times)).join('');
        const sentences = sentencesOf(text);
        expect(sentences.map(lettersOf).join('')).toBe(lettersOf(text));
        expect(sentences.filter(sentence => sentence.length > UTTERANCE_LIMIT)).toEqual([]);
    };
    fc.assert(fc.property(fc.array(part), isSpokenWhole), { seed: 8, numRuns: 60 });
});

test.each([
    ['夜间渡轮重新开航', 'en', 'zh'],
    ['夜間渡輪重新開航', 'zh-Hant', 'zh-Hant'],
    ['夜のフェリーが戻ってきた', '', 'ja'],
    ['Нічний пором повернувся', 'uk', 'uk'],
    ['Die Nachtfähre ist zurück', 'de', 'de'],
    ['The character 海 means sea', '', ''],
])('%s, declared as "%s", is read as "%s"', (text, declared, language) => {
    expect(languageOf(text, declared)).toBe(language);
});

test('direction goes by most of the letters', () => {
    const texts = ['BBC: عادت العبّارة', 'The word שלום means peace', '1984'];
    expect(texts.map(isRightToLeft)).toEqual([true, false, undefined]);
});

test.each([
    ['en', 'en-US'],
    ['EN_gb', 'en-GB'],
    ['de-CH', 'de-DE'],
    ['zh-Hant', 'zh-TW'],
    ['he', 'iw-IL'],
    ['cy', undefined],
])('the voice for %s is %s', (wanted, voice) => {
    expect(nearestLanguage(wanted, ['en-AU', 'en-GB', 'en-US', 'de-AT', 'de-DE', 'zh-CN', 'zh-TW', 'iw-IL'])).toBe(
        voice,
    );
});
