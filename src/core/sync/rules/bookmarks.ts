import * as v from 'valibot';
import type { Bookmark } from '../../library/bookmark';
import type { Work } from '../../work';
import { isLive, type RecordsById, type Rules, visitEach } from '../records';
import { PageUrl, STAMPED } from './fields';

const MANY = 25;
const FEW = 5;

const BookmarkSchema = v.pipe(
    v.object({
        ...STAMPED,
        parentId: v.nullable(v.string()),
        isFolder: v.boolean(),
        title: v.string(),
        url: v.nullable(PageUrl),
        position: v.number(),
        createdAt: v.number(),
    }),
    v.check(({ isFolder, url }) => isFolder === (url === null)),
);

/** Whether a sync that deletes this many of the device's bookmarks has to ask first. */
export function isMassDeletion(count: number, outOf: number): boolean {
    return count >= MANY || (count >= FEW && count > outOf / 2);
}

function* repair(records: RecordsById<Bookmark>, joined: Map<string, string>): Work<void> {
    // Stamped only just later, so that a real edit of the same bookmark still wins.
    const move = (bookmark: Bookmark, parentId: string | null): void =>
        records.set(bookmark.id, { ...bookmark, parentId, updatedAt: bookmark.updatedAt + 1 });
    // What is in a folder that no device would take could never be seen.
    const folderIds = new Set<string>();
    yield* visitEach(records.values(), record => {
        return isLive(record) && record.isFolder && v.is(BookmarkSchema, record) && folderIds.add(record.id);
    });
    const folderAt = (id: string | null): Bookmark | null => {
        const record = id === null ? undefined : records.get(joined.get(id) ?? id);
        return isLive(record) && folderIds.has(record.id) ? record : null;
    };

    yield* visitEach(records.values(), record => {
        if (isLive(record)) {
            const parentId = folderAt(record.parentId)?.id ?? null;
            return parentId === record.parentId || move(record, parentId);
        }
    });

    const walked = new Set<string>();
    yield* visitEach(Array.from(folderIds), id => {
        const path: Bookmark[] = [];
        let folder = folderAt(id);
        for (; folder && !walked.has(folder.id); folder = folderAt(folder.parentId)) {
            walked.add(folder.id);
            path.push(folder);
        }
        if (folder && path.includes(folder)) {
            const [movedFirst] = path.slice(path.indexOf(folder)).sort((a, b) => a.updatedAt - b.updatedAt);
            move(movedFirst, null);
        }
    });
}

export const BOOKMARK_RULES: Rules<Bookmark> = {
    schema: BookmarkSchema,
    identityOf: ({ title, url }) => url ?? `folder ${title}`,
    parentOf: bookmark => bookmark.parentId,
    repair,
};
