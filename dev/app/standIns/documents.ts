import { toBase64 } from '@exodus/bytes/base64.js';
import type { Documents } from '../../../src/services/documents';

function chooseFile(): Promise<File | undefined> {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    return new Promise(resolve => {
        input.onchange = input.oncancel = () => resolve(input.files?.[0]);
        input.click();
    });
}

/** The desktop browser's own file dialog and downloads. */
export const documents: Documents = {
    async pick(byteLimit) {
        const file = await chooseFile();
        if (!file || file.size > byteLimit) {
            return file ? 'tooLarge' : 'cancelled';
        }
        return { name: file.name, base64: toBase64(new Uint8Array(await file.arrayBuffer())) };
    },
    async save(download, type, text) {
        const href = URL.createObjectURL(new Blob([text], { type }));
        Object.assign(document.createElement('a'), { href, download }).click();
        return true;
    },
};
