import { Mutex } from 'async-mutex';
import { type Activity, type Download, isMadeByPage, type Progress } from '../../core/downloads/download';
import { DownloadError, type Failure, failureOf } from '../../core/downloads/failure';
import { fileNameFrom, unusedName } from '../../core/downloads/fileName';
import { heldExtent } from '../../core/downloads/segments';
import type { Services } from '../../services';
import type { Files, SavedFile } from '../../services/files';
import type { HttpResponse } from '../http';
import type { HttpRanges } from './httpRanges';
import type { PageFile } from './pageFile';
import { Transfer } from './transfer';

export interface JobTools {
    services: Pick<Services, 'clock' | 'crypto' | 'files' | 'scheduler'>;
    ranges: HttpRanges;
    pageFile?: PageFile;
    /** Shared by all jobs, so that no two choose the same unused name. */
    publishing: Mutex;
    /** Settles once the changes are stored. */
    save(changes: Partial<Download>): Promise<void>;
}

const NOTHING_HELD = { source: null, segments: [], receivedBytes: 0 };
const SPEED_SAMPLES = 8;

/** Null if there is room for the rest of a file. */
export async function lackOfSpace(files: Files, totalBytes: number, heldBytes: number): Promise<Failure | null> {
    const { free, publishCopies } = await files.space();
    const neededBytes = totalBytes - heldBytes + (publishCopies ? totalBytes : 0);
    return neededBytes > free ? { reason: 'noSpace', neededBytes } : null;
}

/** One run of one download, from its part file to the file in its folder. */
export class Job {
    private readonly stopping = new AbortController();
    /** Keeps a record of old bytes from being stored after they were given up. */
    private readonly recording = new Mutex();
    private transfer: Transfer | null = null;
    private samples: { at: number; bytes: number }[] = [];

    constructor(
        private download: Download,
        private readonly tools: JobTools,
    ) {}

    /** Gives how the download ended, or nothing if it was stopped first. It never rejects. */
    async run(): Promise<Partial<Download>> {
        const outcome = await this.attempt();
        if (outcome.state !== 'done') {
            // If this record cannot be written, the one before it still holds.
            await this.record().catch(() => {});
        }
        this.transfer = null;
        return outcome;
    }

    stop(): void {
        this.stopping.abort();
    }

    /** The speed is that over the last few calls. */
    measure(): Activity {
        const { progress } = this;
        const now = { at: this.tools.services.clock.sinceBoot(), bytes: progress.receivedBytes };
        this.samples = [...this.samples.filter(({ bytes }) => bytes <= now.bytes), now].slice(-SPEED_SAMPLES);
        const [then] = this.samples;
        return { ...progress, bytesPerSecond: ((now.bytes - then.bytes) * 1000) / Math.max(1, now.at - then.at) };
    }

    /** Records which bytes are held, unless the last record is still being written. */
    async checkpoint(): Promise<void> {
        await (!this.recording.isLocked() && this.record());
    }

    private get progress(): Progress {
        const { totalBytes, receivedBytes, segments, source } = this.download;
        const stored = { totalBytes, receivedBytes, segments, openConnections: 0, isResumable: source !== null };
        return (this.transfer ?? this.tools.pageFile)?.progress ?? stored;
    }

    private async attempt(): Promise<Partial<Download>> {
        const { signal } = this.stopping;
        const { services, pageFile } = this.tools;
        try {
            // A folder that is gone should show now, and not after the last byte.
            await this.inFolder(services.files.namesIn(this.download.folderUri));
            await (isMadeByPage(this.download.url) ? this.copyFromPage() : this.fetch());
            return signal.aborted ? {} : await this.finish();
        } catch (error) {
            const failure = await this.explain(error);
            return signal.aborted ? {} : { state: 'failed', error: failure, endedAt: services.clock.now() };
        } finally {
            pageFile?.close();
        }
    }

    private save(changes: Partial<Download>): Promise<void> {
        this.download = { ...this.download, ...changes };
        return this.tools.save(changes);
    }

    /** The bytes reach the disk before the record of them does, so that a loss of power leaves no hole. */
    private record(): Promise<void> {
        return this.recording.runExclusive(async () => {
            const source = this.transfer?.source;
            const { segments, receivedBytes } = this.progress;
            if (source && receivedBytes !== this.download.receivedBytes) {
                await this.tools.services.files.flushPart(this.download.id);
                // A slow flush can outlast the job.
                await (this.transfer && this.save({ source, segments, receivedBytes }));
            }
        });
    }

    /** The record goes first, for the same reason. */
    private empty(): Promise<void> {
        return this.recording.runExclusive(async () => {
            await (this.download.source && this.save(NOTHING_HELD));
            await this.tools.services.files.resetPart(this.download.id);
        });
    }

    private async partSize(): Promise<number> {
        return (await this.tools.services.files.partSizes())[this.download.id] ?? 0;
    }

    private async assertRoom(): Promise<void> {
        const { totalBytes, receivedBytes } = this.download;
        const failure = await lackOfSpace(this.tools.services.files, totalBytes ?? 0, receivedBytes);
        if (failure) {
            throw new DownloadError(failure);
        }
    }

    private async admit({ url, headers }: HttpResponse, totalBytes: number | null): Promise<void> {
        const clues = { url, contentDisposition: headers['content-disposition'], contentType: headers['content-type'] };
        const fileName = this.download.isNameGuessed ? fileNameFrom(clues) : this.download.fileName;
        await this.save({ totalBytes, fileName, isNameGuessed: false });
        await this.assertRoom();
    }

    private async fetch(): Promise<void> {
        const { services, ranges } = this.tools;
        if ((await this.partSize()) < heldExtent(this.download.segments)) {
            await this.empty();
        }
        await this.assertRoom();
        const path = await services.files.partPath(this.download.id);
        const target = { path, empty: this.empty.bind(this), admit: this.admit.bind(this) };
        this.transfer = new Transfer(this.download, ranges, target, services);
        await this.transfer.run(this.stopping.signal);
    }

    private async copyFromPage(): Promise<void> {
        const { services, pageFile } = this.tools;
        if (!pageFile) {
            throw new DownloadError({ reason: 'pageGone' });
        }
        await this.empty();
        await this.assertRoom();
        await pageFile.copy(piece => services.files.appendToPart(this.download.id, piece), this.stopping.signal);
    }

    private async finish(): Promise<Partial<Download>> {
        const { clock, crypto, files } = this.tools.services;
        const { receivedBytes } = this.progress;
        if ((await this.partSize()) !== receivedBytes) {
            await this.empty();
            throw new DownloadError({ reason: 'storage' });
        }
        const sha256 = await crypto.sha256OfFile(await files.partPath(this.download.id));
        if (this.stopping.signal.aborted) {
            return {};
        }
        const { uri: fileUri, name: fileName } = await this.inFolder(this.publish());
        const file = { fileUri, fileName, sha256, receivedBytes, totalBytes: receivedBytes };
        return { ...NOTHING_HELD, ...file, state: 'done', headers: {}, endedAt: clock.now() };
    }

    private publish(): Promise<SavedFile> {
        const { files } = this.tools.services;
        const { id, folderUri, fileName } = this.download;
        return this.tools.publishing.runExclusive(async () =>
            files.publish(id, folderUri, unusedName(fileName, await files.namesIn(folderUri))),
        );
    }

    private inFolder<Result>(access: Promise<Result>): Promise<Result> {
        return access.catch(error => Promise.reject(new DownloadError(failureOf(error, 'folder'))));
    }

    /** iOS words a full disk in the user's language, so any error that could be one is checked against the space. */
    private async explain(error: unknown): Promise<Failure> {
        const failure = failureOf(error, 'storage');
        const { totalBytes, receivedBytes } = this.progress;
        if (!['network', 'storage', 'folder', 'noSpace'].includes(failure.reason) || totalBytes === null) {
            return failure;
        }
        return (await lackOfSpace(this.tools.services.files, totalBytes, receivedBytes).catch(() => null)) ?? failure;
    }
}
