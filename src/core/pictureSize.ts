import { fromBase64 } from '@exodus/bytes/base64.js';
import { imageDimensionsFromData } from 'image-dimensions';

export interface PictureSize {
    width: number;
    height: number;
}

/** In characters of base64. Most pictures give their size at once, but a photograph's notes can come first. */
const HEAD_LENGTHS = [2048, 65_536, 1_048_576];

/** The size of the picture in a base64 data URI, which `Image.getSize` refuses on Android. Null if it states none. */
export function pictureSize(dataUri: string): PictureSize | null {
    const start = dataUri.indexOf(',') + 1;
    for (const length of HEAD_LENGTHS) {
        const [head] = dataUri.slice(start, start + length).split('=', 1);
        const size = imageDimensionsFromData(fromBase64(head.slice(0, head.length - (head.length % 4))));
        if (size?.width && size.height) {
            return { width: size.width, height: size.height };
        }
    }
    return null;
}
