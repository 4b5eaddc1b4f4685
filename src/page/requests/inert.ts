/**
 * Poses as any part of a library: whatever is read from it, called on it or made with it is as inert as itself,
 * apart from what `known` gives.
 */
export function inert(known: object = {}): Record<string, unknown> {
    const values: Record<string | symbol, unknown> = {
        then: undefined,
        toJSON: undefined,
        length: 0,
        [Symbol.toPrimitive]: () => '',
        [Symbol.iterator]: () => [].values(),
        ...known,
    };
    const target: object = function () {};
    return new Proxy(target as Record<string, unknown>, {
        get: (_, name) => (name in values ? values[name] : (values[name] = inert())),
        set: (_, name, value) => Reflect.set(values, name, value),
        apply: () => inert(),
        construct: () => inert(),
    });
}
