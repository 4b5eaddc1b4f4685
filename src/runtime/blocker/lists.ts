import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { catalogueEntryAt } from '../../constants/listCatalogue';
import { STARTER_RULES } from '../../constants/starterList';
import { displayOrigin } from '../../core/address/display';
import type { CompiledList } from '../../core/filters/compileList';
import {
    type FilterList,
    type ListFailure,
    type ListOffer,
    type ListSource,
    OWN_RULES_ID,
    type SkippedRule,
    STARTER_LIST_ID,
} from '../../core/filters/list';
import { textOfRules } from '../../core/blocker/customRules';
import type { ActiveList, Snapshot } from '../../core/filters/snapshot';
import type { Services } from '../../services';
import type { Storage } from '../../storage';
import { Watched } from '../watched';
import type { CustomRules } from './customRules';
import { fetchList } from './fetchList';
import type { ListCompiler } from './listCompiler';

type Download = { text: string; etag: string | null; compiled: CompiledList } | { failure: ListFailure } | 'unchanged';

const NO_RULES = { lastFetched: null, ruleCount: 0, skippedCount: 0, etag: null };
const STARTER: ListOffer = { name: 'Starter list', sourceUrl: '', enabled: true };

function unfetched({ name, sourceUrl, enabled }: ListOffer): FilterList {
    const id = sourceUrl === STARTER.sourceUrl ? STARTER_LIST_ID : uuid.v4();
    return { id, name, sourceUrl, enabled, ...NO_RULES, failure: null };
}

function offeredAt(sourceUrl: string): FilterList {
    return unfetched({ name: catalogueEntryAt(sourceUrl)?.name ?? displayOrigin(sourceUrl), sourceUrl, enabled: true });
}

function countsOf({ ruleCount, skipped }: CompiledList): Partial<FilterList> {
    return { ruleCount, skippedCount: skipped.length };
}

/** Trust goes by the address alone, so nothing that a list says of itself can earn it. */
function sourceFrom({ sourceUrl }: FilterList, text: string): ListSource {
    return { text, trusted: catalogueEntryAt(sourceUrl)?.trusted ?? false };
}

/** The user's filter lists: fetches, compiles and stores them, and says which are in force. */
export class FilterLists {
    readonly all = new Watched<FilterList[]>([]);
    /** With the user's own rules first. */
    readonly active = new Watched<ActiveList[]>([]);
    /** The addresses that are being fetched. */
    readonly fetching = new Watched<string[]>([]);
    private readonly snapshots = new Map<string, Snapshot>();
    private readonly fetches = new Map<string, Promise<ListFailure | null>>();
    private readonly writing = new Mutex();

    constructor(
        private readonly storage: Pick<Storage, 'filterLists' | 'snapshots'>,
        private readonly services: Pick<Services, 'clock' | 'http' | 'logger'>,
        private readonly compile: ListCompiler,
        private readonly customRules: CustomRules,
        private readonly initial: ListOffer[],
    ) {}

    /** The lists that a new install has. */
    get asInstalled(): ListOffer[] {
        return [...this.initial, STARTER];
    }

    /** Puts the stored rules in force. It asks nothing of the network. */
    async load(): Promise<void> {
        const [stored] = await Promise.all([
            this.storage.filterLists.load(() => this.asInstalled.map(unfetched)),
            this.customRules.load(),
        ]);
        const lists: FilterList[] = [];
        for (const list of stored) {
            lists.push(list.enabled ? await this.restore(list) : list);
        }
        this.publish(lists);
        this.customRules.snapshot.watch(() => this.activate());
    }

    /** Compiles anew each list whose snapshot has changed on the disk. Its text may have too, so its etag is dropped. */
    mendDamaged(): Promise<void> {
        return this.writing.runExclusive(async () => {
            for (const list of this.all.value.filter(({ id }) => id !== STARTER_LIST_ID && this.snapshots.has(id))) {
                if (!(await this.storage.snapshots.isIntact(list.id))) {
                    await this.save(await this.rebuild({ ...list, etag: null }));
                }
            }
        });
    }

    /** Gives how many of them failed. */
    async updateAll(): Promise<number> {
        let failures = 0;
        for (const { id } of this.all.value) {
            failures += (await this.update(id)) ? 1 : 0;
        }
        return failures;
    }

    /** A list that is switched off is left alone. */
    async update(id: string): Promise<ListFailure | null> {
        const list = this.find(id);
        if (!list?.enabled || id === STARTER_LIST_ID) {
            return null;
        }
        return this.fetch(list, async download => {
            const current = this.find(id);
            const reason = current ? await this.keep(current, download) : null;
            if (current && reason) {
                await this.save({ ...current, failure: { reason, at: this.services.clock.now() } });
            }
            return reason;
        });
    }

    /** A list that cannot be fetched is not added. One that is there already is switched on. */
    subscribe(sourceUrl: string): Promise<ListFailure | null> {
        const known = this.all.value.find(list => list.sourceUrl === sourceUrl);
        const blank = offeredAt(sourceUrl);
        return known ? this.setEnabled(known.id, true) : this.fetch(blank, download => this.keep(blank, download));
    }

    async setEnabled(id: string, enabled: boolean): Promise<ListFailure | null> {
        await this.writing.runExclusive(async () => {
            const list = this.find(id);
            if (list && list.enabled !== enabled) {
                await this.save({ ...(enabled ? await this.restore(list) : list), enabled });
            }
        });
        return this.snapshots.has(id) ? null : this.update(id);
    }

    remove(id: string): Promise<void> {
        return this.writing.runExclusive(async () => {
            await this.storage.filterLists.remove(id);
            this.publish(this.all.value.filter(list => list.id !== id));
            await this.storage.snapshots.remove(id);
        });
    }

    /** Follows a choice made on another device. A list that is new here is added at once, and fetched afterwards. */
    async receive(sourceUrl: string, state: 'on' | 'off' | 'absent'): Promise<void> {
        const { id } = await this.writing.runExclusive(async () => {
            const list = this.all.value.find(each => each.sourceUrl === sourceUrl) ?? offeredAt(sourceUrl);
            await this.save({ ...(state === 'on' ? await this.restore(list) : list), enabled: state === 'on' });
            return list;
        });
        await (state === 'absent' && id !== STARTER_LIST_ID && this.remove(id));
        if (!this.snapshots.has(id)) {
            this.update(id).catch(error => this.services.logger.error('A filter list could not be updated', error));
        }
    }

    /** The text of anything in `active`. Null if the device no longer has it. */
    async sourceOf(id: string): Promise<ListSource | null> {
        if (id === OWN_RULES_ID) {
            return { text: textOfRules(this.customRules.value.rules), trusted: true };
        }
        const list = this.find(id);
        return list ? this.storedSource(list) : null;
    }

    /** They are not stored, so the list is compiled again to find them. */
    async skippedIn(id: string): Promise<SkippedRule[]> {
        const source = await this.sourceOf(id);
        if (!source) {
            return [];
        }
        const { skipped } = await this.compile(source);
        const lines = source.text.replace(/\r\n?/g, '\n').split('\n');
        return skipped.map(({ line, problem }) => ({ text: lines[line - 1], problem }));
    }

    private find(id: string): FilterList | undefined {
        return this.all.value.find(list => list.id === id);
    }

    private async storedSource(list: FilterList): Promise<ListSource | null> {
        const text = list.id === STARTER_LIST_ID ? STARTER_RULES : await this.storage.snapshots.loadSource(list.id);
        return text === null ? null : sourceFrom(list, text);
    }

    private async save(list: FilterList): Promise<void> {
        await this.storage.filterLists.save(list);
        const all = this.all.value;
        this.publish(this.find(list.id) ? all.map(other => (other.id === list.id ? list : other)) : [...all, list]);
    }

    private publish(lists: FilterList[]): void {
        this.all.set(lists);
        this.snapshots.forEach((_, id) => this.find(id)?.enabled || this.snapshots.delete(id));
        this.activate();
    }

    private activate(): void {
        const enabled = this.all.value.filter(list => list.enabled);
        const active = [OWN_RULES_ID, ...enabled.map(list => list.id)].flatMap(id => {
            const snapshot = id === OWN_RULES_ID ? this.customRules.snapshot.value : this.snapshots.get(id);
            return snapshot ? { id, snapshot } : [];
        });
        const before = this.active.value;
        if (active.length !== before.length || active.some((list, i) => list.snapshot !== before[i].snapshot)) {
            this.active.set(active);
        }
    }

    /** Joins the fetch that is under way, if there is one. Only `settle` keeps other changes waiting. */
    private fetch(
        list: FilterList,
        settle: (download: Download) => Promise<ListFailure | null>,
    ): Promise<ListFailure | null> {
        const announce = (): void => this.fetching.set(Array.from(this.fetches.keys()));
        const outcome =
            this.fetches.get(list.sourceUrl) ??
            this.download(list)
                .then(download => this.writing.runExclusive(() => settle(download)))
                .finally(() => {
                    this.fetches.delete(list.sourceUrl);
                    announce();
                });
        this.fetches.set(list.sourceUrl, outcome);
        announce();
        return outcome;
    }

    private async download(list: FilterList): Promise<Download> {
        const fetched = await fetchList(this.services.http, list.sourceUrl, list.etag);
        if (fetched === 'unchanged' || 'failure' in fetched) {
            return fetched;
        }
        const compiled = await this.compile(sourceFrom(list, fetched.text));
        return compiled.ruleCount === 0 ? { failure: 'notAList' } : { ...fetched, compiled };
    }

    private async keep(list: FilterList, download: Download): Promise<ListFailure | null> {
        const confirmed = { ...list, lastFetched: this.services.clock.now(), failure: null };
        if (download === 'unchanged') {
            await this.save(confirmed);
            return null;
        }
        if ('failure' in download) {
            return download.failure;
        }
        const { text, etag, compiled } = download;
        try {
            await this.storage.snapshots.save(list.id, text, compiled.snapshot);
        } catch (error) {
            this.services.logger.error('A filter list could not be stored', error);
            return 'storage';
        }
        this.snapshots.set(list.id, compiled.snapshot);
        const name = catalogueEntryAt(list.sourceUrl)?.name ?? compiled.title ?? list.name;
        await this.save({ ...confirmed, ...countsOf(compiled), name, etag });
        return null;
    }

    /** Brings a list's rules into memory. A list whose rules are lost comes back as one that was never fetched. */
    private async restore(list: FilterList): Promise<FilterList> {
        try {
            const snapshot = list.id === STARTER_LIST_ID ? null : await this.storage.snapshots.load(list.id);
            if (snapshot) {
                this.snapshots.set(list.id, snapshot);
                return list;
            }
            return await this.rebuild(list);
        } catch (error) {
            this.services.logger.error('A stored filter list could not be read', error);
            return { ...list, ...NO_RULES };
        }
    }

    /** For a snapshot that is damaged or outdated, and for the starter list, which is too short to be worth storing. */
    private async rebuild(list: FilterList): Promise<FilterList> {
        const { filterLists, snapshots } = this.storage;
        const source = await this.storedSource(list);
        if (!source) {
            return { ...list, ...NO_RULES };
        }
        const compiled = await this.compile(source);
        const rebuilt = { ...list, ...countsOf(compiled) };
        this.snapshots.set(list.id, compiled.snapshot);
        if (list.id !== STARTER_LIST_ID) {
            // On a full disk the rules still apply, and are compiled again at the next start.
            await Promise.all([
                snapshots.save(list.id, source.text, compiled.snapshot),
                filterLists.save(rebuilt),
            ]).catch(error => this.services.logger.error('A rebuilt filter list could not be stored', error));
        }
        return rebuilt;
    }
}
