import { bare } from '../bare';

// A script may share its world with the page, which can replace any built-in once it runs. So whatever carries a
// script's secrets uses only these, taken beforehand, and syntax that looks nothing up: no method call on an array or
// string, no spread of an array, no `for...of`, no promise.
export const { parse, stringify } = JSON;
export const { keys, getPrototypeOf } = Object;
export const { isArray } = Array;
export const { apply } = Reflect;
export const soon = queueMicrotask.bind(window);
export const NativePromise = Promise;

const OBJECT_PROTOTYPE = Object.prototype;

export type Callback = (...values: unknown[]) => unknown;

/** The options that a script passed, without any that a page has put on their prototype. */
export function ownOptions<Options extends object>(given: Options | undefined): Partial<Options> {
    return bare({ ...given });
}

export function forEach<Item>(items: ArrayLike<Item>, visit: (item: Item) => void): void {
    for (let i = 0; i < items.length; i++) {
        visit(items[i]);
    }
}

export function mapValues<From, To>(
    record: Record<string, From>,
    convert: (value: From, key: string) => To,
): Record<string, To> {
    const converted = bare<Record<string, To>>({});
    forEach(keys(record), key => (converted[key] = convert(record[key], key)));
    return converted;
}

/** One item for each entry of a record. */
export function listOf<Value, Item>(
    record: Record<string, Value>,
    convert: (value: Value, key: string) => Item,
): Item[] {
    const items = bare<Item[]>([]);
    forEach(keys(record), key => (items[items.length] = convert(record[key], key)));
    return items;
}

/** A copy of plain data that can be turned into JSON without a page's `toJSON` being asked. */
export function bareCopy(value: unknown): unknown {
    if (isArray(value)) {
        const items = bare<unknown[]>([]);
        forEach(value, item => (items[items.length] = bareCopy(item)));
        return items;
    }
    const isPlain =
        typeof value === 'object' && value && (getPrototypeOf(value) ?? OBJECT_PROTOTYPE) === OBJECT_PROTOTYPE;
    return isPlain ? mapValues(value as Record<string, unknown>, bareCopy) : value;
}
