import type { Picking } from '../../runtime/blocker/picker';
import { createMirror } from '../mirror';

export const picking = createMirror<Picking | null>('picking', null);
