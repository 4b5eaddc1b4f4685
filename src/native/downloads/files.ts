import { pickDirectory } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { PERMISSIONS, requestMultiple } from 'react-native-permissions';
import type { Files, SavedFile } from '../../services/files';
import { nullIfCancelled } from '../documents';
import { fileSystem } from '../onFirstUse';
import Native from '../specs/NativeWinnowDownloads';

const ANDROID_10 = 29;

export const files: Files = {
    partPath: id => Native.partPath(id),
    partSizes: async () => ({ ...(await Native.partSizes()) }),
    resetPart: async id => fileSystem().writeFile(await Native.partPath(id), '', 'utf8'),
    async appendToPart(id, base64) {
        await fileSystem().appendFile(await Native.partPath(id), base64, 'base64');
    },
    flushPart: id => Native.flushPart(id),
    removePart: id => Native.removePart(id),
    // On iOS a copy shares its blocks with the original.
    space: async () => ({ free: await Native.freeSpace(), publishCopies: Platform.OS === 'android' }),
    async pickFolder() {
        const picked = await pickDirectory({ requestLongTermAccess: true }).catch(nullIfCancelled);
        if (!picked) {
            return null;
        }
        if (picked.bookmarkStatus === 'error') {
            throw new Error(picked.bookmarkError);
        }
        const name = decodeURIComponent(picked.uri).split(/[/:]/).filter(Boolean).pop() ?? '';
        // On iOS only the bookmark opens the folder again after a restart.
        return { uri: Platform.OS === 'ios' ? picked.bookmark : picked.uri, name };
    },
    async namesIn(folderUri) {
        if (folderUri === '' && Platform.OS === 'android' && Platform.Version < ANDROID_10) {
            const { READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE } = PERMISSIONS.ANDROID;
            await requestMultiple([READ_EXTERNAL_STORAGE, WRITE_EXTERNAL_STORAGE]);
        }
        return Native.namesIn(folderUri);
    },
    async publish(id, folderUri, name) {
        // Android syncs the copy itself.
        await (Platform.OS === 'ios' && Native.flushPart(id));
        return (await Native.publish(id, folderUri, name)) as SavedFile;
    },
    open: (folderUri, { uri, name }) => Native.openFile(folderUri, uri, name) as ReturnType<Files['open']>,
    remove: (folderUri, { uri }) => Native.removeFile(folderUri, uri),
};
