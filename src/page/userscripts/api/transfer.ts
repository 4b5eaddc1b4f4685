import { type Callback, NativePromise } from '../natives';

const { defineProperty } = Reflect;

export interface Abortable {
    abort(): void;
}

/** Hears how a transfer ended, apart from the script's own callbacks. */
export type Settle = (isLoaded: boolean, outcome: unknown) => void;

export type Callbacks<Name extends string> = Partial<Record<`on${Name}`, Callback>>;

/** The dotted form of a request or download: a promise that can also be aborted. */
export function abortablePromise(start: (settle: Settle) => Abortable): Promise<unknown> {
    let transfer: Abortable | undefined;
    const promise = new NativePromise((resolve, reject) => {
        transfer = start((isLoaded, outcome) => (isLoaded ? resolve : reject)(outcome));
    });
    defineProperty(promise, 'abort', { value: () => transfer?.abort() });
    return promise;
}
