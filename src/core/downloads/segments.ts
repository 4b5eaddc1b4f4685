/** One connection's share of a file. The bytes from `start` up to `next` are held, and those up to `end` are owed. */
export interface Segment {
    start: number;
    next: number;
    /** Infinite while the file's length is unknown. */
    end: number;
}

/** Fewer bytes than this are not worth a connection. */
export const SMALLEST_SHARE = 64 * 1024;

export function isFilled({ next, end }: Segment): boolean {
    return next >= end;
}

export function heldBytes(segments: Segment[]): number {
    return segments.reduce((sum, { start, next }) => sum + next - start, 0);
}

/** How long a part file must be if it holds what these segments claim. */
export function heldExtent(segments: Segment[]): number {
    return Math.max(0, ...segments.filter(({ start, next }) => next > start).map(({ next }) => next));
}

export function divide(totalBytes: number, connections: number): Segment[] {
    const count = Math.max(1, Math.min(connections, Math.floor(totalBytes / SMALLEST_SHARE)));
    const border = (i: number): number => Math.floor((totalBytes * i) / count);
    return Array.from({ length: count }, (_, i) => ({ start: border(i), next: border(i), end: border(i + 1) }));
}

/** A copy in which each filled segment has joined the one after it. */
export function compacted(segments: Segment[]): Segment[] {
    const result: Segment[] = [];
    for (const segment of segments) {
        const filled = result.length > 0 && isFilled(result[result.length - 1]) ? result.pop() : undefined;
        result.push({ ...segment, start: filled?.start ?? segment.start });
    }
    return result;
}
