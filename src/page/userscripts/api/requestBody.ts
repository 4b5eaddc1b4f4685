export interface RequestBody {
    data: string;
    encoding: 'utf8' | 'base64';
    /** The Content-Type that follows from the kind of body. */
    type: string;
}

async function readAsBase64(data: BodyInit): Promise<RequestBody> {
    const response = new Response(data);
    const reader = new FileReader();
    reader.readAsDataURL(new Blob([await response.blob()]));
    await new Promise(read => (reader.onloadend = read));
    const [, base64 = ''] = String(reader.result).split(',');
    return { data: base64, encoding: 'base64', type: response.headers.get('content-type') ?? '' };
}

/** Text is handed on at once. Every other kind of body is put into bytes by the web view. */
export function encodeBody(
    data: unknown,
    isBinary: boolean,
    then: (body?: RequestBody) => void,
    fail: () => void,
): void {
    if (data === undefined || data === null) {
        then();
    } else if (typeof data === 'string' && !isBinary) {
        then({ data, encoding: 'utf8', type: 'text/plain;charset=UTF-8' });
    } else {
        const body = typeof data === 'string' ? Uint8Array.from(data, character => character.charCodeAt(0)) : data;
        readAsBase64(body as BodyInit).then(then, fail);
    }
}
