import { type FormAnswer, isAttachment } from '../../core/downloads/formAnswer';
import type { Frame } from '../frame';
import { overhear } from '../overhear';

async function postAgain(url: string, body: BodyInit, expected: FormAnswer): Promise<Blob> {
    const response = await fetch(url, { method: 'POST', body });
    const blob = await response.blob();
    const isOffered = isAttachment(response.headers.get('Content-Disposition'));
    if (!response.ok || blob.type.split(';')[0] !== expected.type || (expected.isAttachment && !isOffered)) {
        throw new Error('The form got another answer');
    }
    return blob;
}

/** Throws where `fetch` would not send the bytes that the form did. */
function bodyOf(entries: FormData, encoding: string, charset: string): BodyInit {
    const pairs = new URLSearchParams();
    entries.forEach((value, name) =>
        pairs.append(name, typeof value === 'string' ? value.replace(/\r?\n/g, '\r\n') : value.name),
    );
    const isAscii = !/%[89A-F]/.test(String(pairs));
    if (/^text\/plain$/i.test(encoding) || !(isAscii || /^utf-?8$/i.test(charset))) {
        throw new Error('The form cannot be encoded');
    }
    return /^multipart\/form-data$/i.test(encoding) ? entries : pairs;
}

/** Tells the app where each form is sent, and sends one again for its file. What was typed stays in the page. */
export function reportForms({ bridge }: Frame, handOver: (file: Blob, name: string) => Promise<void>): void {
    let submitting: SubmitEvent | null = null;
    let lastRead: FormDataEvent | null = null;

    async function report({ target, formData }: FormDataEvent, submitter?: HTMLElement | null): Promise<void> {
        // A field named "action" or "method" hides the form's property of that name.
        const setting = (name: string): string =>
            submitter?.getAttribute(`form${name}`) ?? (target as Element).getAttribute(name) ?? '';
        const { href: url } = Object.assign(document.createElement('a'), { href: setting('action') || location.href });
        const isPost = /^post$/i.test(setting('method'));
        const expected = (await bridge.call('download.form', { url, isPost })) as FormAnswer | null;
        if (expected) {
            try {
                const body = bodyOf(formData, setting('enctype'), setting('accept-charset') || document.characterSet);
                await handOver(await postAgain(url, body, expected), expected.name);
            } catch {
                await bridge.call('download.formLost', null);
            }
        }
    }

    function noteReading(event: Event): void {
        lastRead = event as FormDataEvent;
        // A script can read a form too. The browser does so once the submit event has run its course.
        if (submitting?.target === event.target && submitting.eventPhase === Event.NONE) {
            if (!submitting.defaultPrevented) {
                report(lastRead, submitting.submitter).catch(() => {});
            }
            submitting = null;
        }
    }

    addEventListener('submit', event => (submitting = event), true);
    addEventListener('formdata', noteReading, true);
    overhear(
        HTMLFormElement.prototype,
        'submit',
        (form: EventTarget) => lastRead?.target === form && report(lastRead).catch(() => {}),
    );
}
