/** What a list that the user arranges may hold. */
export interface LayoutRules<Id extends string> {
    all: Id[];
    /** It cannot be removed, and is put back where a stored layout lacks it. */
    required?: Id;
    limit?: number;
}

export function idsOf<Id extends string>(registry: Record<Id, unknown>): Id[] {
    return Object.keys(registry) as Id[];
}

/** A stored layout can come from another version or device, so it may name what is not here, or name it twice. */
export function laidOut<Id extends string>(
    stored: string[],
    { all, required, limit = Infinity }: LayoutRules<Id>,
): Id[] {
    const known = Array.from(new Set(stored))
        .filter((id): id is Id => all.includes(id as Id))
        .slice(0, limit);
    return required && !known.includes(required) ? [...known.slice(0, limit - 1), required] : known;
}

export function moved<Item>(items: Item[], from: number, to: number): Item[] {
    const rest = items.filter((_, i) => i !== from);
    return [...rest.slice(0, to), items[from], ...rest.slice(to)];
}
