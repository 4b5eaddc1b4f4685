import { parseUrl } from '../address/url';
import type { Work } from '../work';
import { type Bookmark, positionAt } from './bookmark';
import { keptUrl } from './page';
import type { FileEntry } from './readBookmarksFile';

/** What became of a file's links. */
export interface ImportCounts {
    added: number;
    /** Bookmarked already. */
    known: number;
    /** Not web addresses: bookmarklets, files, another browser's own pages. */
    skipped: number;
    /** Added, with letters in the name that were not UTF-8. */
    garbled: number;
}

export interface ImportPlan {
    /** A folder comes before its content. */
    additions: Bookmark[];
    counts: ImportCounts;
}

function placeOf({ parentId, url, title }: Pick<Bookmark, 'parentId' | 'url' | 'title'>): string {
    return url === null ? `${parentId} folder ${title}` : `${parentId} link ${url}`;
}

/** Drops each new folder that had content in the file and is left with none, as after the user renamed its twin. */
function* withoutEmptied(planned: Bookmark[], hadContent: Set<string | null>): Work<Bookmark[]> {
    const needed = new Set<string | null>();
    const kept: Bookmark[] = [];
    for (const bookmark of planned.reverse()) {
        if (needed.has(bookmark.id) || !hadContent.has(bookmark.id)) {
            needed.add(bookmark.parentId);
            kept.push(bookmark);
        }
        yield;
    }
    return kept.reverse();
}

/** Decides what a file adds. An address that is bookmarked anywhere is left out, and folders of one name are joined. */
export function* planImport(
    entries: FileEntry[],
    existing: Bookmark[],
    now: number,
    newId: () => string,
): Work<ImportPlan> {
    const knownUrls = new Set<string | null>();
    const idsByPlace = new Map<string, string>();
    for (const bookmark of existing) {
        knownUrls.add(bookmark.url);
        idsByPlace.set(placeOf(bookmark), bookmark.id);
        yield;
    }

    const counts = { added: 0, known: 0, skipped: 0, garbled: 0 };
    const planned: Bookmark[] = [];
    const folderIds = new Map<FileEntry | null, string>();
    const hadContent = new Set<string | null>();

    function plan({ title, createdAt }: FileEntry, parentId: string | null, url: string | null): string {
        const times = { createdAt: Math.min(createdAt ?? now, now), updatedAt: now };
        const position = positionAt(now, planned.length);
        const bookmark = { id: newId(), parentId, isFolder: url === null, title, url, position, ...times };
        planned.push(bookmark);
        idsByPlace.set(placeOf(bookmark), bookmark.id);
        return bookmark.id;
    }

    for (const entry of entries) {
        const parentId = folderIds.get(entry.parent) ?? null;
        const url = parseUrl(keptUrl(entry.href ?? '') ?? '')?.href ?? null;
        const twinId = idsByPlace.get(placeOf({ parentId, url, title: entry.title }));
        hadContent.add(parentId);
        if (entry.href === null) {
            folderIds.set(entry, twinId ?? plan(entry, parentId, null));
        } else if (url === null) {
            counts.skipped++;
        } else if (twinId !== undefined || knownUrls.has(url)) {
            counts.known++;
        } else {
            plan(entry, parentId, url);
            counts.added++;
            counts.garbled += Number(entry.title.includes('\ufffd'));
        }
        yield;
    }
    return { additions: yield* withoutEmptied(planned, hadContent), counts };
}
