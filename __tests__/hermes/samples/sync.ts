import { readSyncFile, writeSyncFile } from '../../../src/core/sync/file';
import { unite } from '../../../src/core/sync/merge';
import { BOOKMARK_RULES } from '../../../src/core/sync/rules/bookmarks';
import { HISTORY_RULES } from '../../../src/core/sync/rules/history';
import { finish } from '../../../src/core/work';
import { bookmark, entry } from '../../library/support';

export function sample() {
    const file = {
        bookmarks: [bookmark('Trips'), bookmark('a', 'Trips', 'https://a.org/'), bookmark('Loop', 'Loop')],
        history: [entry('https://a.org/', 'Ærø', 2000, 5), { id: 'clearing', updatedAt: 1500, since: 0 }],
    };
    const read = finish(readSyncFile(finish(writeSyncFile(file))));
    const bookmarks = [
        { ...bookmark('Trips'), id: 'twin' },
        bookmark('b', 'twin', 'https://a.org/'),
        bookmark('C', 'twin'),
    ];
    const history = [entry('https://a.org/', '', 3000), entry('https://cleared.org/')];
    return [
        finish(unite({ rules: BOOKMARK_RULES, local: { records: bookmarks }, remote: read.bookmarks, now: 5000 })),
        finish(unite({ rules: HISTORY_RULES, local: { records: history }, remote: read.history, now: 5000 })),
    ];
}
