import type { Permissions } from '../../services/permissions';
import type { PagePermission } from '../../services/webViewClient';
import { originOf } from '../../core/address/url';
import type { Prompts } from '../prompts';
import type { Sites } from '../sites';
import type { LivePage } from './livePage';
import type { LivePages } from './livePages';
import type { WebViewPort } from './port';

interface Parts {
    port: WebViewPort;
    pages: LivePages;
    sites: Sites;
    prompts: Prompts;
    system: Permissions;
}

/** Answers pages that ask for the camera, the microphone, the location or protected media. */
export function answerPermissions({ port, pages, sites, prompts, system }: Parts): void {
    async function systemAllows(tabId: string, permissions: PagePermission[]): Promise<boolean> {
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
        const choices = permissions.map(permission => sites.of(origin, page.incognito)[permission]);
        if (choices.includes('block') || !(await systemAllows(page.tabId, permissions)) || page.current !== visit) {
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

    port.answer('permission', async ({ tabId, origin: reported, permissions }) => {
        const page = pages.get(tabId);
        const origin = originOf(reported);
        const isAnswerable = page !== undefined && origin !== '' && permissions.length > 0;
        return { allow: isAnswerable && (await isAllowed(page, origin, permissions)) };
    });
}
