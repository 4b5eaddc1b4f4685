const PARTS = 127;

/**
 * A map from strings that never holds the thread. Hermes grows a Map by rehashing all of it at once, which at 100,000
 * keys would keep page requests waiting, so the keys are spread over many small ones.
 */
export class LargeMap<Value extends object> {
    private readonly parts: Map<string, number>[] = Array.from({ length: PARTS }, () => new Map());
    private readonly slots: (Value | undefined)[] = [];

    get(key: string): Value | undefined {
        const slot = this.partOf(key).get(key);
        return slot === undefined ? undefined : this.slots[slot];
    }

    set(key: string, value: Value | undefined): void {
        const part = this.partOf(key);
        const slot = part.get(key) ?? this.slots.length;
        part.set(key, slot);
        this.slots[slot] = value;
    }

    delete(key: string): void {
        this.set(key, undefined);
    }

    /** As they are now, in the order in which their keys were first set. */
    values(): Value[] {
        return this.slots.filter(value => value !== undefined);
    }

    private partOf(key: string): Map<string, number> {
        const last = key.length - 1;
        const sample = key.charCodeAt(0) * 961 + key.charCodeAt(last - 1) * 31 + key.charCodeAt(last) + last;
        return this.parts[(sample || 0) % PARTS];
    }
}
