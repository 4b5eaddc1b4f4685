import encodeQR from 'qr';
import { appLinkOf } from '../../../src/core/address/appLink';
import { commonOriginOf } from '../../../src/core/address/editions';
import { readQrCode } from '../../../src/core/readQrCode';

const SCALE = 5;

function scanned(bytes) {
    const modules = encodeQR('-', 'raw', { encoding: 'byte', textEncoder: () => Uint8Array.from(bytes), scale: SCALE });
    return readQrCode({
        pixels: Uint8Array.from(modules.flat(), dark => (dark ? 30 : 220)),
        bytesPerRow: modules.length,
    });
}

export function sample() {
    const codes = [scanned([0x63, 0x61, 0x66, 0xc3, 0xa9]), scanned([0x63, 0x61, 0x66, 0xe9])];
    if (codes.some(text => text !== 'café')) {
        throw new Error(`A code in UTF-8 and one in Latin-1 were read as ${codes}`);
    }
    return [codes, appLinkOf('intent://scan/#Intent;scheme=zxing;end'), commonOriginOf('https://en.m.wikipedia.org')];
}
