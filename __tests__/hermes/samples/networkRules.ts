import { divideIntoParts } from '../../../src/core/filters/webkit/parts';
import { finish } from '../../../src/core/work';
import { compile, engineOf } from '../../core/filters/engineOf';

const RULES = String.raw`0.0.0.0 a.example
/^https:\/\/[^a]\w{1,3}\.example\//$domain=/^s[a-z]{2,4}\./,redirect=noopjs
/(a+)+$/
$removeparam=/^utm_/
||go.example^$urlskip=?to -base64`;

export function sample() {
    const engine = engineOf(RULES);
    return [
        compile(RULES).skipped,
        engine.substituteFor('https://xy.example/', 'https://site.org/', 'script'),
        ['https://x.example/?utm_a=1&b', 'https://go.example/?to=aHR0cDovL2Iub3Jn'].map(url =>
            engine.cleanAddress(url),
        ),
        finish(divideIntoParts(engineOf('/[^a]\\d{2}(b|c)/').lists, new Set())).map(part => finish(part.toJson())),
    ];
}
