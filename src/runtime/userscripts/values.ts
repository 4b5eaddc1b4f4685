import { createNanoEvents } from 'nanoevents';
import type { ValueChange, ValueUpdate } from '../../core/userscripts/protocol';
import type { ScriptDataRepository } from '../../storage/scriptData';

/** In characters, for all the keys and values of one script. */
const STORE_LIMIT = 10_000_000;

export class StoreFullError extends Error {}

/** One script's values, as JSON by key. */
export class ValueStore {
    constructor(
        readonly entries = new Map<string, string>(),
        public size = 0,
        public revision = 0,
    ) {}

    get whole(): ValueUpdate {
        return { revision: this.revision, changes: Array.from(this.entries) };
    }

    growthBy([key, json]: ValueChange): number {
        const before = this.entries.get(key);
        return (json === null ? 0 : key.length + json.length) - (before === undefined ? 0 : key.length + before.length);
    }

    put([key, json]: ValueChange): void {
        this.size += this.growthBy([key, json]);
        if (json === null) {
            this.entries.delete(key);
        } else {
            this.entries.set(key, json);
        }
    }
}

interface Events {
    /** `writer` is whatever was handed to `change`. */
    changed: (store: ValueStore, update: ValueUpdate, writer: unknown) => void;
}

/** Every script's values. Incognito tabs read the saved ones until they write, and from then on have a copy. */
export class ScriptValues {
    readonly events = createNanoEvents<Events>();
    private readonly saved = new Map<string, ValueStore>();
    private readonly incognito = new Map<string, ValueStore>();

    constructor(private readonly repository: ScriptDataRepository) {}

    async load(): Promise<void> {
        for (const { scriptId, key, value } of await this.repository.loadValues()) {
            this.of(scriptId, false).put([key, value]);
        }
    }

    of(scriptId: string, incognito: boolean): ValueStore {
        const saved = this.saved.get(scriptId) ?? new ValueStore();
        this.saved.set(scriptId, saved);
        return (incognito && this.incognito.get(scriptId)) || saved;
    }

    /** The change holds at once, since the next page may already be on its way. This settles when it is stored. */
    async change(scriptId: string, incognito: boolean, changes: ValueChange[], writer?: unknown): Promise<number> {
        if (incognito && !this.incognito.has(scriptId)) {
            const { entries, size, revision } = this.of(scriptId, false);
            this.incognito.set(scriptId, new ValueStore(new Map(entries), size, revision));
        }
        const store = this.of(scriptId, incognito);
        if (changes.reduce((size, change) => size + store.growthBy(change), store.size) > STORE_LIMIT) {
            throw new StoreFullError();
        }
        changes.forEach(change => store.put(change));
        const revision = ++store.revision;
        this.events.emit('changed', store, { revision, changes }, writer);
        await (incognito || this.repository.changeValues(scriptId, changes));
        return revision;
    }

    keepOnly(scriptIds: Set<string>): void {
        for (const stores of [this.saved, this.incognito]) {
            stores.forEach((_, id) => scriptIds.has(id) || stores.delete(id));
        }
    }

    forgetIncognito(): void {
        this.incognito.clear();
    }
}
