import { decodeText } from '../../../src/core/decodeText';
import { finish } from '../../../src/core/work';

export function sample() {
    return ['77u/R3LDvMOfZQ==', '//5HAHIA/AA=', ''].map(base64 => finish(decodeText(base64)));
}
