import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { withInput } from '../../core/bridge';
import type { BlankFile, Substitute } from '../../core/filters/network/substitutes';
import posingScript from '../../generated/posingScript';
import type { RequestAnswer, ResourceRequest } from '../../services/webViewClient';

type Body = { mimeType: string } & ({ text: string } | { base64: string });

/** A second of silence, as AAC. */
const SILENT_MP4 =
    'AAAAGGZ0eXBpc29tAAAAAGlzb21tcDQxAAACHG1vb3YAAABsbXZoZAAAAAAAAAAAAAAAAAAAH0AAACAAAAEAAAEAAAAAAAAAAAAAAAABAAAA' +
    'AAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAIAAAGodHJhawAAAFx0a2hkAAAAAwAA' +
    'AAAAAAAAAAAAAQAAAAAAACAAAAAAAAAAAAAAAAAAAQAAAAABAAAAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAQAAAAAAAAAAAAAAAAAAB' +
    'RG1kaWEAAAAgbWRoZAAAAAAAAAAAAAAAAAAAH0AAACAAVcQAAAAAACFoZGxyAAAAAAAAAABzb3VuAAAAAAAAAAAAAAAAAAAAAPttaW5mAAAA' +
    'EHNtaGQAAAAAAAAAAAAAACRkaW5mAAAAHGRyZWYAAAAAAAAAAQAAAAx1cmwgAAAAAQAAAL9zdGJsAAAAW3N0c2QAAAAAAAAAAQAAAEttcDRh' +
    'AAAAAAAAAAEAAAAAAAAAAAABABAAAAAAH0AAAAAAACdlc2RzAAAAAAMZAAEABBFAFQAAAAAAAAAAAAAABQIViAYBAgAAABhzdHRzAAAAAAAA' +
    'AAEAAAAIAAAEAAAAABxzdHNjAAAAAAAAAAEAAAABAAAACAAAAAEAAAAUc3RzegAAAAAAAAAGAAAACAAAABRzdGNvAAAAAAAAAAEAAAI8AAAA' +
    'OG1kYXQAyACAI4AAyACAI4AAyACAI4AAyACAI4AAyACAI4AAyACAI4AAyACAI4AAyACAI4A=';
/** A header, and 24 ms of nothing. */
const SILENT_MP3_FRAME = '//sUwAAA'.padEnd(128, 'A');

const BLANK_FILES: Record<BlankFile, Body> & Partial<Record<Substitute, Body>> = {
    css: { mimeType: 'text/css', text: '' },
    html: { mimeType: 'text/html', text: '<!doctype html>' },
    js: { mimeType: 'text/javascript', text: ';' },
    json: { mimeType: 'application/json', text: '{}' },
    text: { mimeType: 'text/plain', text: '' },
    vast2: { mimeType: 'text/xml', text: '<VAST version="2.0"/>' },
    vast3: { mimeType: 'text/xml', text: '<VAST version="3.0"/>' },
    vast4: { mimeType: 'text/xml', text: '<VAST version="4.0"/>' },
    vmap: { mimeType: 'text/xml', text: '<vmap:VMAP xmlns:vmap="http://www.iab.net/videosuite/vmap" version="1.0"/>' },
    mp3: { mimeType: 'audio/mpeg', base64: SILENT_MP3_FRAME.repeat(8) },
    mp4: { mimeType: 'video/mp4', base64: SILENT_MP4 },
    gif: { mimeType: 'image/gif', base64: 'R0lGODlhAQABAIAAAAAAAAAAACH5BAEAAAAALAAAAAABAAEAAAICRAEAOw==' },
    png2x2: {
        mimeType: 'image/png',
        base64: 'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAQAAADYv8WvAAAAC0lEQVR42mNggAEAAAoAAewkA7kAAAAASUVORK5CYII=',
    },
    png3x2: {
        mimeType: 'image/png',
        base64: 'iVBORw0KGgoAAAANSUhEUgAAAAMAAAACCAQAAAA3fa6RAAAAC0lEQVR42mNgQAYAAA4AATo1BFYAAAAASUVORK5CYII=',
    },
    png32x32: {
        mimeType: 'image/png',
        base64: 'iVBORw0KGgoAAAANSUhEUgAAACAAAAAgCAQAAADZc7J/AAAAGElEQVR42mNgGAWjYBSMglEwCkbBKEAFAAggAAFO0dv3AAAAAElFTkSuQmCC',
    },
};

/** A harmless answer to a blocked request, which any page may read. */
export function answerWith(substitute: Substitute, { headers, method }: ResourceRequest): RequestAnswer {
    const body = BLANK_FILES[substitute] ?? { mimeType: 'text/javascript', text: withInput(posingScript, substitute) };
    return {
        action: 'respond',
        mimeType: body.mimeType,
        base64: 'text' in body ? toBase64(utf8fromString(body.text)) : body.base64,
        headers: {
            'Access-Control-Allow-Origin': headers.origin ?? '*',
            'Access-Control-Allow-Credentials': 'true',
            'Access-Control-Allow-Methods': headers['access-control-request-method'] ?? method,
            'Access-Control-Allow-Headers': headers['access-control-request-headers'] ?? '*',
            'Cross-Origin-Resource-Policy': 'cross-origin',
            'Cache-Control': 'no-store',
        },
    };
}
