import type { PictureRequest } from '../../core/reader/article';
import { answerWith } from '../reader/answerWith';

const LONGEST_SIDE = 1000;

// The canvas refuses a picture from another origin, and the answer is then null.
answerWith(({ src }: PictureRequest) => {
    const image = Array.from(document.images).find(({ currentSrc }) => currentSrc === src);
    if (!image?.naturalWidth) {
        return null;
    }
    const scale = LONGEST_SIDE / Math.max(image.naturalWidth, image.naturalHeight);
    const canvas = document.createElement('canvas');
    canvas.width = image.naturalWidth * scale;
    canvas.height = image.naturalHeight * scale;
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/webp');
});
