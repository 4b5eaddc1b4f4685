import { hostOf, siteOf } from '../address/url';
import type { Failure } from './failure';
import type { Segment } from './segments';

export const DOWNLOAD_STATES = [
    'queued',
    'running',
    'paused',
    'waitingWifi',
    'pausedBattery',
    'done',
    'failed',
] as const;

export type DownloadState = (typeof DOWNLOAD_STATES)[number];

export interface DownloadRequest {
    /** For a file that a page made, `blob:` and that page's origin. */
    url: string;
    /** The page on whose behalf the file is fetched, if any. */
    pageUrl: string | null;
    incognito: boolean;
    /** Without one, the server names the file. */
    name?: string;
    headers?: Record<string, string>;
}

/** What tells one version of a file from the next. */
export interface Version {
    etag: string | null;
    lastModified: string | null;
}

export interface Source extends Version {
    /** Where the link's redirects ended. Every range goes there, since the link may choose a new mirror each time. */
    url: string;
}

export interface Download extends Required<Omit<DownloadRequest, 'name'>> {
    id: string;
    fileName: string;
    /** Nobody has chosen the name yet, so the server's answer may change it. */
    isNameGuessed: boolean;
    folderUri: string;
    totalBytes: number | null;
    receivedBytes: number;
    connections: number;
    state: DownloadState;
    error: Failure | null;
    /** Null unless the file can be fetched in ranges, and so resumed. */
    source: Source | null;
    /** These never claim a byte that is not safely on the disk. */
    segments: Segment[];
    fileUri: string | null;
    sha256: string | null;
    createdAt: number;
    /** When it was done, or failed. */
    endedAt: number | null;
}

export interface Progress {
    totalBytes: number | null;
    receivedBytes: number;
    segments: Segment[];
    openConnections: number;
    isResumable: boolean;
}

/** How a running download stands at this moment. */
export interface Activity extends Progress {
    bytesPerSecond: number;
}

export interface DownloadFilter {
    from?: number;
    to?: number;
    /** A registrable domain. */
    site?: string;
}

export function hasEnded({ state }: Download): boolean {
    return state === 'done' || state === 'failed';
}

/** Whether it runs, or will as soon as it may. */
export function isWanted(download: Download): boolean {
    return !hasEnded(download) && download.state !== 'paused';
}

/** Only the page can read such a file, so it needs no network and cannot be resumed. */
export function isMadeByPage(url: string): boolean {
    return /^(blob|data):/i.test(url);
}

export function matchesFilter(download: Download, { from = 0, to = Infinity, site }: DownloadFilter): boolean {
    const { url, pageUrl, createdAt, endedAt } = download;
    const isOfSite = site === undefined || [url, pageUrl ?? ''].some(address => siteOf(hostOf(address)) === site);
    return isOfSite && createdAt <= to && (endedAt ?? createdAt) >= from;
}
