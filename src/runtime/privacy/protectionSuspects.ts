import { withoutTracking } from '../../core/privacy/addresses';
import { type Protection, PROTECTIONS } from '../../core/privacy/protections';
import type { SuspectSource } from '../blocker/troubleshooter';
import type { LivePage } from '../pages/livePage';
import type { Sites } from '../sites';
import type { AddressGuard } from './addressGuard';
import type { Protections } from './protections';

/** The protections that hold on a page, as suspects for breaking it. A remedy is the protection's own name. */
export function protectionSuspects(protections: Protections, addresses: AddressGuard, sites: Sites): SuspectSource {
    function mayHaveActed(protection: Protection, page: LivePage): boolean {
        const asked = addresses.askedFor(page) ?? '';
        if (protection === 'httpsFirst') {
            return asked.startsWith('http:') && page.current.url.startsWith('https:');
        }
        return protection === 'cleanLinks' ? withoutTracking(asked) !== asked : !protections.isFixed(protection);
    }

    return {
        find: async page =>
            PROTECTIONS.filter(
                each => protections.holds(each, page, page.current.origin) && mayHaveActed(each, page),
            ).map(protection => ({
                id: protection,
                remedy: protection,
                excuse: () => sites.change(page.current.origin, page.incognito, { [protection]: false }),
            })),
        suspend: (page, ids) => protections.suspend(page, ids),
        revisedAddress: page => addresses.revise(page),
    };
}
