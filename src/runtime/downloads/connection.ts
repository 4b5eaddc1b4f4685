import { DownloadError } from '../../core/downloads/failure';
import { type Segment, SMALLEST_SHARE } from '../../core/downloads/segments';
import type { HttpBody } from '../../services/http';
import type { Clock } from '../../services/time';

const SMALLEST_WRITE = 32 * 1024;

/** One request, and the segment of the file that it fills. */
export class Connection {
    received = 0;
    /** How long the server took to answer. Null until it has. */
    latencyMs: number | null = null;
    private readonly closing = new AbortController();
    private readonly openedAt: number;
    /** The end of the write that is under way, which can no longer be taken from this connection. */
    private promisedTo = 0;

    constructor(
        readonly segment: Segment,
        private readonly clock: Clock,
    ) {
        this.openedAt = clock.sinceBoot();
    }

    get signal(): AbortSignal {
        return this.closing.signal;
    }

    /** The bytes that another connection could still take over. */
    get remainder(): number {
        return this.segment.end - Math.max(this.segment.next, this.promisedTo);
    }

    noteAnswer(): number {
        this.latencyMs = this.clock.sinceBoot() - this.openedAt;
        return this.latencyMs;
    }

    /** Whether help that takes `latencyMs` to arrive would still be of use. */
    needsHelp(latencyMs: number): boolean {
        if (this.received === 0) {
            return this.remainder >= 2 * SMALLEST_SHARE;
        }
        const msPerByte = (this.clock.sinceBoot() - this.openedAt) / this.received;
        return this.remainder >= SMALLEST_WRITE && this.remainder * msPerByte > 2 * latencyMs;
    }

    giveUpHalf(): Segment {
        const { end } = this.segment;
        const middle = end - Math.floor(this.remainder / 2);
        this.segment.end = middle;
        return { start: middle, next: middle, end };
    }

    /** Writes the next piece of a body that reaches to `bodyEnd` in the file. */
    async write(body: HttpBody, bodyEnd: number, path: string): Promise<void> {
        const { segment } = this;
        const owed = Math.min(segment.end, bodyEnd) - segment.next;
        // A write that fails counts for nothing, so they start small. They end small so that the rest can be shared.
        const limit = Math.min(owed, Math.max(SMALLEST_WRITE, Math.min(this.received, Math.floor(owed / 4))));
        this.promisedTo = segment.next + limit;
        const count = await body.writeTo(path, segment.next, limit);
        this.promisedTo = 0;
        this.received += count;
        segment.next += count;
        if (count === 0 && bodyEnd !== Infinity) {
            throw new DownloadError({ reason: 'network' });
        }
        if (count === 0) {
            segment.end = segment.next;
        }
    }

    close(): void {
        this.closing.abort();
    }
}
