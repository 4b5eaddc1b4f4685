import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';
import type { Crypto } from '../src/services/crypto';
import type { Files } from '../src/services/files';
import type { HttpBody, HttpHead, HttpRequest } from '../src/services/http';
import type { Secrets } from '../src/services/secrets';
import type { Database, KeyValues } from '../src/services/storage';
import type { PageViewProps, WebViewCapabilities, WebViewCommands } from '../src/services/webView';
import type { Answer, Question, QuestionKind, WebViewClient } from '../src/services/webViewClient';

/** An object's methods, called by that object's name or id. */
export type ByHandle<Methods> = {
    [Name in keyof Methods]: Methods[Name] extends (...args: infer Args) => infer Result
        ? (handle: string, ...args: Args) => Promise<Awaited<Result>>
        : never;
};

export interface Viewport {
    width: number;
    height: number;
    visible: boolean;
}

export type PageInput =
    | { kind: 'touchStart' | 'touchMove' | 'touchEnd' | 'longPress'; x: number; y: number }
    | { kind: 'wheel'; x: number; y: number; deltaX: number; deltaY: number }
    | { kind: 'key'; key: string; code: string; keyCode: number; withControl: boolean }
    | { kind: 'text'; text: string };

/** What the Node host does for the app, which runs in the developer's browser. */
export interface HostApi {
    commands: WebViewCommands;
    crypto: Omit<Crypto, 'randomHex'>;
    database: ByHandle<Database>;
    files: Omit<Files, 'pickFolder'>;
    http: ByHandle<HttpBody & { send(request: HttpRequest): HttpHead }>;
    keyValues: KeyValues;
    network: { setOnline(isOnline: boolean): Promise<void> };
    secrets: Secrets;
    views: {
        capabilities(): Promise<WebViewCapabilities>;
        mount(props: Omit<PageViewProps, 'visible'>, viewport: Viewport): Promise<void>;
        unmount(tabId: string): Promise<void>;
        resize(tabId: string, viewport: Viewport): Promise<void>;
        input(tabId: string, input: PageInput): Promise<void>;
    };
}

export interface HostFunctions {
    call(group: keyof HostApi, method: string, args: unknown[]): Promise<unknown>;
}

/** What the app does for the host. */
export interface AppFunctions extends Pick<WebViewClient, 'notify'> {
    ask<Kind extends QuestionKind>(kind: Kind, question: Question<Kind>): Promise<Answer<Kind>>;
    /** One frame of a page, as a JPEG in base64. */
    paint(tabId: string, picture: string): void;
}

export const TOKEN_PATH = '/host/token';
export const SOCKET_PATH = '/host/socket';

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
    type: 0,
    encode: value => (value instanceof ArrayBuffer ? new Uint8Array(value) : null),
    decode: bytes => new Uint8Array(bytes).buffer,
});
extensionCodec.register({
    type: 1,
    encode: value => (value instanceof Error ? encode(value.message) : null),
    decode: bytes => new Error(String(decode(bytes))),
});

/** The options that both ends of the socket give to birpc. */
export const WIRE = {
    timeout: -1,
    serialize: (value: unknown) => encode(value, { extensionCodec, ignoreUndefined: true }),
    deserialize: (bytes: ArrayBuffer) => decode(bytes, { extensionCodec }),
};
