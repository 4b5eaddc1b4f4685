import { pictureSize } from '../../../src/core/pictureSize';

export function sample() {
    const heads = ['iVBORw0KGgoAAAANSUhEUgAAAB4AAAAUAQMAAACgZR+H', '/9j/wAARCAAUAB4D', 'AAABAAEAEBAAAAEAIABoBAAA'];
    return heads.map(base64 => pictureSize(`data:image/png;base64,${base64}`));
}
