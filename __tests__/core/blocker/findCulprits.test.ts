import fc from 'fast-check';
import { findCulprits } from '../../../src/core/blocker/findCulprits';

function search(known, works) {
    const trials = findCulprits(() => [...known]);
    for (let count = 0, step = trials.next(); ; step = trials.next(works(step.value)), count++) {
        if (step.done) {
            return { culprits: step.value, count };
        }
    }
}

test('it finds exactly the suspects that a page needs gone, in a logarithmic number of trials', () => {
    const cases = fc.integer({ min: 1, max: 200 }).chain(length => {
        const all = Array.from({ length }, (_, i) => i);
        return fc.tuple(fc.constant(all), fc.subarray(all, { minLength: 1, maxLength: Math.min(3, length) }));
    });
    fc.assert(
        fc.property(cases, ([all, needed]) => {
            const { culprits, count } = search(all, off => needed.every(each => off.includes(each)));
            expect(culprits).toEqual(needed);
            expect(count).toBeLessThanOrEqual(1 + needed.length * (Math.ceil(Math.log2(all.length)) + 1));
        }),
        { seed: 1 },
    );
});

test('a suspect that shows only once another is suspended is found too', () => {
    const known = new Set(['ad', 'loader']);
    const works = off => off.includes('loader') && known.add('player') && off.includes('player');
    expect(search(known, works).culprits).toEqual(['loader', 'player']);
});

test('a page that never works blames nothing, however many suspects it brings on', () => {
    const known = [0];
    expect(search([], () => false)).toEqual({ culprits: [], count: 0 });
    expect(search(known, () => false)).toEqual({ culprits: [], count: 1 });
    expect(search(known, () => known.push(known.length) < 0)).toEqual({ culprits: [], count: 3 });
});
