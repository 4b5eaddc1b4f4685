import type { Narration } from '../../runtime/reader/narrator';
import { createMirror } from '../mirror';

export const narration = createMirror<Narration | null>('narration', null);
