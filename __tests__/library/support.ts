import { outline } from '../../src/core/library/bookmark';

export const ALL = { offset: 0, limit: 10_000 };

export function entry(url, title = '', visitedAt = 1000, visitCount = 1) {
    return {
        id: `id-${visitedAt}-${visitCount}-${url.length}`,
        url,
        title,
        visitedAt,
        visitCount,
        updatedAt: visitedAt,
    };
}

export function bookmark(id, parentId = null, url = null, position = 0) {
    return { id, parentId, isFolder: url === null, title: id, url, position, createdAt: 1000, updatedAt: 1000 };
}

/** A tree as indented lines. */
export function drawn(bookmarks) {
    return Array.from(outline(bookmarks), ({ bookmark: { title, url }, depth }) => {
        return '  '.repeat(depth) + (url === null ? `${title}/` : `${title} ${url}`);
    });
}
