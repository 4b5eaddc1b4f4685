import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import {
    type Assets,
    type Draft,
    draftOf,
    isSameScript,
    NO_ASSETS,
    ScriptRefusal,
    type SharedScript,
    type Userscript,
} from '../../core/userscripts/script';
import { isNewer } from '../../core/userscripts/version';
import type { KeptVersion, KeptVersions, UserscriptsRepository, VersionRole } from '../../storage/userscripts';
import { Watched } from '../watched';
import { fetchAssets, type Fetching } from './fetching';

const NEVER_CHECKED = { lastChecked: null, checkFailed: false, offeredVersion: null, previousVersion: null };

/** Only code that the user has confirmed is worth going back to. */
function keepAsPrevious(before: Userscript | undefined, source: string): KeptVersions {
    return before?.confirmed && before.source !== source
        ? { previous: { version: before.header.version, source: before.source, assets: before.assets } }
        : {};
}

/** An edit that touches neither the version nor what is required can be saved with no network. */
function reusableAssets(before: Userscript | undefined, draft: Draft): Assets | undefined {
    const needs = ({ header }: Draft): string => JSON.stringify([header.version, header.requires, header.resources]);
    return before?.confirmed && draft.scriptId && needs(before) === needs(draft) ? before.assets : undefined;
}

/** The user's scripts, held in memory since a page cannot wait for the disk. A change shows once it is stored. */
export class InstalledScripts extends Watched<Userscript[]> {
    private readonly writing = new Mutex();

    constructor(
        private readonly repository: UserscriptsRepository,
        private readonly services: Fetching,
    ) {
        super([]);
    }

    async load(): Promise<void> {
        this.set(await this.repository.load());
    }

    find(id: string | undefined): Userscript | undefined {
        return this.value.find(script => script.id === id);
    }

    replacedBy({ scriptId, header }: Draft): Userscript | undefined {
        return this.find(scriptId) ?? this.value.find(script => isSameScript(script.header, header));
    }

    /** For code that the user has confirmed. Nothing is stored until all that it requires has arrived. */
    async install(draft: Draft): Promise<void> {
        const { source, header } = draft;
        const assets =
            draft.assets ?? reusableAssets(this.replacedBy(draft), draft) ?? (await fetchAssets(this.services, draft));
        await this.writing.runExclusive(() => {
            const before = this.replacedBy(draft);
            const isRenamed = before && !isSameScript(before.header, header);
            if (isRenamed && this.value.some(other => isSameScript(other.header, header))) {
                throw new ScriptRefusal('nameTaken');
            }
            const now = this.services.clock.now();
            const installUrl = draft.installUrl ?? before?.installUrl ?? null;
            // Confirming what another device sent is no change to send back.
            const updatedAt = before?.source === source && before.installUrl === installUrl ? before.updatedAt : now;
            const base = before ?? { ...NEVER_CHECKED, id: uuid.v4(), enabled: true, lastChecked: now };
            const isOfferOpen = base.offeredVersion !== null && isNewer(base.offeredVersion, header.version);
            return this.save(
                { ...base, source, header, assets, installUrl, updatedAt, confirmed: true },
                { ...keepAsPrevious(before, source), ...(!isOfferOpen && { offered: null }) },
            );
        });
    }

    /** Takes a script from another device or a backup. New or changed code fetches and runs nothing until confirmed. */
    receive({ id, source, installUrl, enabled, updatedAt }: SharedScript): Promise<void> {
        const shared = { id, source, installUrl, enabled, updatedAt };
        return this.writing.runExclusive(() => {
            const before = this.find(id);
            if (before?.source === source) {
                return this.save({ ...before, ...shared });
            }
            const { header } = draftOf(source, installUrl);
            return this.save(
                { ...NEVER_CHECKED, ...before, ...shared, header, assets: NO_ASSETS, confirmed: false },
                { ...keepAsPrevious(before, source), offered: null },
            );
        });
    }

    setEnabled(id: string, enabled: boolean): Promise<void> {
        return this.change(id, { enabled, updatedAt: this.services.clock.now() });
    }

    /** Records how a check for updates ended. One that failed leaves an earlier offer standing. */
    noteCheck(id: string, offered: KeptVersion | null | 'failed'): Promise<void> {
        const lastChecked = this.services.clock.now();
        return offered === 'failed'
            ? this.change(id, { lastChecked, checkFailed: true })
            : this.change(id, { lastChecked, checkFailed: false }, { offered });
    }

    async keptDraft({ id, installUrl }: Userscript, role: VersionRole): Promise<Draft | undefined> {
        const kept = await this.repository.loadVersion(id, role);
        return kept && { ...draftOf(kept.source, installUrl), scriptId: id, assets: kept.assets ?? undefined };
    }

    remove(id: string, at: number = this.services.clock.now()): Promise<void> {
        return this.writing.runExclusive(async () => {
            await this.repository.remove(id, at);
            this.set(this.value.filter(script => script.id !== id));
        });
    }

    private change(id: string, changes: Partial<Userscript>, versions?: KeptVersions): Promise<void> {
        return this.writing.runExclusive(async () => {
            const before = this.find(id);
            await (before && this.save({ ...before, ...changes }, versions));
        });
    }

    private async save(changed: Userscript, versions: KeptVersions = {}): Promise<void> {
        const { offered, previous } = versions;
        const before = this.find(changed.id);
        const script = {
            ...changed,
            ...(offered !== undefined && { offeredVersion: offered && offered.version }),
            ...(previous && { previousVersion: previous.version }),
        };
        await this.repository.save(script, before, versions);
        this.set(before ? this.value.map(each => (each === before ? script : each)) : [...this.value, script]);
    }
}
