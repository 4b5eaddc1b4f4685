import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import type { SiteDataKind } from '../../../src/services/webView';
import type { Session } from './cdp';

/** The origins that may have stored something. Chromium clears storage only by origin, and cannot list them. */
export class KnownOrigins {
    private readonly origins: Set<string>;

    constructor(private readonly file: string) {
        this.origins = new Set(existsSync(file) ? readFileSync(file, 'utf8').split('\n').filter(Boolean) : []);
    }

    add(url: string): void {
        const { origin } = new URL(url);
        if (!this.origins.has(origin)) {
            this.origins.add(origin);
            this.save();
        }
    }

    take(isWanted: (host: string) => boolean): string[] {
        const taken = [...this.origins].filter(origin => isWanted(new URL(origin).hostname));
        taken.forEach(origin => this.origins.delete(origin));
        this.save();
        return taken;
    }

    private save(): void {
        writeFileSync(this.file, [...this.origins].join('\n'));
    }
}

async function clearOrigins(session: Session, origins: string[]): Promise<void> {
    await Promise.all(
        origins.map(origin => session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' })),
    );
}

export async function clearData(session: Session, origins: KnownOrigins, kinds: SiteDataKind[]): Promise<void> {
    const clearsAll = kinds.includes('storage');
    await clearOrigins(
        session,
        origins.take(() => clearsAll),
    );
    await ((clearsAll || kinds.includes('cookies')) && session.send('Network.clearBrowserCookies'));
    await ((clearsAll || kinds.includes('cache')) && session.send('Network.clearBrowserCache'));
}

/** Chromium can drop one site's cache only along with all the others'. */
export async function clearSiteData(session: Session, origins: KnownOrigins, site: string): Promise<void> {
    await clearOrigins(
        session,
        origins.take(host => `.${host}`.endsWith(`.${site}`)),
    );
    await session.send('Network.clearBrowserCache');
}
