/** A frame's global object, with its own copy of every class. */
export type Scope = typeof globalThis;

// Taken before the page can replace them.
const { apply, defineProperty, getOwnPropertyDescriptor } = Reflect;
const NativeProxy = Proxy;

/** Puts `around` in place of a method or getter, which still looks built in. A web view may lack either. */
export function replace<Result>(
    owner: object | undefined,
    name: string,
    around: (original: (...args: unknown[]) => Result, args: unknown[]) => unknown,
): void {
    const property = owner && getOwnPropertyDescriptor(owner, name);
    if (owner && property) {
        const part = property.get ? 'get' : 'value';
        const replacement = new NativeProxy(property[part] as () => Result, {
            apply: (original, self, args) => around((...given) => apply(original, self, given), args),
        });
        defineProperty(owner, name, { ...property, [part]: replacement });
    }
}

/** Has whatever a method or getter gives, apart from null, pass through `filter`. */
export function filterResult<Result>(
    owner: object | undefined,
    name: string,
    filter: (result: Result) => unknown,
): void {
    replace<Result | null>(owner, name, (original, args) => {
        const result = original(...args);
        return result && filter(result);
    });
}
