import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { transformAsync } from '@babel/core';
import { build, type BuildOptions } from 'esbuild';

const BINARIES: Partial<Record<NodeJS.Platform, string>> = {
    darwin: 'osx-bin/hermes',
    win32: 'win64-bin/hermes.exe',
};
const HERMES = join(
    dirname(require.resolve('hermes-engine-cli/package.json')),
    BINARIES[process.platform] ?? 'linux64-bin/hermes',
);

/** Bundles a module, and lowers its syntax with the Babel preset that the phone's bundle goes through. */
export async function bundleForHermes(entry: string, options: BuildOptions = {}): Promise<string> {
    const { outputFiles } = await build({
        ...options,
        entryPoints: [entry],
        inject: [join(__dirname, 'hermesGlobals.ts'), ...(options.inject ?? [])],
        // Packages are resolved as Metro resolves them.
        platform: 'neutral',
        mainFields: ['react-native', 'browser', 'main'],
        conditions: ['react-native'],
        bundle: true,
        write: false,
        format: 'iife',
        globalName: 'program',
        target: 'es2022',
        logLevel: 'error',
    });
    const lowered = await transformAsync(outputFiles[0].text, {
        filename: 'bundle.js',
        configFile: false,
        compact: true,
        presets: [['module:@react-native/babel-preset', { enableBabelRuntime: false }]],
    });
    return lowered?.code ?? '';
}

/** Calls the bundle's exported `main` on Hermes. Both `input` and the result travel as JSON, as it has no files. */
export async function runOnHermes<Result>(bundle: string, input: unknown): Promise<Result> {
    const folder = await mkdtemp(join(tmpdir(), 'winnow-hermes-'));
    const file = join(folder, 'program.js');
    const call = `Promise.resolve(JSON.parse(${JSON.stringify(JSON.stringify(input))})).then(program.main).then(
        function (result) { print(JSON.stringify({ result: result })); },
        function (error) { print(JSON.stringify({ error: String(error.stack) })); });`;
    try {
        await writeFile(file, `${bundle};\n${call}`);
        const { stdout } = await promisify(execFile)(HERMES, ['-O', '-w', file], { maxBuffer: Infinity });
        const outcome: { result: Result; error?: string } = JSON.parse(stdout);
        if (outcome.error) {
            throw new Error(`On Hermes: ${outcome.error}`);
        }
        return outcome.result;
    } finally {
        await rm(folder, { recursive: true });
    }
}
