import { Mutex } from 'async-mutex';
import { readHeader } from '../../core/userscripts/header';
import { draftOf, isActive, ScriptRefusal, updateUrlsOf, type Userscript } from '../../core/userscripts/script';
import { isNewer } from '../../core/userscripts/version';
import type { Services } from '../../services';
import type { KeptVersion } from '../../storage/userscripts';
import { type Fetching, fetchSource } from './fetching';
import type { InstalledScripts } from './installed';

const DAY_MS = 24 * 3600_000;
/** Script hosts answer this with the header alone. */
const HEADER_ONLY = { Accept: 'text/x-userscript-meta, */*' };

/** Looks for newer versions, and keeps them for the user to review. It installs none. */
export class ScriptUpdates {
    private readonly checking = new Mutex();

    constructor(
        private readonly installed: InstalledScripts,
        private readonly services: Fetching & Pick<Services, 'network'>,
    ) {}

    /** Checks the running scripts that were last checked a day ago, or by a clock that has since been put back. */
    async checkDue(): Promise<void> {
        const { clock, network } = this.services;
        if (this.installed.value.length > 0 && (await network.connection()) !== 'offline') {
            await this.check(script => isActive(script) && Math.abs(clock.now() - (script.lastChecked ?? 0)) >= DAY_MS);
        }
    }

    /** Gives the scripts that were checked, as they then stand. */
    check(isWanted: (script: Userscript) => boolean): Promise<Userscript[]> {
        return this.checking.runExclusive(async () => {
            const checked = new Set<string>();
            for (const script of this.installed.value.filter(each => each.confirmed && isWanted(each))) {
                const urls = updateUrlsOf(script);
                if (urls) {
                    const found = await this.fetchNewer(script.header.version, urls).catch(() => 'failed' as const);
                    await this.installed.noteCheck(script.id, found);
                    checked.add(script.id);
                }
            }
            return this.installed.value.filter(script => checked.has(script.id));
        });
    }

    private async fetchNewer(than: string, urls: { check: string; download: string }): Promise<KeptVersion | null> {
        const announced = readHeader(await fetchSource(this.services, { url: urls.check, headers: HEADER_ONLY }));
        if ('refused' in announced) {
            throw new ScriptRefusal(announced.refused);
        }
        if (!isNewer(announced.version, than)) {
            return null;
        }
        const { source, header } = draftOf(await fetchSource(this.services, { url: urls.download }), null);
        return isNewer(header.version, than) ? { version: header.version, source, assets: null } : null;
    }
}
