import { Mutex } from 'async-mutex';
import { createNanoEvents } from 'nanoevents';
import uuid from 'react-native-uuid';
import { isWebUrl, parseUrl } from '../../core/address/url';
import { judgeRange } from '../../core/downloads/answers';
import {
    type Activity,
    type Download,
    type DownloadFilter,
    type DownloadRequest,
    type DownloadState,
    hasEnded,
    isMadeByPage,
    isWanted,
    matchesFilter,
} from '../../core/downloads/download';
import { type Failure, failureOf } from '../../core/downloads/failure';
import { cleanFileName, fileNameFrom } from '../../core/downloads/fileName';
import type { Settings } from '../../core/settings';
import type { Services } from '../../services';
import type { DownloadsRepository } from '../../storage/downloads';
import { Watched } from '../watched';
import { createHttpRanges, type Hops, type HttpRanges } from './httpRanges';
import { Job } from './job';
import type { PageFile } from './pageFile';
import { Restraint } from './restraint';

export type DownloadServices = Pick<
    Services,
    'clock' | 'crypto' | 'files' | 'http' | 'logger' | 'network' | 'power' | 'scheduler'
>;

/** What the setup sheet adds to a request. The rules in Settings supply whatever is left out. */
export interface DownloadOptions extends Partial<Pick<Download, 'folderUri' | 'connections' | 'totalBytes'>> {
    pageFile?: PageFile;
}

const MOST_RUNNING = 3;
const MOST_UNFINISHED = 500;
const MEASURE_EVERY_MS = 500;
const MEASURES_PER_CHECKPOINT = 4;

/** The list of downloads, and which of them run. */
export class Downloads {
    /** Oldest first. */
    readonly all = new Watched<Download[]>([]);
    /** The running ones, by id. It is apart from the list because it changes so often. */
    readonly activity = new Watched<Record<string, Activity | undefined>>({});
    readonly events = createNanoEvents<{ ended: (download: Download) => void; abandoned: (count: number) => void }>();
    private readonly jobs = new Map<string, { job: Job; ended: Promise<void> }>();
    private readonly pageFiles = new Map<string, PageFile>();
    private readonly publishing = new Mutex();
    private readonly restraint: Restraint;
    private loading: Promise<void> | null = null;
    private isMeasuring = false;

    constructor(
        private readonly services: DownloadServices,
        private readonly repository: DownloadsRepository,
        private readonly settings: Watched<Settings>,
        private readonly hopsFor: (request: DownloadRequest) => Hops,
    ) {
        this.restraint = new Restraint(services, settings);
        this.restraint.watch((now, before) => now !== before && this.schedule());
    }

    /** Reads the list, once, and takes up what was running when the app last ended. */
    load(): Promise<void> {
        this.loading ??= this.restore().catch(error => {
            this.loading = null;
            throw error;
        });
        return this.loading;
    }

    find(id: string): Download | undefined {
        return this.all.value.find(download => download.id === id);
    }

    rangesFor(request: DownloadRequest): HttpRanges {
        return createHttpRanges(this.services.http, request, this.hopsFor(request));
    }

    /** Gives the new download's id. */
    async start(request: DownloadRequest, { pageFile, ...options }: DownloadOptions = {}): Promise<string> {
        await this.load();
        const url = pageFile ? request.url : isWebUrl(request.url) && parseUrl(request.url)?.href;
        if (!url) {
            throw new Error('Only an http(s) address can be downloaded');
        }
        if (this.all.value.filter(isWanted).length >= MOST_UNFINISHED) {
            throw new Error('Too many downloads are waiting');
        }
        const { downloadFolder, downloadConnections } = this.settings.value;
        const name = cleanFileName(request.name ?? '');
        const download: Download = {
            id: uuid.v4(),
            url,
            pageUrl: request.pageUrl,
            incognito: request.incognito,
            headers: request.headers ?? {},
            fileName: name || fileNameFrom({ url }),
            isNameGuessed: name === '',
            folderUri: options.folderUri ?? downloadFolder?.uri ?? '',
            totalBytes: options.totalBytes ?? null,
            receivedBytes: 0,
            connections: options.connections ?? downloadConnections,
            state: 'queued',
            error: null,
            source: null,
            segments: [],
            fileUri: null,
            sha256: null,
            createdAt: this.services.clock.now(),
            endedAt: null,
        };
        if (pageFile) {
            this.pageFiles.set(download.id, pageFile);
        }
        this.all.set([...this.all.value, download]);
        const saving = this.unattended(this.repository.save([download]));
        this.schedule();
        await saving;
        return download.id;
    }

    /** Gives the download once it is done or has failed, or null if it is removed first. */
    settled(id: string): Promise<Download | null> {
        return new Promise(resolve => {
            const look = (): void => {
                const download = this.find(id);
                if (!download || hasEnded(download)) {
                    unwatch();
                    resolve(download ?? null);
                }
            };
            const unwatch = this.all.watch(look);
            look();
        });
    }

    async pause(id: string): Promise<void> {
        const download = this.find(id);
        if (download && isWanted(download) && !isMadeByPage(download.url)) {
            await this.change(id, { state: 'paused' });
            await this.jobs.get(id)?.ended;
        }
    }

    /** Also retries one that failed, with the bytes that it holds. */
    async resume(id: string, changes: Partial<Pick<Download, 'folderUri' | 'url' | 'source'>> = {}): Promise<void> {
        const state = this.find(id)?.state;
        if (state === 'paused' || state === 'failed') {
            await this.change(id, { ...changes, state: 'queued', error: null, endedAt: null });
        }
    }

    /** Goes on from a new link. One that cannot continue the bytes already held is turned down, with the reason. */
    async replaceLink(id: string, url: string): Promise<Failure | null> {
        await this.pause(id);
        const download = this.find(id);
        const changes = { url, headers: {}, source: download?.source ? { ...download.source, url } : null };
        const asking = new AbortController();
        try {
            if (download && changes.source) {
                const answer = await this.rangesFor({ ...download, ...changes }).range(
                    changes.source,
                    0,
                    1,
                    asking.signal,
                );
                judgeRange(answer, 0, download, changes.source);
            }
        } catch (error) {
            return failureOf(error, 'network');
        } finally {
            asking.abort();
        }
        await this.resume(id, changes);
        return null;
    }

    /** Forgets a download, and cancels it if it is unfinished. A finished file stays. */
    remove(id: string): Promise<void> {
        return this.forget(download => download.id === id);
    }

    /** Forgets the finished and failed downloads that match. Their files stay. */
    async clear(filter: DownloadFilter = {}): Promise<void> {
        await this.load();
        await this.forget(download => hasEnded(download) && matchesFilter(download, filter));
    }

    /** Unfinished ones are cancelled too, since the cookies that they need are gone. */
    forgetIncognito(): void {
        const count = this.all.value.filter(download => download.incognito && !hasEnded(download)).length;
        this.unattended(this.forget(download => download.incognito));
        if (count > 0) {
            this.events.emit('abandoned', count);
        }
    }

    private async restore(): Promise<void> {
        const { files } = this.services;
        const [stored, parts] = await Promise.all([this.repository.load(), files.partSizes()]);
        // A part with no entry is what a crash left of an incognito download.
        const needed = new Set(stored.filter(download => download.state !== 'done').map(download => download.id));
        await Promise.all(Object.keys(parts).map(id => !needed.has(id) && files.removePart(id)));
        this.all.set(stored);
        await this.restraint.follow(stored.some(download => download.state === 'pausedBattery'));
        this.schedule();
    }

    private async change(id: string, changes: Partial<Download>): Promise<void> {
        const before = this.find(id);
        if (before) {
            const changed = { ...before, ...changes };
            this.all.set(this.all.value.map(download => (download === before ? changed : download)));
            const saved = this.repository.save([changed]);
            if (changes.state) {
                this.schedule();
            }
            await saved;
        }
    }

    private async forget(isChosen: (download: Download) => boolean): Promise<void> {
        const chosen = this.all.value.filter(isChosen);
        const ids = new Set(chosen.map(({ id }) => id));
        this.all.set(this.all.value.filter(({ id }) => !ids.has(id)));
        this.schedule();
        await this.repository.remove(chosen.filter(({ incognito }) => !incognito).map(({ id }) => id));
        for (const { id } of chosen.filter(({ state }) => state !== 'done')) {
            await this.jobs.get(id)?.ended;
            await this.services.files.removePart(id);
        }
    }

    /** Gives each download that the user wants the state that the rules allow, and starts and stops jobs to match. */
    private schedule(): void {
        const held = this.restraint.value;
        let places = MOST_RUNNING - this.all.value.filter(({ state }) => state === 'running').length;
        const stateFor = ({ url, state }: Download): DownloadState =>
            isMadeByPage(url) ? 'running' : (held ?? (state === 'running' || places-- > 0 ? 'running' : 'queued'));

        const before = this.all.value;
        const after = before.map(download => {
            const state = isWanted(download) ? stateFor(download) : download.state;
            return state === download.state ? download : { ...download, state };
        });
        const changed = after.filter((download, i) => download !== before[i]);
        if (changed.length > 0) {
            this.all.set(after);
            this.unattended(this.repository.save(changed));
        }
        const running = after.filter(({ state }) => state === 'running');
        this.jobs.forEach(({ job }, id) => running.some(download => download.id === id) || job.stop());
        running.filter(({ id }) => !this.jobs.has(id)).forEach(download => this.launch(download));
    }

    private launch(download: Download): void {
        const { id } = download;
        const job = new Job(download, {
            services: this.services,
            ranges: this.rangesFor(download),
            pageFile: this.pageFiles.get(id),
            publishing: this.publishing,
            save: changes => this.change(id, changes),
        });
        const ended = this.unattended(job.run().then(outcome => this.conclude(id, outcome))).then(() => {
            this.jobs.delete(id);
            this.activity.set({ ...this.activity.value, [id]: undefined });
            this.schedule();
        });
        this.pageFiles.delete(id);
        this.jobs.set(id, { job, ended });
        if (!this.isMeasuring) {
            this.measure(0);
        }
    }

    private async conclude(id: string, outcome: Partial<Download>): Promise<void> {
        const saved = this.change(id, outcome);
        const download = this.find(id);
        if (download && outcome.state) {
            this.events.emit('ended', download);
        }
        await saved;
        if (outcome.state === 'done') {
            await this.services.files.removePart(id);
        }
    }

    private measure(round: number): void {
        const jobs = Array.from(this.jobs, ([id, { job }]) => ({ id, job }));
        this.activity.set(Object.fromEntries(jobs.map(({ id, job }) => [id, job.measure()])));
        if (round % MEASURES_PER_CHECKPOINT === 1) {
            jobs.forEach(({ job }) => this.unattended(job.checkpoint()));
        }
        this.isMeasuring = jobs.length > 0;
        if (this.isMeasuring) {
            this.services.scheduler.after(MEASURE_EVERY_MS, () => this.measure(round + 1));
        }
    }

    /** For writes that nobody waits for. If storage stays broken, the download's own next write fails it. */
    private unattended(work: Promise<void>): Promise<void> {
        return work.catch(error => this.services.logger.error('A download could not be recorded', error));
    }
}
