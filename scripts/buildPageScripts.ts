import { mkdirSync, writeFileSync } from 'node:fs';
import { build } from 'esbuild';
import { runTool } from './runTool';

const OUTPUT = 'src/generated';

// Writes each entry of src/page as a module that holds its source, since Hermes cannot turn a function back into text.
runTool(async () => {
    const { outputFiles } = await build({
        entryPoints: ['src/page/entries/*.ts'],
        outdir: OUTPUT,
        outExtension: { '.js': '.ts' },
        bundle: true,
        minify: true,
        write: false,
        format: 'iife',
        target: ['chrome100', 'safari16.4'],
    });
    mkdirSync(OUTPUT, { recursive: true });
    for (const { path, text } of outputFiles) {
        writeFileSync(path, `export default ${JSON.stringify(text)} as string;\n`);
    }
});
