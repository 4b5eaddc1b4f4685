import { bare } from '../bare';
import { keys } from './natives';

export type Globals = Record<PropertyKey, unknown>;

const { defineProperty, getOwnPropertyDescriptor, ownKeys } = Reflect;
const page = window as unknown as Globals;

/** A method of the window, which fails when it is called on anything else. Constructors are spelt with a capital. */
function isWindowMethod(key: PropertyKey, value: unknown): value is () => unknown {
    const isMethod = typeof value === 'function' && typeof key === 'string' && /^[a-z]/.test(key);
    return isMethod && key !== 'eval' && !(key in Object.prototype) && keys(value).length === 0;
}

/**
 * Gives a script a window of its own: reads fall through to the real one, and writes land in `own`, where the script
 * also finds them as globals. What the real window has a setter for, such as `location` or `onload`, is set there.
 */
export function createSandbox(own: Globals): object {
    const bound = new WeakMap<object, unknown>();

    function fromPage(key: PropertyKey): unknown {
        const value = page[key];
        if (isWindowMethod(key, value) && !bound.has(value)) {
            bound.set(value, value.bind(window));
        }
        return bound.get(value as object) ?? value;
    }

    const sandbox = new Proxy(
        own,
        bare<ProxyHandler<Globals>>({
            getPrototypeOf: () => Window.prototype,
            has: (_, key) => key in own || key in page,
            get: (_, key) => (key in own ? own[key] : fromPage(key)),
            set(_, key, value) {
                const target = !(key in own) && bare({ ...getOwnPropertyDescriptor(page, key) }).set ? page : own;
                target[key] = value;
                return true;
            },
            ownKeys: () => Array.from(new Set([...ownKeys(own), ...ownKeys(page)])),
            getOwnPropertyDescriptor(_, key) {
                const real = getOwnPropertyDescriptor(page, key);
                const found = getOwnPropertyDescriptor(own, key) ?? (real && { ...real, configurable: true });
                return found && bare(found);
            },
        }),
    );

    // `top` and `parent` too, where they are this window: scripts compare them with `self` to tell a frame.
    for (const name of ['window', 'self', 'globalThis', 'top', 'parent'].filter(each => page[each] === window)) {
        defineProperty(own, name, { value: sandbox, writable: true, configurable: true });
    }
    // A required library is not to register with the page's module loader.
    own.define = own.module = own.exports = undefined;
    return sandbox;
}
