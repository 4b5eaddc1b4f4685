import { diffArrays } from 'diff/lib/diff/array.js';

export interface ChangedLine {
    /** A `gap` stands for unchanged lines that are left out. */
    kind: 'added' | 'removed' | 'same' | 'gap';
    text: string;
}

const CONTEXT = 2;
/** Past this, the old code is shown as removed and the new as added, which is as true and holds nothing up. */
const EFFORT = { timeout: 100 };
const GAP: ChangedLine = { kind: 'gap', text: '' };

export function linesOf(source: string): string[] {
    return source.split(/\r\n?|\n/);
}

export function marked(kind: ChangedLine['kind'], lines: string[]): ChangedLine[] {
    return lines.map(text => ({ kind, text }));
}

/** The lines that differ, each run with a little of what stands around it. */
export function changesBetween(before: string, after: string): ChangedLine[] {
    const [old, fresh] = [linesOf(before), linesOf(after)];
    const runs = diffArrays(old, fresh, EFFORT);
    if (!runs) {
        return marked('removed', old).concat(marked('added', fresh));
    }
    return runs.flatMap(({ added, removed, value }, index) => {
        if (added || removed) {
            return marked(added ? 'added' : 'removed', value);
        }
        const head = index === 0 ? [] : value.slice(0, CONTEXT);
        const tail = index === runs.length - 1 ? [] : value.slice(head.length).slice(-CONTEXT);
        const gap = head.length + tail.length < value.length && runs.length > 1 ? [GAP] : [];
        return [...marked('same', head), ...gap, ...marked('same', tail)];
    });
}
