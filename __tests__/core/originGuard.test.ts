import { runInNewContext } from 'node:vm';
import { guardedByOrigin } from '../../src/core/originGuard';

test.each([
    ['*', 'http://any.example', true],
    ['https://a.example', 'https://a.example', true],
    ['https://a.example', 'http://a.example', false],
    ['https://a.example', 'https://a.example:8443', false],
    ['https://*.a.example', 'https://b.a.example', true],
    ['https://*.a.example', 'https://a.example', false],
    ['https://*.a.example', 'https://ba.example', false],
])('a script for %s on %s runs: %s', (rule, origin, runs) => {
    const frame = { location: new URL(origin), ran: false };
    runInNewContext(
        `String.prototype.endsWith = () => true; ${guardedByOrigin('ran = true // comment', [rule])}`,
        frame,
    );
    expect(frame.ran).toBe(runs);
});
