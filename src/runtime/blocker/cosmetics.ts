import * as v from 'valibot';
import { isWebUrl } from '../../core/address/url';
import { type CosmeticUpdate, handoffScript } from '../../core/bridge';
import type { Web } from '../pages';
import type { Sender } from '../pages/bridge';
import type { LivePage } from '../pages/livePage';
import type { WantedScript } from '../pages/setup';
import type { Blocker } from './blocker';

const Versions = v.object({ hiding: v.nullable(v.number()), names: v.nullable(v.number()) });
const FrameUrls = v.pipe(v.array(v.string()), v.maxLength(100));

/** Gets each frame what it is to hide: ahead of time where that works, and on request where it was too late. */
export function serveCosmetics({ setup, bridge }: Web, blocker: Blocker): void {
    let version = 0;
    let namesScript: string | null = null;

    const hiding = (origin: string): CosmeticUpdate => ({
        hiding: { version, value: blocker.engine.value.hidingFor(`${origin}/`) },
    });
    const names = (): CosmeticUpdate => ({ names: { version, value: blocker.engine.value.nameTables() } });
    const isOn = ({ visit, page }: Sender): boolean => blocker.isOnFor(visit.origin, page.incognito);
    // A sandboxed frame has no origin of its own.
    const siteOf = ({ origin, visit }: Sender): string => (isWebUrl(origin) ? origin : visit.origin);

    function scripts({ upcoming, incognito }: LivePage): WantedScript[] {
        if (!blocker.isOnFor(upcoming.origin, incognito)) {
            return [];
        }
        const forAll: WantedScript = {
            id: `names ${version}`,
            origins: ['*'],
            world: 'page',
            source: () => (namesScript ??= handoffScript('cosmetics', names())),
        };
        const forEach = Array.from(upcoming.frameOrigins, (origin): WantedScript => {
            const source = (): string => handoffScript('cosmetics', hiding(origin));
            return { id: `hiding ${version} ${origin}`, origins: [origin], world: 'page', source };
        });
        return [forAll, ...forEach];
    }

    setup.add({ scripts });
    blocker.engine.watch(() => {
        version++;
        namesScript = null;
        void setup.applyToAll();
        bridge.push(() => true, 'cosmetics.changed');
    });
    bridge.handle('cosmetics.sync', Versions, (has, sender): CosmeticUpdate => {
        return isOn(sender)
            ? { ...(has.hiding !== version && hiding(siteOf(sender))), ...(has.names !== version && names()) }
            : { hiding: null };
    });
    bridge.handle('frames.blocked', FrameUrls, (urls, sender) =>
        urls.map(
            url => isOn(sender) && !!blocker.engine.value.match(url, `${siteOf(sender)}/`, 'subdocument')?.blocked,
        ),
    );
}
