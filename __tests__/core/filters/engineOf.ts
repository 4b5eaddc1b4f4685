import { compileList } from '../../../src/core/filters/compileList';
import { FilterEngine } from '../../../src/core/filters/engine';
import { fromSections, toSections } from '../../../src/core/filters/snapshot';
import { finish } from '../../../src/core/work';

export const compile = (text, options = {}) =>
    finish(compileList(text, { trusted: true, platform: 'chromium', ...options }));

/** An engine on lists that have been through their stored form. */
export function engineOf(...texts) {
    return new FilterEngine(
        texts.map((text, i) => ({ id: `list ${i}`, snapshot: fromSections(toSections(compile(text).snapshot)) })),
    );
}
