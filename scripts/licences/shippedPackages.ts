import { readFileSync } from 'node:fs';
import { build, type Plugin } from 'esbuild';
import ts from 'typescript';
import manifest from '../../package.json';

/** Babel adds its imports, so no source names it. */
const ADDED_BY_THE_BUILD = ['@babel/runtime'];

/** Cuts each file down to its imports, since esbuild cannot read Flow. A `try` lets an optional one be missing. */
const importsOnly: Plugin = {
    name: 'imports-only',
    setup(builder) {
        builder.onLoad({ filter: /./ }, ({ path }) => {
            const source = /\.[cm]?[jt]sx?$/.test(path) ? readFileSync(path, 'utf8') : '';
            const { importedFiles } = ts.preProcessFile(source, true, true);
            const requires = importedFiles.map(
                ({ fileName }) => `try { require(${JSON.stringify(fileName)}) } catch {}`,
            );
            return { contents: requires.join('\n'), loader: 'js' };
        });
    },
};

async function filesReachedOn(platform: string): Promise<string[]> {
    const { metafile } = await build({
        entryPoints: ['index.js'],
        bundle: true,
        write: false,
        metafile: true,
        logLevel: 'silent',
        platform: 'neutral',
        mainFields: ['react-native', 'browser', 'main'],
        conditions: ['react-native'],
        // esbuild ignores case, so with `json` any earlier it would take app.json for App.tsx.
        resolveExtensions: ['js', 'jsx', 'ts', 'tsx', 'json'].flatMap(extension =>
            [`.${platform}`, '.native', ''].map(variant => `${variant}.${extension}`),
        ),
        plugins: [importsOnly],
    });
    return Object.keys(metafile.inputs);
}

/**
 * The folders of the app's own dependencies, and of all that their code imports. The lock file would not do: it has
 * React Native depend on hundreds of build tools.
 */
export async function shippedPackages(): Promise<string[]> {
    const files = (await Promise.all(['android', 'ios'].map(filesReachedOn))).flat();
    const reached = files.flatMap(file => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? []);
    const named = [...Object.keys(manifest.dependencies), ...ADDED_BY_THE_BUILD].map(name => `node_modules/${name}`);
    return [...new Set([...named, ...reached])];
}
