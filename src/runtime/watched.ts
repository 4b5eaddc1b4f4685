import { createNanoEvents } from 'nanoevents';
import type { Unsubscribe } from '../services/subscription';

/** A value that a runtime owns and others follow. It is replaced, never changed in place. */
export class Watched<Value> {
    private readonly events = createNanoEvents<{ changed: (value: Value, before: Value) => void }>();

    constructor(private current: Value) {}

    get value(): Value {
        return this.current;
    }

    set(value: Value): void {
        const before = this.current;
        this.current = value;
        this.events.emit('changed', value, before);
    }

    watch(listener: (value: Value, before: Value) => void): Unsubscribe {
        return this.events.on('changed', listener);
    }
}
