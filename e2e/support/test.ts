import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import sirv from 'sirv';
import { type Host, startHost } from '../../dev/host/startHost';
import { type Sites, startSites } from '../../dev/sites/startSites';
import { BUILT_APP } from './buildApp';
import { Phone } from './phone';

export { expect };

/** Each test gets a freshly installed app, and demo sites of its own. */
export const test = base.extend<{ sites: Sites; host: Host; phone: Phone; secondPhone: Phone }>({
    async sites({}, provide) {
        const sites = await startSites();
        await provide(sites);
        sites.close();
    },
    async host({ sites }, provide) {
        const dataFolder = mkdtempSync(join(tmpdir(), 'winnow-e2e-'));
        const reach = { sitesPort: sites.port, tls: sites.tls, loopbackOnly: true };
        const host = await startHost({ port: 0, dataFolder, reach, serveApp: async () => sirv(BUILT_APP) });
        await provide(host);
        await host.close();
        rmSync(dataFolder, { recursive: true, force: true, maxRetries: 10 });
    },
    async phone({ host, page }, provide) {
        const phone = await new Phone(page, host, 1).start();
        await provide(phone);
        expect(phone.errors, 'errors in the app').toEqual([]);
    },
    async secondPhone({ host, browser }, provide) {
        // As a second tab of one window, it would slow the first to a frame a second.
        const context = await browser.newContext();
        const phone = await new Phone(await context.newPage(), host, 2).start();
        await provide(phone);
        const errors = [...phone.errors];
        await context.close();
        expect(errors, 'errors in the second app').toEqual([]);
    },
});

/** Puts up `name.localhost` with the given bodies by path. Any path with no extension is a page. */
export function serve(sites: Sites, name: string, files: Record<string, string>, headers: Record<string, string> = {}) {
    const types = { js: 'text/javascript', css: 'text/css', txt: 'text/plain', json: 'application/json' };
    const head = '<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width">';
    sites.add(name, site => {
        for (const [path, body] of Object.entries(files)) {
            const type = types[path.split('.').pop()];
            site.all(path, c =>
                c.body(type ? body : head + body, 200, { 'Content-Type': type ?? 'text/html', ...headers }),
            );
        }
    });
    return `http://${name}.localhost`;
}

/** The URLs that have really reached `name.localhost`. */
export function arrivals(sites: Sites, name: string) {
    return sites.log.map(({ url }) => url).filter(url => new URL(url).hostname === `${name}.localhost`);
}
