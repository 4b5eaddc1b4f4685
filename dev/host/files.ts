import { existsSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { appendFile, link, open, readdir, rm, statfs, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Files } from '../../src/services/files';

export type HostFiles = Omit<Files, 'pickFolder'>;

/** The files of a device whose data is in `root`. Its shared storage has the folders Downloads and Documents. */
export function createFiles(root: string): HostFiles {
    const parts = join(root, 'parts');
    const folderAt = (uri: string): string => join(root, 'shared', uri || 'Downloads');
    for (const folder of [parts, folderAt(''), folderAt('Documents')]) {
        mkdirSync(folder, { recursive: true });
    }
    return {
        partPath: async id => join(parts, id),
        partSizes: async () =>
            Object.fromEntries(
                readdirSync(parts).map(id => [id, statSync(join(parts, id), { throwIfNoEntry: false })?.size]),
            ),
        async resetPart(id) {
            // A published file shares its part's blocks, and must not be emptied with it.
            await rm(join(parts, id), { force: true });
            await writeFile(join(parts, id), '');
        },
        appendToPart: (id, base64) => appendFile(join(parts, id), base64, 'base64'),
        async flushPart(id) {
            const file = await open(join(parts, id), 'r+');
            await file.datasync().finally(() => file.close());
        },
        removePart: id => rm(join(parts, id), { force: true }),
        async space() {
            const { bavail, bsize } = await statfs(root);
            return { free: bavail * bsize, publishCopies: true };
        },
        namesIn: uri => readdir(folderAt(uri)),
        async publish(id, folderUri, name) {
            const uri = join(folderAt(folderUri), name);
            await link(join(parts, id), uri);
            return { uri, name };
        },
        open: async (_, { uri }) => (existsSync(uri) ? 'opened' : 'missing'),
        remove: (_, { uri }) => rm(uri, { force: true }),
    };
}
