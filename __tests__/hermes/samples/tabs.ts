import { laidOut } from '../../../src/core/layout';
import { gridLines } from '../../../src/core/tabs/grid';
import { tabsToSleep } from '../../../src/core/tabs/sleep';

export function sample() {
    const tabs = Array.from('abcdefgh', (id, i) => ({
        id,
        groupId: i % 3 ? null : 'trip',
        lastActive: i,
        mustStay: i === 1,
    }));
    return [
        gridLines(tabs, [{ id: 'trip' }, { id: 'empty' }], 2),
        tabsToSleep(tabs),
        laidOut(['home', 'gone', 'home'], { all: ['home', 'menu'], required: 'menu' }),
    ];
}
