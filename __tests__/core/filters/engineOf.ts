import { compileList } from '../../../src/core/filters/compileList';
import { FilterEngine } from '../../../src/core/filters/engine';
import { hostOfNormalised } from '../../../src/core/filters/hosts';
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

/** The cosmetic rules and scriptlets of a frame. */
export function rulesFor(engine, url, topUrl = url) {
    const place = { host: hostOfNormalised(url), topHost: hostOfNormalised(topUrl) };
    return engine.cosmetic.rulesFor({ ...place, ...engine.hidingSwitches(url) });
}
