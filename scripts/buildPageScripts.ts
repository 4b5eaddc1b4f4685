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
        format: 'esm',
        // esbuild's own wrapper leaves "use strict" outside, where it is lost once the script is put into a block.
        banner: { js: '(()=>{"use strict";' },
        footer: { js: '})();' },
        target: ['chrome100', 'safari16.4'],
    });
    mkdirSync(OUTPUT, { recursive: true });
    for (const { path, text } of outputFiles) {
        writeFileSync(path, `export default ${JSON.stringify(text)} as string;\n`);
    }
});
