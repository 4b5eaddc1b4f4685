// The phone's Hermes has these built in. The last command-line build, 0.12, is older than they are.
export { decode as atob, encode as btoa } from 'base-64';

// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', {
    configurable: true,
    writable: true,
    value(this: unknown[], index: number): unknown {
        return this[index < 0 ? this.length + index : index];
    },
});

export class TextEncoder {
    encode(text: string): Uint8Array {
        return Uint8Array.from(unescape(encodeURIComponent(text)), character => character.charCodeAt(0));
    }

    encodeInto(text: string, target: Uint8Array): { written: number } {
        // A benchmark's peer spends time here, so it is a plain loop.
        const bytes = /[^\0-~]/.test(text) ? unescape(encodeURIComponent(text)) : text;
        for (let i = 0; i < bytes.length; i++) {
            target[i] = bytes.charCodeAt(i);
        }
        return { written: bytes.length };
    }
}
