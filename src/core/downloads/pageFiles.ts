/** The event by which the app asks the every-page script for a `blob:` or `data:` file. */
export const PAGE_FILE_EVENT = 'winnow:file';

/** A multiple of three, so that only the last piece's base64 is padded. */
export const PIECE_BYTES = 3 * 64 * 1024;

export interface FileLink {
    url: string;
    name: string;
}

export function askForPageFile(link: FileLink): string {
    return `document.dispatchEvent(new CustomEvent("${PAGE_FILE_EVENT}", { detail: ${JSON.stringify(link)} }));`;
}
