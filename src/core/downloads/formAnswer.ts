/** What the web view saw of a form's answer. The answer to a second sending is the file only if it is like it. */
export interface FormAnswer {
    name: string;
    type: string;
    isAttachment: boolean;
}

export function isAttachment(contentDisposition: string | null): boolean {
    return /^\s*attachment/i.test(contentDisposition ?? '');
}
