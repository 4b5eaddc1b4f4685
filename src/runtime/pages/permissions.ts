import * as v from 'valibot';
import { originOf } from '../../core/address/url';
import askForLocation from '../../generated/askForLocation';
import type { Permissions } from '../../services/permissions';
import type { PagePermission } from '../../services/webViewClient';
import type { Prompts } from '../prompts';
import type { Sites } from '../sites';
import type { PageBridge } from './bridge';
import type { LivePage } from './livePage';
import type { LivePages } from './livePages';
import type { WebViewPort } from './port';
import type { PageSetup, WantedScript } from './setup';

interface Parts {
    bridge: PageBridge;
    setup: PageSetup;
    port: WebViewPort;
    pages: LivePages;
    sites: Sites;
    prompts: Prompts;
    system: Permissions;
}

/** WebKit does not put a page's wish for the location to the app. */
const ASK_FOR_LOCATION: WantedScript = {
    id: 'askForLocation',
    source: () => askForLocation,
    origins: ['*'],
    world: 'page',
};

/** Answers pages that ask for the camera, the microphone, the location or protected media. */
export function answerPermissions({ port, pages, bridge, setup, sites, prompts, system }: Parts): void {
    async function systemAllows(tabId: string, permissions: PagePermission[]): Promise<boolean> {
        // The system's question names no site, and nobody expects a tab that is out of sight to start filming.
        if (!(await prompts.ask('inView', tabId, null))) {
            return false;
        }
        for (const permission of permissions) {
            if (permission !== 'protectedMedia' && !(await system.request(permission))) {
                const offer = prompts.ask('systemDenied', tabId, { permissions: [permission] });
                void offer.then(answer => answer && system.openSettings());
                return false;
            }
        }
        return true;
    }

    async function isAllowed(page: LivePage, origin: string, permissions: PagePermission[]): Promise<boolean> {
        const visit = page.current;
        const choicesOf = (asker: string): string[] => permissions.map(name => sites.of(asker, page.incognito)[name]);
        const choices = choicesOf(origin);
        // A site that is blocked could otherwise ask again through a frame.
        const isBlocked = origin === '' || [...choices, ...choicesOf(visit.origin)].includes('block');
        if (isBlocked || !(await systemAllows(page.tabId, permissions)) || page.current !== visit) {
            return false;
        }
        // What a site may always do, it may not do unasked from a frame inside another.
        if (origin === visit.origin && !choices.includes('ask')) {
            return true;
        }
        const answer = await prompts.ask('permission', page.tabId, { origin, permissions });
        if (answer === 'always' || answer === 'block') {
            const choice = answer === 'always' ? 'allow' : 'block';
            await sites.change(origin, page.incognito, Object.fromEntries(permissions.map(name => [name, choice])));
        }
        return answer === 'once' || answer === 'always';
    }

    port.answer('permission', async ({ tabId, origin, permissions }) => {
        const page = pages.get(tabId);
        const isAnswerable = page !== undefined && permissions.length > 0;
        return { allow: isAnswerable && (await isAllowed(page, originOf(origin), permissions)) };
    });
    setup.add({ scripts: () => (port.capabilities.blocking === 'ruleLists' ? [ASK_FOR_LOCATION] : []) });
    bridge.handle('permissions.location', v.null(), (_, { page, origin }) =>
        isAllowed(page, originOf(origin), ['location']),
    );
}
