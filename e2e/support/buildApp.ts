import { join } from 'node:path';
import { viteConfig } from '../../dev/viteConfig';

export const BUILT_APP = join(__dirname, '../../.cache/e2e-app');

/** Builds the dev entry once, so that each test only has to serve it. */
export default async function buildApp() {
    const { build } = await import('vite');
    await build({
        ...viteConfig(),
        build: { outDir: BUILT_APP, emptyOutDir: true, minify: false, reportCompressedSize: false },
    });
}
