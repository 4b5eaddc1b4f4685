// Taken before the page can replace it.
const { apply } = Reflect;

/** Has `listener` hear of each call of a method, which still looks and works as it did. A frame may lack its owner. */
export function overhear<Owner extends object>(
    owner: Owner | undefined,
    method: keyof Owner,
    listener: (self: never, argument: never, result: never) => void,
): void {
    if (owner?.[method]) {
        owner[method] = new Proxy(owner[method] as Owner[keyof Owner] & (() => unknown), {
            apply(original, self, args) {
                const result = apply(original, self, args);
                listener(self as never, args[0] as never, result as never);
                return result;
            },
        });
    }
}
