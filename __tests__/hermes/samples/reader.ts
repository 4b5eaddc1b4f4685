import { checkExtract } from '../../../src/core/reader/checkExtract';
import { isRightToLeft, languageOf, minutesToRead } from '../../../src/core/reader/writing';
import { sentencesOf } from '../../../src/core/speech/sentences';
import { nearestLanguage } from '../../../src/core/speech/voices';
import { finish } from '../../../src/core/work';

export function sample() {
    const blocks = [
        { kind: 'paragraph', spans: [{ text: 'Tides', href: 'https://tides.example/' }] },
        { kind: 'table', rows: [[[{ text: 'High' }], []]] },
    ];
    return [
        finish(checkExtract({ title: 'T', byline: '', language: 'en-GB', isArticle: true, isCut: false, blocks })),
        sentencesOf('Dr. Flett left at 9. “Why?” Nobody knew. 船が出た。海は静かだ。'),
        [isRightToLeft('BBC: عادت العبّارة الليلية'), languageOf('船が出た。', 'en'), minutesToRead('海'.repeat(1200))],
        nearestLanguage('zh-Hant', ['zh-CN', 'zh-TW']),
    ];
}
