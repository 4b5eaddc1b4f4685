import type { Http, HttpHead } from '../services/http';
import NativeHttp from './specs/NativeWinnowHttp';

/** iOS joins repeated Set-Cookie headers by commas, which their dates also contain. */
const BETWEEN_COOKIES = /, (?=[^\s;,=]+=)/g;

function withCookiesApart({ status, headers }: HttpHead): HttpHead {
    const cookies = headers['set-cookie']?.replace(BETWEEN_COOKIES, '\n');
    return { status, headers: cookies ? { ...headers, 'set-cookie': cookies } : headers };
}

export function createHttp(): Http {
    let lastId = 0;
    return {
        send(request) {
            const id = String(++lastId);
            return {
                head: NativeHttp.send(id, request).then(head => withCookiesApart(head as HttpHead)),
                readText: () => NativeHttp.readText(id),
                readBase64: () => NativeHttp.readBase64(id),
                writeTo: (path, offset, limit) => NativeHttp.writeTo(id, path, offset, limit),
                close: () => NativeHttp.close(id),
            };
        },
    };
}
