/**
 * The generic selectors that are one class or one id, in buckets of space-separated names. A page looks its own names
 * up in it, which costs far less than parsing them all as CSS, and needs no preparing.
 */
export type NameTable = string[];

export const NAME_BUCKETS = 509;

export function bucketOf(name: string): number {
    const last = name.length - 1;
    return (last * 961 + name.charCodeAt(last >> 1) * 31 + name.charCodeAt(last)) % NAME_BUCKETS;
}

/** `name` is `.class` or `#id`. */
export function hasName(table: NameTable, name: string): boolean {
    return table[bucketOf(name)]?.includes(` ${name} `) === true && !name.includes(' ');
}
