import type { ReaderRequest } from '../../core/reader/article';
import { openBridge } from '../bridge';
import { extract } from '../reader/extract';
import { reveal } from '../reader/reveal';

const { ticket, place } = INPUT as ReaderRequest;
let answer: unknown = null;
try {
    answer = place ? reveal(place) : extract();
} finally {
    void openBridge().call('reader.answer', { ticket, answer });
}
