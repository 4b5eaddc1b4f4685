import { parseString } from 'set-cookie-parser';
import type { Profile, WebViewCommands } from '../../../src/services/webView';
import type { Session } from './cdp';
import type { Engine } from './engine';
import { clearData, clearSiteData } from './siteData';

const SAME_SITE = ['Strict', 'Lax', 'None'] as const;

/** The web view's commands, carried out on Chromium. */
export function createCommands(engine: Engine): WebViewCommands {
    function inProfile<Result>(profile: Profile, act: (session: Session) => Promise<Result>): Promise<Result> {
        const open = engine.tabs().find(tab => tab.profile === profile);
        return open ? act(open.session) : engine.withBlankPage(profile, act);
    }

    async function withoutRuleLists(): Promise<never> {
        throw new Error('This web view has a request hook, and no rule lists');
    }

    return {
        configure: async (tabId, options) => engine.tab(tabId)?.configure(options),
        changeScripts: async (tabId, add, removeIds) => engine.tab(tabId)?.scripts.change(add, removeIds),
        load: async (tabId, url) => engine.tab(tabId)?.loads.load(url),
        goBack: async tabId => engine.tab(tabId)?.loads.step(-1),
        goForward: async tabId => engine.tab(tabId)?.loads.step(1),
        async reload(tabId) {
            void engine.tab(tabId)?.session.offer('Page.reload');
        },
        stop: async tabId => engine.tab(tabId)?.loads.stop(),
        async run(tabId, expression) {
            void engine
                .tab(tabId)
                ?.session.offer('Runtime.evaluate', { expression, allowUnsafeEvalBlockedByCSP: false });
        },
        async reply(messageId, data) {
            engine.tabs().forEach(tab => tab.scripts.reply(messageId, data));
        },
        saveState: async tabId => engine.tab(tabId)?.loads.saveState() ?? null,
        restoreState: async (tabId, state) => engine.tab(tabId)?.loads.restoreState(state) ?? false,
        capture: async tabId => engine.tab(tabId)?.screen.capture() ?? null,
        async cookies(profile, url) {
            const { cookies } = await inProfile(profile, session =>
                session.send('Network.getCookies', { urls: [url] }),
            );
            return cookies.map(({ name, value, path, sameSite }) =>
                [`${name}=${value}`, `path=${path}`, ...(sameSite ? [`samesite=${sameSite}`] : [])].join('; '),
            );
        },
        async storeCookie(profile, url, header) {
            const parsed = parseString(header, { decodeValues: false });
            if (!parsed) {
                return;
            }
            const { name, value, domain, path, secure, httpOnly, maxAge, expires } = parsed;
            const endsAt = maxAge === undefined ? expires?.getTime() : Date.now() + maxAge * 1000;
            const parent = domain?.replace(/^\.?/, '.');
            if (!parent || `.${new URL(url).hostname}`.endsWith(parent)) {
                const cookie = {
                    url,
                    name,
                    value,
                    domain: parent,
                    path,
                    secure,
                    httpOnly,
                    sameSite: SAME_SITE.find(each => each.toLowerCase() === parsed.sameSite?.toLowerCase()),
                    expires: endsAt && endsAt / 1000,
                };
                await inProfile(profile, session => session.offer('Network.setCookie', cookie));
            }
        },
        clearData: kinds => inProfile(null, session => clearData(session, engine.origins, kinds)),
        clearSiteData: site => inProfile(null, session => clearSiteData(session, engine.origins, site)),
        wipeProfiles: () => engine.profiles.wipeNamed(),
        storedRuleLists: withoutRuleLists,
        compileRuleList: withoutRuleLists,
        removeRuleList: withoutRuleLists,
    };
}
