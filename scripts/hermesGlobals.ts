// The phone's Hermes has these built in. The last command-line build, 0.12, is older than they are.
export { decode as atob, encode as btoa } from 'base-64';

export class TextEncoder {
    encode(text: string): Uint8Array {
        return Uint8Array.from(unescape(encodeURIComponent(text)), character => character.charCodeAt(0));
    }

    encodeInto(text: string, target: Uint8Array): { written: number } {
        const bytes = this.encode(text);
        target.set(bytes);
        return { written: bytes.length };
    }
}
