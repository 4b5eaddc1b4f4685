import { hostOf, siteOf } from '../../core/address/url';
import type { Web } from '../pages';
import type { Visit } from '../pages/livePage';
import type { Prompts } from '../prompts';

const REFUSAL = { allow: false, user: '', password: '' };
const REALM_LIMIT = 120;

/** Web views name an IPv6 host with its brackets or without. */
function bare(host: string): string {
    return host.replace(/^\[|\]$/g, '');
}

/** Asks for the name and password that a server demands. */
export function answerSignIns({ port, pages }: Web, prompts: Prompts): void {
    const lastTried = new WeakMap<Visit, { space: string; user: string } | null>();

    port.answer('signIn', async ({ tabId, host, realm }) => {
        const page = pages.get(tabId);
        const visits = page ? [page.upcoming, page.current] : [];
        // A picture from another site could otherwise ask for the password of the page that it is on.
        const visit = visits.find(({ url }) => siteOf(bare(hostOf(url))) === siteOf(bare(host)));
        if (!visit) {
            return REFUSAL;
        }
        const space = `${host} ${realm}`;
        const last = lastTried.get(visit);
        const login = await prompts.ask('signIn', tabId, {
            host,
            realm: realm.slice(0, REALM_LIMIT),
            isEncrypted: visit.origin.startsWith('https:'),
            refusedUser: last?.space === space ? last.user : null,
        });
        lastTried.set(visit, login && { space, user: login.user });
        return login ? { allow: true, ...login } : REFUSAL;
    });
}
