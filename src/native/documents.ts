import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import type { Documents } from '../services/documents';
import { fileSystem } from './onFirstUse';

export function nullIfCancelled(error: unknown): null {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
    }
    throw error;
}

export const documents: Documents = {
    async pick(byteLimit) {
        const [file] = (await pick().catch(nullIfCancelled)) ?? [];
        if (!file || (file.size ?? 0) > byteLimit) {
            return file ? 'tooLarge' : 'cancelled';
        }
        const [copy] = await keepLocalCopy({
            files: [{ uri: file.uri, fileName: 'picked' }],
            destination: 'cachesDirectory',
        });
        if (copy.status === 'error') {
            throw new Error(copy.copyError);
        }
        const path = decodeURIComponent(copy.localUri.replace(/^file:(\/\/)?/, ''));
        try {
            // A cloud provider may not have known the size.
            const isTooLarge = Number((await fileSystem().stat(path)).size) > byteLimit;
            return isTooLarge
                ? 'tooLarge'
                : { name: file.name ?? '', base64: await fileSystem().readFile(path, 'base64') };
        } finally {
            await fileSystem().unlink(path);
        }
    },
    async save(fileName, mimeType, text) {
        const path = `${fileSystem().dirs.CacheDir}/${fileName}`;
        await fileSystem().writeFile(path, text, 'utf8');
        try {
            const options = { sourceUris: [encodeURI(`file://${path}`)], fileName, mimeType, copy: true };
            const [saved] = (await saveDocuments(options).catch(nullIfCancelled)) ?? [];
            if (saved?.error) {
                throw new Error(saved.error);
            }
            return saved !== undefined;
        } finally {
            await fileSystem().unlink(path);
        }
    },
};
