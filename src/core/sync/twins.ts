import type { Work } from '../work';
import { LargeMap } from './largeMap';
import { type Rules, type Stamped, visitEach } from './records';

function addTo<Value>(groups: LargeMap<Value[]>, key: string, value: Value): void {
    const group = groups.get(key) ?? [];
    group.push(value);
    groups.set(key, group);
}

/**
 * Pairs records that are new to the file with records that are new to the device. Two that one device has side by side
 * are never paired, since the user meant to have both. The content of paired folders is paired in its turn.
 */
export function* findTwins<Item extends Stamped>(
    newcomers: Item[],
    strangers: Item[],
    rules: Rules<Item>,
): Work<[newcomer: Item, stranger: Item][]> {
    const parentOf = (item: Item): string => rules.parentOf?.(item) ?? '';
    const placeOf = (item: Item, parentId: string): string => `${parentId} ${rules.identityOf(item)}`;

    const unpaired = new LargeMap<Item[]>();
    yield* visitEach(strangers, item => addTo(unpaired, placeOf(item, parentOf(item)), item));
    const contents = new LargeMap<Item[]>();
    yield* visitEach(newcomers, item => addTo(contents, parentOf(item), item));

    const paired = new LargeMap<[Item, Item]>();
    // Each entry is a folder's newcomers, and the folder in the file where their twins would be.
    const queue = contents.values().map((items): [string, Item[]] => [parentOf(items[0]), items]);
    for (const [parentId, items] of queue) {
        yield* visitEach([...items].reverse(), item => {
            const twin = paired.get(item.id) ? undefined : unpaired.get(placeOf(item, parentId))?.pop();
            const content = twin && contents.get(item.id);
            if (twin) {
                paired.set(item.id, [item, twin]);
            }
            if (content) {
                queue.push([twin.id, content]);
            }
        });
    }
    return paired.values();
}
