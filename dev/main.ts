import { resolve } from 'node:path';
import { runTool } from '../scripts/runTool';
import { startHost } from './host/startHost';
import { startSites } from './sites/startSites';
import { viteConfig } from './viteConfig';

const DEFAULT_PORT = 5180;

runTool(async () => {
    const { createServer } = await import('vite');
    const sites = await startSites();
    const host = await startHost({
        port: Number(process.env.PORT ?? DEFAULT_PORT),
        dataFolder: resolve(process.env.WINNOW_DEV_DATA ?? '.dev-data'),
        reach: { sitesPort: sites.port, tls: sites.tls, loopbackOnly: false },
        async serveApp(server) {
            const vite = await createServer({ ...viteConfig(), server: { middlewareMode: true, hmr: { server } } });
            return vite.middlewares;
        },
    });
    console.log(`Winnow is running at ${host.url}`);
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => host.close().finally(() => process.exit()));
    }
});
