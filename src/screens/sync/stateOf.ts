import type { IconName } from '../../constants/icons';
import { needsUser } from '../../core/sync/status';
import type { State } from '../../store/types';
import type { Tone } from '../../theme/palette';

export const STATE_LOOKS = {
    syncing: { icon: 'update', iconTone: 'accent' },
    synced: { icon: 'check', iconTone: 'accent' },
    idle: { icon: 'cloud', iconTone: 'muted' },
    partly: { icon: 'alert', iconTone: 'warning' },
    offline: { icon: 'offline', iconTone: 'warning' },
    unreachable: { icon: 'cloud', iconTone: 'warning' },
    overtaken: { icon: 'update', iconTone: 'warning' },
    reconnect: { icon: 'key', iconTone: 'danger' },
    refused: { icon: 'alert', iconTone: 'danger' },
    failed: { icon: 'alert', iconTone: 'danger' },
} satisfies Record<string, { icon: IconName; iconTone: Tone }>;

/** How sync stands, in one word, while there is an account. */
export function stateOf({ sync, settings }: State): keyof typeof STATE_LOOKS {
    if (sync.isSyncing) {
        return 'syncing';
    }
    if (sync.problem || needsUser(sync)) {
        return sync.problem ?? 'partly';
    }
    if (settings.syncCategories.length === 0) {
        return 'idle';
    }
    return sync.syncedAt === null ? 'syncing' : 'synced';
}
