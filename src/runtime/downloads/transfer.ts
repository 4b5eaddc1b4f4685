import { judgeOpening, judgeRange } from '../../core/downloads/answers';
import type { Download, Progress, Source } from '../../core/downloads/download';
import { DownloadError, type Failure, failureOf, isLinkFailure } from '../../core/downloads/failure';
import { compacted, divide, heldBytes, isFilled, type Segment } from '../../core/downloads/segments';
import type { Services } from '../../services';
import type { HttpBody } from '../../services/http';
import type { Unsubscribe } from '../../services/subscription';
import type { HttpResponse } from '../http';
import { Connection } from './connection';
import type { HttpRanges } from './httpRanges';

/** The part file that a transfer fills. */
export interface Target {
    path: string;
    /** Gives up every byte that is held. */
    empty(): Promise<void>;
    /** Hears the first answer before any of it is written, and can throw to refuse it. */
    admit(response: HttpResponse, totalBytes: number | null): Promise<void>;
}

interface Stream {
    body: HttpBody;
    end: number;
}

interface Setback {
    failure: Failure;
    /** Whether the connection added bytes that will be kept. */
    hadGained: boolean;
}

const BACKOFF_MS = [500, 1000, 2000, 4000, 8000, 16_000];
const LONGEST_RETRY_AFTER_MS = 120_000;
/** Some servers call these files gzip-encoded, though the gzip is the file itself. */
const GZIP_FILE = /\.(t?gz|svgz)$/i;

/** Fetches what a download still lacks, over as many connections as the user and the server allow. */
export class Transfer {
    source: Source | null;
    private totalBytes: number | null;
    private segments: Segment[];
    private allowed: number;
    private asksForRanges = true;
    private hasStartedOver = false;
    private strikes = 0;
    private latencyMs = 0;
    private heldAtLastAsking: number | null = null;
    private setbacks: Setback[] = [];
    private cancelBackoff: Unsubscribe | null = null;
    private wake = (): void => {};
    /** Each with a promise that settles once it can write no more. */
    private readonly connections = new Map<Connection, Promise<void>>();

    constructor(
        private readonly download: Download,
        private readonly ranges: HttpRanges,
        private readonly target: Target,
        private readonly time: Pick<Services, 'clock' | 'scheduler'>,
    ) {
        this.source = download.source;
        this.totalBytes = download.totalBytes;
        this.segments = compacted(download.segments);
        this.allowed = download.connections;
    }

    get progress(): Progress {
        const { totalBytes, segments, connections } = this;
        return {
            totalBytes,
            receivedBytes: heldBytes(segments),
            segments: totalBytes === null ? [] : compacted(segments),
            openConnections: connections.size,
            isResumable: this.source !== null,
        };
    }

    /** Settles when the file is whole, the signal aborts or all hope is gone. Nothing is written after that. */
    async run(signal: AbortSignal): Promise<void> {
        signal.addEventListener('abort', () => this.wake());
        try {
            while (!signal.aborted && !(this.segments.length > 0 && this.segments.every(isFilled))) {
                const setback = this.setbacks.shift();
                if (setback) {
                    await this.recover(setback);
                } else {
                    this.connect();
                    await new Promise<void>(resolve => (this.wake = resolve));
                }
            }
        } finally {
            this.cancelBackoff?.();
            await this.disconnect();
        }
    }

    private connect(): void {
        const { source } = this;
        if (this.cancelBackoff) {
            return;
        }
        if (!source && this.connections.size === 0) {
            this.segments = [];
            this.launch({ start: 0, next: 0, end: Infinity }, connection => this.openFirst(connection));
        }
        while (source && this.connections.size < this.allowed) {
            const segment = this.segments.find(each => !isFilled(each) && !this.ownerOf(each)) ?? this.splitLargest();
            if (!segment) {
                return;
            }
            this.launch(segment, connection => this.openRange(connection, source));
        }
    }

    private ownerOf(segment: Segment): Connection | undefined {
        return Array.from(this.connections.keys()).find(connection => connection.segment === segment);
    }

    private splitLargest(): Segment | undefined {
        const [largest] = Array.from(this.connections.keys())
            .filter(connection => !connection.signal.aborted && connection.needsHelp(this.latencyMs))
            .sort((a, b) => b.remainder - a.remainder);
        if (!largest) {
            return undefined;
        }
        const half = largest.giveUpHalf();
        this.segments.splice(this.segments.indexOf(largest.segment) + 1, 0, half);
        return half;
    }

    private launch(segment: Segment, open: (connection: Connection) => Promise<Stream>): void {
        const connection = new Connection(segment, this.time.clock);
        const serve = async (): Promise<void> => {
            try {
                await this.drain(connection, await open(connection));
            } catch (error) {
                if (!connection.signal.aborted) {
                    const hadGained = connection.received > 0 && this.source !== null;
                    this.setbacks.push({ failure: failureOf(error, 'network'), hadGained });
                }
            }
            connection.close();
            this.connections.delete(connection);
            this.wake();
        };
        this.connections.set(connection, serve());
    }

    /** The first request asks for the whole file, so that it can finish alone if no other is let in. */
    private async openFirst(connection: Connection): Promise<Stream> {
        const { segment, signal } = connection;
        const { fileName } = this.download;
        await this.target.empty();
        const response = await (this.asksForRanges
            ? this.ranges.opening(signal)
            : this.ranges.whole(!GZIP_FILE.test(fileName), signal));
        const { totalBytes, end, version } = judgeOpening(response, this.asksForRanges, fileName);
        await this.target.admit(response, totalBytes);

        const [first, ...others] = totalBytes === null ? [segment] : divide(totalBytes, version ? this.allowed : 1);
        this.segments = [Object.assign(segment, first), ...others];
        this.totalBytes = totalBytes;
        this.source = version && { ...version, url: response.url };
        return { body: response.body, end };
    }

    private async openRange({ segment, signal }: Connection, source: Source): Promise<Stream> {
        const response = await this.ranges.range(source, segment.next, segment.end, signal);
        const end = judgeRange(response, segment.next, { ...this.download, totalBytes: this.totalBytes }, source);
        this.source = { ...source, url: response.url };
        return { body: response.body, end };
    }

    private async drain(connection: Connection, { body, end }: Stream): Promise<void> {
        const { segment, signal } = connection;
        this.latencyMs = connection.noteAnswer();
        while (!signal.aborted && segment.next < end && (!isFilled(segment) || this.absorbFollowing(segment))) {
            this.wake();
            await connection.write(body, end, this.target.path);
        }
    }

    /** A body that reaches past its segment carries on into the next, unless another answer has got there. */
    private absorbFollowing(segment: Segment): boolean {
        const index = this.segments.indexOf(segment) + 1;
        const following: Segment | undefined = this.segments[index];
        const owner = following && this.ownerOf(following);
        if (!following || following.next > following.start || (owner && owner.latencyMs !== null)) {
            return false;
        }
        owner?.close();
        segment.end = following.end;
        this.segments.splice(index, 1);
        return true;
    }

    private async recover({ failure, hadGained }: Setback): Promise<void> {
        const { reason } = failure;
        const others = this.connections.size + this.setbacks.length;
        const isPassing = reason === 'network' || reason === 'server' || reason === 'busy';
        this.strikes = hadGained ? 0 : this.strikes;
        if (reason === 'busy') {
            this.allowed = Math.max(1, Math.min(this.allowed, others));
        }

        if ((reason === 'changed' || reason === 'badRange') && this.asksForRanges) {
            // A file that seems to change twice is most likely on several servers that each tag it their own way.
            await this.startOver(reason === 'changed' && !this.hasStartedOver);
        } else if (isPassing && (this.cancelBackoff || this.strikes < BACKOFF_MS.length)) {
            this.backOff(failure);
        } else if ((isPassing || isLinkFailure(failure)) && others > 0) {
            this.allowed = Math.min(this.allowed, others);
        } else if ((isPassing || isLinkFailure(failure)) && this.source && !this.hasAskedLinkAgain) {
            this.askLinkAgain(this.source);
        } else {
            throw new DownloadError(failure);
        }
    }

    /** Connections that fail together wait together. */
    private backOff({ retryAfterMs = 0 }: Failure): void {
        if (!this.cancelBackoff) {
            const delay = Math.max(BACKOFF_MS[this.strikes++], Math.min(retryAfterMs, LONGEST_RETRY_AFTER_MS));
            this.cancelBackoff = this.time.scheduler.after(delay, () => {
                this.cancelBackoff = null;
                this.wake();
            });
        }
    }

    /** Where the link once led may have expired or gone down, while the link itself still works. */
    private askLinkAgain(source: Source): void {
        this.source = { ...source, url: this.download.url };
        this.allowed = this.download.connections;
        this.heldAtLastAsking = heldBytes(this.segments);
    }

    private get hasAskedLinkAgain(): boolean {
        return this.heldAtLastAsking === heldBytes(this.segments);
    }

    private async startOver(asksForRanges: boolean): Promise<void> {
        await this.disconnect();
        this.asksForRanges = asksForRanges;
        this.hasStartedOver = true;
        this.setbacks = [];
        this.segments = [];
        this.source = null;
    }

    private async disconnect(): Promise<void> {
        this.connections.forEach((_, connection) => connection.close());
        await Promise.all(Array.from(this.connections.values()));
    }
}
