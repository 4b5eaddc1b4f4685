import { type JsonChange, parseJsonEdit, type PathStep } from '../../core/filters/scriptlets/jsonPath';
import { assign, hasOwn, type Holder, isArray, isHolder, keys, parse } from './builtIns';

/** Changes parsed JSON in place, and says whether it did. */
export type JsonEditor = (data: unknown) => boolean;

/** Where a value is kept. */
type Slot = [holder: Holder, key: string];

const valueIn = ([holder, key]: Slot): unknown => holder[key];

/** `names` is null for all of them. */
function slotsOf(value: unknown, names: string[] | null): Slot[] {
    if (!isHolder(value)) {
        return [];
    }
    const wanted = names?.map(name => (isArray(value) && name[0] === '-' ? `${value.length + Number(name)}` : name));
    return (wanted?.filter(name => hasOwn(value, name)) ?? keys(value)).map(key => [value, key]);
}

/** An object and all those within it. A set visits what is added to it on the way, and each only once. */
function holdersWithin(value: unknown): unknown[] {
    const found = new Set([value]);
    for (const holder of found) {
        slotsOf(holder, null).forEach(slot => isHolder(valueIn(slot)) && found.add(valueIn(slot)));
    }
    return [...found];
}

function follow(path: PathStep[], start: Slot): Slot[] {
    let slots = [start];
    for (const step of path) {
        slots =
            step.type === 'test'
                ? slots.filter(slot => follow(step.path, slot).map(valueIn).some(step.accepts) !== step.negated)
                : slots
                      .flatMap(slot => (step.deep ? holdersWithin(valueIn(slot)) : [valueIn(slot)]))
                      .flatMap(value => slotsOf(value, step.keys));
    }
    return slots;
}

function remove(slots: Slot[]): void {
    const byHolder = new Map<Holder, Set<string>>();
    slots.forEach(([holder, key]) => byHolder.set(holder, (byHolder.get(holder) ?? new Set<string>()).add(key)));
    for (const [holder, names] of byHolder) {
        if (isArray(holder)) {
            const kept = holder.filter((_, i) => !names.has(`${i}`));
            assign(holder, kept).length = kept.length;
        } else {
            names.forEach(name => delete holder[name]);
        }
    }
}

function applyTo([holder, key]: Slot, change: Exclude<JsonChange, { type: 'remove' }>): void {
    const before = holder[key];
    if (change.type === 'replace') {
        holder[key] = typeof before === 'string' ? before.replace(change.pattern, change.replacement) : before;
        return;
    }
    const value = parse(change.json.replace(/\$\{now\}/g, `${Date.now()}`));
    if (change.type === 'set') {
        holder[key] = value;
    } else if (isHolder(before)) {
        assign(before, value);
    }
}

export function editorOf([query]: string[]): JsonEditor {
    const edit = parseJsonEdit(query);
    return data => {
        if (!edit) {
            return false;
        }
        const { path, change } = edit;
        const slots = follow(path, [{ data }, 'data']);
        change.type === 'remove' ? remove(slots) : slots.forEach(slot => applyTo(slot, change));
        return slots.length > 0;
    };
}

/** In `a.*.b`, `*`, `[]` and `{}` stand for every member. `[-]` and `{-}` mean each member that has the rest. */
function followDotted(value: unknown, [name, ...rest]: string[]): Slot[] {
    if (name === '[-]' || name === '{-}') {
        return slotsOf(value, null).filter(slot => rest.length === 0 || followDotted(valueIn(slot), rest).length > 0);
    }
    const isWildcard = name === '*' || name === '{}' || (name === '[]' && isArray(value));
    const slots = slotsOf(value, isWildcard ? null : [name]);
    return rest.length === 0 ? slots : slots.flatMap(slot => followDotted(valueIn(slot), rest));
}

/** Removes the `unwanted` paths from data that has all the `required` ones. */
export function prunerOf([unwanted, required]: string[]): JsonEditor {
    const pathsIn = (list: string): string[][] => (list.match(/\S+/g) ?? []).map(path => path.split('.'));
    const [cuts, conditions] = [pathsIn(unwanted), pathsIn(required)];
    return data => {
        const isMeant = conditions.every(path => followDotted(data, path).length > 0);
        const slots = isMeant ? cuts.flatMap(path => followDotted(data, path)) : [];
        remove(slots);
        return slots.length > 0;
    };
}
