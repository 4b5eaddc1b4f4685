export interface Bookmark {
    id: string;
    /** Null at the top level. */
    parentId: string | null;
    isFolder: boolean;
    title: string;
    /** Null for a folder. */
    url: string | null;
    /** Orders a folder's content, lowest first. */
    position: number;
    createdAt: number;
    updatedAt: number;
}

/** A position after all that were given out before `now`, on any device. `index` orders those of one moment. */
export function positionAt(now: number, index: number = 0): number {
    return now * 1000 + index;
}

/** The tree from top to bottom, each folder followed by its content. Neighbours keep the order that they came in. */
export function* outline(bookmarks: Bookmark[]): Generator<{ bookmark: Bookmark; depth: number }> {
    const contents = new Map<string | null, Bookmark[]>();
    for (const bookmark of bookmarks) {
        const siblings = contents.get(bookmark.parentId) ?? [];
        siblings.push(bookmark);
        contents.set(bookmark.parentId, siblings);
    }
    const open = [(contents.get(null) ?? []).values()];
    while (open.length > 0) {
        const depth = open.length - 1;
        const bookmark = open[depth].next().value;
        if (bookmark) {
            yield { bookmark, depth };
            open.push((contents.get(bookmark.id) ?? []).values());
        } else {
            open.pop();
        }
    }
}
