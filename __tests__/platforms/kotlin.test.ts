import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { nodeCrypto } from '../../dev/host/crypto';
import { filesUnder, scratchFolder } from '../support/files';
import { describeHttpContract } from '../support/httpContract';
import { run } from './run';

const SOURCES = filesUnder('android/app/src', /\.kt$/);
const waiting = new Map();
let jvm;

function call(name, ...args) {
    const id = randomUUID();
    jvm.stdin.write(`${[id, name, ...args.map(arg => Buffer.from(`${arg}`).toString('base64'))].join(' ')}\n`);
    return new Promise((resolve, reject) =>
        waiting.set(id, { ok: resolve, failed: ([why]) => reject(new Error(why)) }),
    );
}

const valueOf = async (...args) => (await call(...args))[0] ?? null;

beforeAll(() => {
    const jar = join(scratchFolder(), 'driver.jar');
    const portable = SOURCES.filter(file => !/^import (?!java|kotlin|app\.winnow)/m.test(readFileSync(file, 'utf8')));
    run('kotlinc', ...portable, '-Xjdk-release=17', '-Werror', '-include-runtime', '-d', jar);
    jvm = spawn('java', ['-cp', jar, 'app.winnow.browser.DriverKt']);
    createInterface({ input: jvm.stdout }).on('line', line => {
        const [id, outcome, ...values] = line.split(' ');
        waiting.get(id)[outcome](values.map(value => Buffer.from(value, 'base64').toString()));
    });
}, 600_000);

afterAll(() => jvm?.stdin.end());

test('ktlint parses and passes every Kotlin file', () => {
    expect(() => run('ktlint', ...SOURCES)).not.toThrow();
});

describe('the HTTP transfer', () => {
    describeHttpContract(() => ({
        send({ url, method, timeout, headers, body }) {
            const id = randomUUID();
            const content = body ? Buffer.from(body.data, body.encoding).toString('base64') : '';
            return {
                head: call('send', id, url, method, timeout, content, ...Object.entries(headers).flat()).then(
                    ([status, ...flat]) => ({
                        status: Number(status),
                        headers: Object.fromEntries(flat.flatMap((name, i) => (i % 2 ? [] : [[name, flat[i + 1]]]))),
                    }),
                ),
                readText: () => valueOf('readText', id),
                readBase64: () => valueOf('readBase64', id),
                writeTo: async (...args) => Number(await valueOf('writeTo', id, ...args)),
                close: () => call('close', id),
            };
        },
    }));
});

describe('waiting for a verdict', () => {
    test('requests that overlap each get their own answer', async () => {
        const names = Array.from({ length: 20 }, (_, i) => `request-${i}`);
        const verdicts = Promise.all(names.map(name => valueOf('await', name, 60_000)));
        for (const name of names.toReversed()) {
            while ((await valueOf('answer', name, `for ${name}`)) !== 'true') {
                continue;
            }
        }
        expect(await verdicts).toEqual(names.map(name => `for ${name}`));
    });

    test('an answer that does not come in time is given up, and dropped when it does come', async () => {
        expect(await valueOf('await', 'slow', 50)).toBeNull();
        expect(await valueOf('answer', 'slow', 'late')).toBe('false');
    });
});

test('hashes are the same as the stand-in’s', async () => {
    const file = join(scratchFolder(), 'file');
    writeFileSync(file, randomBytes(1_000_001));
    for (const [name, ...args] of [
        ['sha256OfText', 'Grüße 😀'],
        ['sha256OfFile', file],
        ['pbkdf2', '4711', 'salt', 2000],
    ]) {
        expect(await valueOf(name, ...args)).toBe(await nodeCrypto[name](...args));
    }
    expect(await valueOf('randomHex', 16)).toMatch(/^[\da-f]{32}$/);
});
