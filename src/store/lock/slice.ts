import type { LockPhase } from '../../runtime/lock/appLock';
import { createMirror } from '../mirror';

export const lock = createMirror<LockPhase>('lock', 'locked');
