import fc from 'fast-check';
import { laidOut, moved } from '../../src/core/layout';
import { gridLines } from '../../src/core/tabs/grid';
import { splitShowing } from '../../src/core/tabs/split';

const SEEDED = { seed: 7 };

test('whatever layout is stored, what is shown has the required action once, and fits', () => {
    const rules = { all: ['a', 'b', 'c', 'd', 'menu'], required: 'menu', limit: 3 };
    const stored = fc.array(fc.constantFrom(...rules.all, 'unknown', 'constructor'));
    fc.assert(
        fc.property(stored, ids => {
            const shown = laidOut(ids, rules);
            expect(shown).toContain('menu');
            expect(shown.length).toBeLessThanOrEqual(3);
            expect([...shown].sort()).toEqual(rules.all.filter(id => shown.includes(id)));
        }),
        SEEDED,
    );
});

test('a moved item lands at the place asked for, in either direction', () => {
    expect(moved([...'abcd'], 0, 2).join('')).toBe('bcad');
    expect(moved([...'abcd'], 3, 1).join('')).toBe('adbc');
});

test('the grid shows each tab once, also one whose group is gone', () => {
    const groupIds = fc.array(fc.constantFrom('trip', 'work', 'gone', null));
    fc.assert(
        fc.property(groupIds, fc.subarray(['trip', 'work']), fc.integer({ min: 2, max: 4 }), (ofTabs, ids, columns) => {
            const tabs = ofTabs.map((groupId, id) => ({ id, groupId }));
            const shown = gridLines(
                tabs,
                ids.map(id => ({ id })),
                columns,
            ).flatMap(line => line.tabs ?? []);
            expect(shown.sort((a, b) => a.id - b.id)).toEqual(tabs);
        }),
        SEEDED,
    );
});

test('a third tab takes the focused pane, and a tab with a pane keeps it', () => {
    expect(splitShowing(['a', 'b'], 'a', 'c')).toEqual(['c', 'b']);
    expect(splitShowing(['a', 'b'], 'b', 'c')).toEqual(['a', 'c']);
    expect(splitShowing(['a', 'b'], 'a', 'b')).toEqual(['a', 'b']);
});
