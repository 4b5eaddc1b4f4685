import type { Grant } from '../../../core/userscripts/grants';
import type { Manifest } from '../../../core/userscripts/protocol';
import { bare } from '../../bare';
import type { Line } from '../line';
import { apply, NativePromise } from '../natives';
import type { Globals } from '../sandbox';
import type { ValueStore } from '../valueStore';
import { cookieFunctions } from './cookies';
import { deviceFunctions } from './device';
import { documentFunctions } from './document';
import type { Menu } from './menu';
import { requestFunctions } from './request';
import { tabFunctions } from './tabs';
import { followUrl } from './urlChange';
import { valueFunctions } from './values';

type Callable = (...values: never[]) => unknown;

/** `GM_x` by its grant. `GM.x` gives a promise of the same result, unless it is spelt out as `promised`. */
export type Functions = Partial<Record<Grant, Callable | { plain: unknown; promised: unknown }>>;

interface Parts {
    line: Line;
    manifest: Manifest;
    store: ValueStore | null;
    menu: Menu;
}

const DOTTED_NAMES: Partial<Record<Grant, string>> = {
    xmlhttpRequest: 'xmlHttpRequest',
    getResourceURL: 'getResourceUrl',
};

function promising(plain: Callable): Callable {
    return (...values) => new NativePromise(resolve => resolve(apply(plain, undefined, values)));
}

/** The names that a script sees beside the page's: only what it was granted. */
export function globalsFor({ line, manifest, store, menu }: Parts): Globals {
    const functions: Functions = {
        ...(store && valueFunctions(line, store)),
        ...requestFunctions(line),
        ...cookieFunctions(line),
        ...tabFunctions(line),
        ...deviceFunctions(line),
        ...documentFunctions(manifest),
        registerMenuCommand: menu.register,
        unregisterMenuCommand: menu.unregister,
    };
    const GM: Globals = { info: manifest.info };
    const globals = bare<Globals>({ GM, GM_info: manifest.info, unsafeWindow: window });

    for (const grant of manifest.grants) {
        const given = functions[grant];
        if (grant === 'window.onurlchange') {
            followUrl(line, globals);
        } else if (grant.startsWith('window.')) {
            globals[grant.slice('window.'.length)] = given;
        } else if (given) {
            globals[`GM_${grant}`] = typeof given === 'function' ? given : given.plain;
            GM[DOTTED_NAMES[grant] ?? grant] = typeof given === 'function' ? promising(given) : given.promised;
        }
    }
    bare(GM);
    return globals;
}
