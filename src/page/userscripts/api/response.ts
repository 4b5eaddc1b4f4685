import type { ResponseHead } from '../../../core/userscripts/protocol';

import { fromBase64, textDecoder, toBuffer } from '../bytes';
import { parse } from '../natives';

/** The phone's HTTP client gives no reason phrase, and HTTP/2 has none. Scripts do test for the first of these. */
const STATUS_TEXTS: Record<number, string> = {
    200: 'OK',
    201: 'Created',
    204: 'No Content',
    400: 'Bad Request',
    401: 'Unauthorized',
    403: 'Forbidden',
    404: 'Not Found',
    429: 'Too Many Requests',
    500: 'Internal Server Error',
};

function orNull<Result>(make: () => Result): Result | null {
    try {
        return make();
    } catch {
        return null;
    }
}

/** A page that demands Trusted Types lets only a policy's word be parsed. */
function vouchedFor(markup: string): string {
    type Factory = { createPolicy(name: string, rules: object): { createHTML(markup: string): string } };
    const factory = (window as { trustedTypes?: Factory }).trustedTypes;
    return factory?.createPolicy('userscript', { createHTML: String }).createHTML(markup) ?? markup;
}

/** A response as it arrives, and the forms in which a script is shown it. */
export class IncomingResponse {
    private head: ResponseHead | null = null;

    private contentType = '';
    private decode = textDecoder();
    /** The text so far, or for a binary type one character for each byte. */
    private content = '';
    private loaded = 0;
    private response: unknown = null;
    private stream: ReadableStreamDefaultController | null = null;
    private readonly isBinary: boolean;

    constructor(
        private readonly type: string,
        private readonly mimeType: string | undefined,
    ) {
        this.isBinary = type === 'arraybuffer' || type === 'blob' || type === 'stream';
        if (type === 'stream') {
            this.response = new ReadableStream({ start: controller => (this.stream = controller) });
        }
    }

    begin(head: ResponseHead): void {
        this.head = head;
        this.contentType = this.mimeType ?? head.contentType;
        this.decode = textDecoder(/charset=["']?([\w:.-]+)/i.exec(`${this.mimeType};${head.contentType}`)?.[1]);
    }

    append(base64: string): void {
        const binary = fromBase64(base64);
        this.loaded += binary.length;
        if (this.stream) {
            // The script may have cancelled its reading.
            orNull(() => this.stream?.enqueue(new Uint8Array(toBuffer(binary))));
        } else if (binary !== '') {
            this.content += this.isBinary ? binary : this.decode(binary);
        }
    }

    end(isWhole: boolean): void {
        if (this.stream) {
            orNull(() => (isWhole ? this.stream?.close() : this.stream?.error(new Error('The request failed'))));
        } else if (isWhole) {
            this.content += this.isBinary ? '' : this.decode('');
            this.response = this.parsed();
        } else {
            this.head = null;
            this.content = '';
        }
    }

    /** What a callback is given. */
    snapshot(readyState: number, extra: object): object {
        const { head, content, loaded } = this;
        const status = head?.status ?? 0;
        const total = head?.size ?? 0;
        const asDocument = (): unknown => (this.type === 'document' ? this.response : this.asDocument());
        return {
            readyState,
            status,
            statusText: STATUS_TEXTS[status] ?? '',
            finalUrl: head?.url,
            responseURL: head?.url,
            responseHeaders: head?.headers ?? '',
            response: this.type === 'text' ? content : this.response,
            responseText: this.isBinary ? null : content,
            get responseXML() {
                return asDocument();
            },
            loaded,
            total,
            lengthComputable: total > 0,
            ...extra,
        };
    }

    private parsed(): unknown {
        switch (this.type) {
            case 'arraybuffer':
                return toBuffer(this.content);
            case 'blob':
                return new Blob([toBuffer(this.content)], { type: this.contentType });
            case 'json':
                return orNull(() => parse(this.content));
            case 'document':
                return this.asDocument();
            default:
                return this.content;
        }
    }

    private asDocument(): Document | null {
        const type = /[/+]xml/.test(this.contentType) ? 'text/xml' : 'text/html';
        const read = (markup: string): Document => new DOMParser().parseFromString(markup, type);
        return this.isBinary
            ? null
            : (orNull(() => read(this.content)) ?? orNull(() => read(vouchedFor(this.content))));
    }
}
