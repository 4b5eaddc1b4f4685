// Taken before the page, or another scriptlet, can replace them.
export const { apply, construct, defineProperty, getOwnPropertyDescriptor, getPrototypeOf } = Reflect;
export const { parse, stringify } = JSON;
export const { assign, entries, hasOwn, keys } = Object;
export const { isArray } = Array;
export const later = setTimeout.bind(window);

const { addEventListener } = EventTarget.prototype;
const { toString } = Function.prototype;
const { exec } = RegExp.prototype;

export type Holder = Record<string, unknown>;

export function isHolder(value: unknown): value is Holder {
    return (typeof value === 'object' && value !== null) || typeof value === 'function';
}

export function listen(target: EventTarget, type: string, listener: (event: Event) => void): void {
    apply(addEventListener, target, [type, listener, true]);
}

export function isFoundIn(regex: RegExp, text: string): boolean {
    regex.lastIndex = 0;
    return apply(exec, regex, [text]) !== null;
}

/** A function gives its source, whatever its own `toString` says. */
export function textOf(value: unknown): string {
    try {
        return typeof value === 'function' ? apply(toString, value, []) : `${value}`;
    } catch {
        return '';
    }
}

/** Gives an object values of its own in place of those that its class would compute. */
export function disguise<Target extends object>(target: Target, values: Holder): Target {
    entries(values).forEach(([key, value]) => defineProperty(target, key, { value, configurable: true }));
    return target;
}
