import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Does for the web build what babel.config.js does for the phone's. */
const worklets: Plugin = {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
        const [filename] = id.split('?');
        const isOursOrSheets = !filename.includes('node_modules') || filename.includes('bottom-sheet');
        if (
            !isOursOrSheets ||
            !/\.[jt]sx?$/.test(filename) ||
            !/react-native-(reanimated|gesture-handler)/.test(code)
        ) {
            return null;
        }
        const result = await transformAsync(code, {
            filename,
            configFile: false,
            retainLines: true,
            parserOpts: { plugins: ['jsx', 'typescript'] },
            plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code;
    },
};

/** Renders the app's screens in a desktop browser. Nothing here replaces a service: dev/app hands those in. */
export function viteConfig(): InlineConfig {
    return {
        configFile: false,
        root: join(__dirname, 'app'),
        cacheDir: join(__dirname, '../.cache/node_modules/vite'),
        logLevel: 'error',
        plugins: [worklets],
        define: { __DEV__: 'true', global: 'globalThis' },
        resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions: EXTENSIONS },
        optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS }, plugins: [worklets] } },
    };
}
