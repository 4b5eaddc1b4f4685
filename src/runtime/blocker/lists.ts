import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { displayOrigin } from '../../core/address/display';
import { type CompiledList, compileList } from '../../core/filters/compileList';
import type { FilterList, ListFailure, ListOffer } from '../../core/filters/list';
import type { ActiveList, Snapshot } from '../../core/filters/snapshot';
import type { Services } from '../../services';
import type { Storage } from '../../storage';
import { runInSlices } from '../slices';
import { Watched } from '../watched';
import { fetchList } from './fetchList';

type ListServices = Pick<Services, 'clock' | 'http' | 'logger' | 'scheduler'>;

function unfetched(offer: ListOffer): FilterList {
    return { ...offer, id: uuid.v4(), lastFetched: null, ruleCount: 0, skippedCount: 0, etag: null, failure: null };
}

/** The user's filter lists: fetches, compiles and stores them, and says which are in force. */
export class FilterLists {
    readonly all = new Watched<FilterList[]>([]);
    readonly active = new Watched<ActiveList[]>([]);
    private readonly snapshots = new Map<string, Snapshot>();
    private readonly writing = new Mutex();

    constructor(
        private readonly storage: Pick<Storage, 'filterLists' | 'snapshots'>,
        private readonly services: ListServices,
        private readonly initial: ListOffer[],
    ) {}

    /** Puts the stored rules in force. It asks nothing of the network. */
    async load(): Promise<void> {
        this.all.set(await this.storage.filterLists.load(() => this.initial.map(unfetched)));
        for (const list of this.enabled()) {
            await this.loadSnapshot(list.id);
        }
        this.activate();
    }

    async fetchMissing(): Promise<void> {
        await this.updateEach(this.enabled().filter(list => !this.snapshots.has(list.id)));
    }

    async updateAll(): Promise<void> {
        await this.updateEach(this.enabled());
    }

    /** A list that cannot be fetched is not added. One that is there already is switched on. */
    async subscribe(sourceUrl: string): Promise<ListFailure | null> {
        const known = this.all.value.find(list => list.sourceUrl === sourceUrl);
        if (known) {
            await this.setEnabled(known.id, true);
            return null;
        }
        const blank = unfetched({ name: displayOrigin(sourceUrl), sourceUrl, enabled: true });
        const fetched = await this.download(blank);
        if (typeof fetched === 'string') {
            return fetched;
        }
        const list = { ...blank, ...fetched };
        await this.storage.filterLists.save(list);
        this.all.set([...this.all.value, list]);
        this.activate();
        return null;
    }

    async setEnabled(id: string, enabled: boolean): Promise<void> {
        if (enabled) {
            await this.loadSnapshot(id);
        }
        await this.change(id, { enabled });
        await this.updateEach(this.enabled().filter(list => list.id === id && !this.snapshots.has(id)));
    }

    async remove(id: string): Promise<void> {
        await this.writing.runExclusive(async () => {
            await this.storage.filterLists.remove(id);
            this.all.set(this.all.value.filter(list => list.id !== id));
        });
        this.snapshots.delete(id);
        this.activate();
        await this.storage.snapshots.remove(id);
    }

    private enabled(): FilterList[] {
        return this.all.value.filter(list => list.enabled);
    }

    private activate(): void {
        const active = this.enabled().flatMap(({ id }) => {
            const snapshot = this.snapshots.get(id);
            return snapshot ? { id, snapshot } : [];
        });
        const before = this.active.value;
        if (active.length !== before.length || active.some((list, i) => list.snapshot !== before[i].snapshot)) {
            this.active.set(active);
        }
    }

    private change(id: string, changes: Partial<FilterList>): Promise<void> {
        return this.writing.runExclusive(async () => {
            const changed = (list: FilterList): FilterList => (list.id === id ? { ...list, ...changes } : list);
            await this.storage.filterLists.save(...this.all.value.filter(list => list.id === id).map(changed));
            this.all.set(this.all.value.map(changed));
            this.activate();
        });
    }

    private async updateEach(lists: FilterList[]): Promise<void> {
        for (const list of lists) {
            const fetched = await this.download(list);
            const at = this.services.clock.now();
            await this.change(list.id, typeof fetched === 'string' ? { failure: { reason: fetched, at } } : fetched);
        }
    }

    private async download(list: FilterList): Promise<Partial<FilterList> | ListFailure> {
        const { http, clock, logger } = this.services;
        const fetched = await fetchList(http, list.sourceUrl, this.snapshots.has(list.id) ? list.etag : null);
        const confirmed = { lastFetched: clock.now(), failure: null };
        if (fetched === 'unchanged') {
            return confirmed;
        }
        if ('failure' in fetched) {
            return fetched.failure;
        }
        const { snapshot, title, ruleCount, skipped } = await this.compile(fetched.text);
        if (ruleCount === 0) {
            return 'notAList';
        }
        try {
            await this.storage.snapshots.save(list.id, fetched.text, snapshot);
        } catch (error) {
            logger.error('A filter list could not be stored', error);
            return 'storage';
        }
        this.snapshots.set(list.id, snapshot);
        return { ...confirmed, name: title ?? list.name, ruleCount, skippedCount: skipped.length, etag: fetched.etag };
    }

    /** A snapshot that is damaged or outdated is compiled anew from the stored text. */
    private async loadSnapshot(id: string): Promise<void> {
        const { snapshots } = this.storage;
        try {
            const stored = await snapshots.load(id);
            const source = stored ? null : await snapshots.loadSource(id);
            if (stored) {
                this.snapshots.set(id, stored);
            } else if (source !== null) {
                const { snapshot } = await this.compile(source);
                this.snapshots.set(id, snapshot);
                await snapshots.save(id, source, snapshot);
            }
        } catch (error) {
            this.services.logger.error('A stored filter list could not be read', error);
        }
    }

    private compile(text: string): Promise<CompiledList> {
        return runInSlices(compileList(text), this.services);
    }
}
