import { apply, defineProperty, getOwnPropertyDescriptor, getPrototypeOf, type Holder, isHolder } from './builtIns';

interface Trap {
    /** Gives what the reader is to see. */
    read?(value: unknown, self: unknown): unknown;
    /** False drops the write. */
    write?(value: unknown, self: unknown): boolean | void;
    /** A sealed trap survives a `function` declaration of its name, but no second trap can be put over it. */
    sealed?: boolean;
}

function descriptorOf(holder: object | null, key: string): PropertyDescriptor | undefined {
    return holder ? (getOwnPropertyDescriptor(holder, key) ?? descriptorOf(getPrototypeOf(holder), key)) : undefined;
}

/** Watches a property, which otherwise goes on working as it did, earlier traps included. */
export function trap(holder: object, key: string, { read, write, sealed = false }: Trap): void {
    const before = descriptorOf(holder, key);
    let stored: unknown = before?.value;
    defineProperty(holder, key, {
        configurable: !sealed || before !== undefined,
        enumerable: before?.enumerable,
        get() {
            const value = before?.get ? apply(before.get, this, []) : stored;
            return read ? read(value, this) : value;
        },
        set(value) {
            if (write?.(value, this) === false) {
                return;
            }
            if (before?.set) {
                apply(before.set, this, [value]);
            } else if (this === holder) {
                stored = value;
            } else {
                defineProperty(this, key, { value, writable: true, enumerable: true, configurable: true });
            }
        },
    });
}

/** Calls `found` with each object that comes to hold the last name of `a.b.c`, now or once the page makes it. */
export function onHolder(path: string, found: (holder: Holder, key: string) => void, root: object = window): void {
    const [key, ...below] = path.split('.');
    if (below.length === 0) {
        found(root as Holder, key);
        return;
    }
    const seen = new WeakSet<object>();
    function descend(value: unknown): unknown {
        if (isHolder(value) && !seen.has(value)) {
            seen.add(value);
            onHolder(below.join('.'), found, value);
        }
        return value;
    }
    descend((root as Holder)[key]);
    trap(root, key, {
        read: descend,
        write: value => {
            descend(value);
        },
    });
}
