import { absolute, type Line } from '../line';
import { type Callback, NativePromise, ownOptions } from '../natives';
import type { Functions } from '.';

interface Details {
    url?: string;
    domain?: string;
}

const REFUSED = 'Not permitted';

export function cookieFunctions(line: Line): Functions {
    function withUrl(given?: Details): Details {
        const details = ownOptions(given);
        const ofDomain = details.domain && `//${details.domain.replace(/^\./, '')}/`;
        return { ...details, url: absolute(details.url ?? ofDomain ?? '') };
    }

    const list = (details: Details, callback?: Callback): void =>
        line.ask(
            'listCookies',
            withUrl(details),
            cookies => line.callBack(callback, cookies),
            () => line.callBack(callback, undefined, REFUSED),
        );
    const set = (details: Details, callback?: Callback): void =>
        line.ask(
            'setCookie',
            withUrl(details),
            () => line.callBack(callback),
            () => line.callBack(callback, REFUSED),
        );
    const remove: typeof set = (details, callback) => set({ ...details, ...{ expirationDate: 1 } }, callback);
    const actions = { list, set, delete: remove };
    const promisedChange = (change: typeof set) => (details: Details) =>
        new NativePromise<void>((resolve, reject) => change(details, error => (error ? reject(error) : resolve())));

    return {
        cookie: {
            plain: Object.assign(
                (action: keyof typeof actions, details: Details, callback?: Callback) =>
                    actions[action](details, callback),
                actions,
            ),
            promised: {
                list: (details: Details) =>
                    new NativePromise((resolve, reject) =>
                        list(details, (cookies, error) => (error ? reject(error) : resolve(cookies))),
                    ),
                set: promisedChange(set),
                delete: promisedChange(remove),
            },
        },
    };
}
