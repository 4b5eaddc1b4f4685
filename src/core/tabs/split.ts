/** The two tabs in view: the upper or left one first. */
export type Split = [string, string];

/** A tab that is brought into view takes the place of the focused pane, unless it has a pane already. */
export function splitShowing(split: Split, focusedId: string | null, id: string): Split {
    if (split.includes(id)) {
        return split;
    }
    return split[0] === focusedId ? [id, split[1]] : [split[0], id];
}
