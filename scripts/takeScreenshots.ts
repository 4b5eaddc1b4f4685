import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

/** The tests of a spec file that take a photograph, as the FILE:LINE by which Playwright picks one. */
function photographingTests(file: string): string[] {
    const lines = readFileSync(file, 'utf8').split('\n');
    const starts = lines.flatMap((line, index) => (/^\s*test\(/.test(line) ? index : []));
    return starts
        .filter((start, index) => lines.slice(start, starts[index + 1]).some(line => line.includes('.photograph(')))
        .map(start => `${file}:${start + 1}`);
}

const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { workers: { type: 'string', default: '2' } },
});
const folder = process.env.WINNOW_SHOTS ?? '.cache/screenshots';
const specs = positionals.length
    ? positionals.map(name => `${name}.spec.ts`)
    : readdirSync('e2e').filter(name => name.endsWith('.spec.ts'));
const tests = specs.flatMap(name => photographingTests(`e2e/${name}`));
if (tests.length === 0) {
    throw new Error(`No test takes a photograph in ${specs.join(', ')}.`);
}

const { status } = spawnSync(
    process.execPath,
    [require.resolve('@playwright/test/cli'), 'test', `--workers=${values.workers}`, ...tests],
    { stdio: 'inherit', env: { ...process.env, WINNOW_SHOTS: folder } },
);
process.stdout.write(`The pictures are in ${folder}\n`);
process.exitCode = status ?? 1;
