import { powersOf } from './grants';
import type { Code } from './script';

/** Code with one of these reads or replaces something that exists only in the page's own world. */
const REACHES_INTO_PAGE = ['unsafeWindow', 'XMLHttpRequest.prototype', 'pushState =', 'window.__'];
/** With no library of its own, a script that has one of these counts on the page's. */
const USES_A_LIBRARY = ['/* global', 'jQuery'];

function needsPageWorld({ header, source, assets }: Code): boolean {
    const has = (text: string): boolean => source.includes(text);
    const borrowsDollar = (): boolean => has('$(') && !['$ =', '$=', 'function $'].some(has);
    return (
        REACHES_INTO_PAGE.some(has) ||
        assets.requires.some(library => library.includes('unsafeWindow')) ||
        (header.requires.length === 0 && (USES_A_LIBRARY.some(has) || borrowsDollar()))
    );
}

/** A script is kept from the page if it has powers to guard and no need of the page's objects, or if it asks to be. */
export function wantsIsolation(script: Code): boolean {
    const { world, grants } = script.header;
    return world ? world === 'isolated' : powersOf(grants).length > 0 && !needsPageWorld(script);
}
