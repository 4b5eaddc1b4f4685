import { DISCONNECTED } from '../../core/sync/status';
import { createMirror } from '../mirror';

export const sync = createMirror('sync', DISCONNECTED);
