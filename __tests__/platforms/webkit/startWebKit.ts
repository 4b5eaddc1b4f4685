import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { startSites } from '../../../dev/sites/startSites';
import { createWeb } from '../../../src/runtime/pages';
import { Prompts } from '../../../src/runtime/prompts';
import { Sites } from '../../../src/runtime/sites';

const AS_ON_IOS = {
    blocking: 'ruleLists',
    profiles: false,
    isolatedWorlds: true,
    pageScripts: true,
    scriptsByOrigin: false,
    siteDataClearing: false,
    userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 17_4 like Mac OS X)',
    systemVersion: '17.4',
};
const COMMANDS =
    'mount evaluate configure changeScripts load reload run reply storedRuleLists compileRuleList removeRuleList';

function spawnViews(proxyPort, notify) {
    const folder = mkdtempSync(join(tmpdir(), 'winnow-webkit-'));
    const views = spawn(
        'xvfb-run',
        ['-a', 'gjs', join(__dirname, 'views.gjs'), folder, `http://127.0.0.1:${proxyPort}`],
        {
            env: { ...process.env, LC_ALL: 'C.UTF-8', NO_AT_BRIDGE: '1', WEBKIT_DISABLE_COMPOSITING_MODE: '1' },
        },
    );
    const ended = once(views, 'exit');
    const calls = [];
    let complaints = '';
    views.stderr.on('data', text => (complaints += text));
    createInterface({ input: views.stdout }).on('line', line => {
        if (!line.startsWith('{')) {
            complaints += `${line}\n`;
            return;
        }
        const { id, result, error, event, body } = JSON.parse(line);
        return event ? notify(event, body) : error ? calls[id].reject(new Error(error)) : calls[id].resolve(result);
    });
    void ended.then(([status]) => status && calls.forEach(call => call.reject(new Error(`gjs died: ${complaints}`))));

    const call = (command, ...args) =>
        new Promise((resolve, reject) => {
            const id = calls.push({ resolve, reject }) - 1;
            return views.stdin.writable && views.stdin.write(`${JSON.stringify({ id, command, args })}\n`);
        });
    return {
        commands: Object.fromEntries(COMMANDS.split(' ').map(name => [name, call.bind(null, name)])),
        async close() {
            views.stdin.end();
            await ended;
            rmSync(folder, { recursive: true });
        },
    };
}

/**
 * The app's page runtime over WebKitGTK, with one tab and the demo sites. GTK names neither the frame nor the world
 * of a message, so the bridge is in one world, and each message counts as the top frame's.
 */
export async function startWebKit({ bridgeWorld = 'page' } = {}) {
    const server = await startSites();
    const { commands, close } = spawnViews(server.port, (event, body) => web.port.notify(event, body));
    const errors = [];
    const services = {
        webView: { commands, capabilities: async () => AS_ON_IOS, connect() {} },
        logger: { error: (...details) => errors.push(details) },
        clock: { now: Date.now, sinceBoot: () => performance.now() },
        scheduler: {
            yield: nextTurn,
            after(delay, task) {
                const timer = setTimeout(task, delay).unref();
                return () => clearTimeout(timer);
            },
        },
    };
    const sites = new Sites({ load: async () => ({}), save: async () => {} }, services.clock);
    const web = createWeb(services, sites, new Prompts());
    await web.port.open();
    const page = web.pages.add('tab', false);
    await commands.mount(page.tabId, bridgeWorld);

    return {
        services,
        web,
        sites,
        page,
        server,
        /** What the app logged. */
        errors,
        /** Resolves when the page has loaded. */
        async visit(url) {
            const loaded = new Promise(resolve => web.port.on('progressed', resolve));
            await web.navigator.open({ id: page.tabId, incognito: false }, url);
            await loaded;
        },
        /** The value of an expression, or of its promise, in the top frame and the page's world. */
        evaluate: expression => commands.evaluate(page.tabId, expression),
        async close() {
            await close();
            server.close();
        },
    };
}

/** Tries an assertion again until it holds. */
export async function eventually(assert) {
    for (const deadline = Date.now() + 30_000; ; await new Promise(resolve => setTimeout(resolve, 50))) {
        try {
            return await assert();
        } catch (error) {
            if (Date.now() > deadline) {
                throw error;
            }
        }
    }
}
