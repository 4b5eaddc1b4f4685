import { createNanoEvents } from 'nanoevents';
import { hostOf } from '../../core/address/url';
import type { Services } from '../../services';
import type { Storage } from '../../storage';
import type { LivePage } from '../pages/livePage';
import { fetchPicture, mayFetchPicture, type PictureJudge } from '../pictures';

const BYTE_LIMIT = 128 * 1024;
const FRESH_MS = 7 * 24 * 3_600_000;
const RETRY_MS = 10 * 60_000;
const HOSTS_IN_MEMORY = 200;

function remember<Value>(byHost: Map<string, Value>, host: string, value: Value): void {
    byHost.set(host, value);
    if (byHost.size > HOSTS_IN_MEMORY) {
        const [oldest] = byHost.keys();
        byHost.delete(oldest);
    }
}

/** Sites' icons, by host. One is fetched only while its page is open, so showing a list tells no server anything. */
export class SiteIcons {
    readonly events = createNanoEvents<{ changed: () => void }>();
    private readonly loaded = new Map<string, string | null>();
    private readonly triedAt = new Map<string, number>();

    constructor(
        private readonly storage: Pick<Storage, 'siteIcons' | 'history'>,
        private readonly blocker: PictureJudge,
        private readonly services: Pick<Services, 'http' | 'clock'>,
    ) {
        storage.history.events.on('erased', () => {
            this.loaded.clear();
            this.triedAt.clear();
            this.events.emit('changed');
        });
    }

    /** A host's icon as a data URI, if it is at hand. */
    peek(host: string): string | null {
        return this.loaded.get(host) ?? null;
    }

    async load(host: string): Promise<string | null> {
        if (!this.loaded.has(host)) {
            remember(this.loaded, host, await this.storage.siteIcons.load(host));
        }
        return this.peek(host);
    }

    /** Fetches the icon that a page names, with no cookies or referrer, unless its host has a fresh one. */
    async offer({ incognito, current: { origin } }: LivePage, url: string): Promise<void> {
        const { http, clock } = this.services;
        const host = hostOf(origin);
        const isWanted =
            !incognito && host !== '' && (await this.storage.siteIcons.wants(host, clock.now() - FRESH_MS));
        if (!isWanted || clock.sinceBoot() < (this.triedAt.get(host) ?? -Infinity) + RETRY_MS) {
            return;
        }
        remember(this.triedAt, host, clock.sinceBoot());
        const beforeHop = (hop: string): Promise<Record<string, string>> =>
            mayFetchPicture(this.blocker, hop, origin, false)
                ? Promise.resolve({})
                : Promise.reject(new Error('The icon is blocked'));
        const icon = await fetchPicture(http, { url, beforeHop }, BYTE_LIMIT).catch(() => null);
        if (icon !== null) {
            await this.storage.siteIcons.save(host, icon, clock.now());
            this.loaded.delete(host);
            this.events.emit('changed');
        }
    }
}
