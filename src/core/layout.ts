/** A stored layout can come from another version or device, so it may name what is not here, or name it twice. */
export function knownIds<Id extends string>(ids: string[], registry: Record<Id, unknown>): Id[] {
    const known = Object.keys(registry);
    return Array.from(new Set(ids)).filter((id): id is Id => known.includes(id));
}
