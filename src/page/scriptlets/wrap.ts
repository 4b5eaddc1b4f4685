import { apply, construct, type Holder, isHolder } from './builtIns';

export interface WrappedCall {
    self: unknown;
    /** Changes to these reach the original. */
    args: unknown[];
    proceed(): unknown;
}

/** The object that holds the last name of `a.b.c`, if it exists yet. */
export function locate(path: string, root: object = window): { holder: Holder | null; key: string } {
    const names = path.split('.');
    const key = names.pop() ?? '';
    const holder = names.reduce<unknown>((value, name) => (isHolder(value) ? value[name] : null), root);
    return { holder: isHolder(holder) ? holder : null, key };
}

/** Puts `around` in the way of each call to a function of the page, which keeps its name, length and source. */
export function wrap(path: string, around: (call: WrappedCall) => unknown): void {
    const { holder, key } = locate(path);
    const original = holder?.[key];
    if (!holder || typeof original !== 'function') {
        return;
    }
    // `around` may itself use the function that it wraps.
    let isDeciding = false;

    function whileDeciding(state: boolean, act: () => unknown): unknown {
        const before = isDeciding;
        isDeciding = state;
        try {
            return act();
        } finally {
            isDeciding = before;
        }
    }

    function intercept(self: unknown, args: unknown[], run: () => unknown): unknown {
        const proceed = (): unknown => whileDeciding(false, run);
        return isDeciding ? run() : whileDeciding(true, () => around({ self, args, proceed }));
    }

    const toString = original.toString.bind(original);
    holder[key] = new Proxy(original, {
        apply: (target, self, args) => intercept(self, args, () => apply(target, self, args)),
        construct: (target, args, kind) => intercept(null, args, () => construct(target, args, kind)) as object,
        get: (target, name) => (name === 'toString' ? toString : target[name as keyof typeof target]),
    });
}
