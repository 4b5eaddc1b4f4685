import type { ReaderRequest } from '../../core/reader/article';
import { answerWith } from '../reader/answerWith';
import { extract } from '../reader/extract';
import { reveal } from '../reader/reveal';

answerWith(({ place }: ReaderRequest) => (place ? reveal(place) : extract()));
