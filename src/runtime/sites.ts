import { Mutex } from 'async-mutex';
import { SITE_DEFAULTS } from '../constants/defaults';
import { commonOriginOf } from '../core/address/editions';
import { plainUrlOf } from '../core/privacy/addresses';
import { type ClearScope, isOfSite } from '../core/privacy/dataKinds';
import { type AllSiteOverrides, overridesFor, type SiteOverrides, type SiteSettings } from '../core/sites';
import type { Clock } from '../services/time';
import type { SitesRepository } from '../storage/sites';
import { Watched } from './watched';

const RESOLVED_LIMIT = 256;

function withoutDefaults(overrides: SiteOverrides): SiteOverrides | undefined {
    const kept = Object.entries(overrides).filter(([key, value]) => value !== SITE_DEFAULTS[key as keyof SiteSettings]);
    return kept.length > 0 ? Object.fromEntries(kept) : undefined;
}

/** Each origin's own settings. They are all held in memory, because requests cannot wait for the disk. */
export class Sites extends Watched<AllSiteOverrides> {
    private readonly writing = new Mutex();
    private readonly resolved = new Map<string, SiteSettings>();

    constructor(
        private readonly repository: SitesRepository,
        private readonly clock: Clock,
    ) {
        super({ saved: {}, incognito: {} });
        this.watch(() => this.resolved.clear());
    }

    async load(): Promise<void> {
        const saved = await this.repository.load();
        this.set({ ...this.value, saved });
    }

    of(origin: string, incognito: boolean): SiteSettings {
        const key = incognito ? `incognito ${origin}` : origin;
        let settings = this.resolved.get(key);
        if (!settings) {
            if (this.resolved.size >= RESOLVED_LIMIT) {
                this.resolved.clear();
            }
            settings = { ...SITE_DEFAULTS, ...overridesFor(this.value, origin, incognito) };
            this.resolved.set(key, settings);
        }
        return settings;
    }

    async change(origin: string, incognito: boolean, { desktop, httpsFirst, ...others }: SiteOverrides): Promise<void> {
        if (Object.keys(others).length > 0) {
            await this.store(origin, incognito, others);
        }
        if (desktop !== undefined) {
            await this.store(commonOriginOf(origin), incognito, { desktop });
        }
        if (httpsFirst !== undefined) {
            await this.store(plainUrlOf(origin), incognito, { httpsFirst });
        }
    }

    /** Forgets all the saved settings of each origin that was last changed within the scope. */
    clear({ since = 0, site }: ClearScope): Promise<void> {
        return this.writing.runExclusive(async () => {
            const origins = await this.repository.changedSince(since);
            await this.repository.remove(origins.filter(origin => isOfSite(origin, site)));
            await this.load();
        });
    }

    forgetIncognito(): void {
        this.set({ ...this.value, incognito: {} });
    }

    private async store(origin: string, incognito: boolean, changes: SiteOverrides): Promise<void> {
        if (incognito) {
            const overrides = { ...this.value.incognito[origin], ...changes };
            this.set({ ...this.value, incognito: { ...this.value.incognito, [origin]: overrides } });
            return;
        }
        await this.writing.runExclusive(async () => {
            const { [origin]: before, ...others } = this.value.saved;
            const overrides = withoutDefaults({ ...before, ...changes });
            await this.repository.save(origin, overrides, this.clock.now());
            this.set({ ...this.value, saved: overrides ? { ...others, [origin]: overrides } : others });
        });
    }
}
