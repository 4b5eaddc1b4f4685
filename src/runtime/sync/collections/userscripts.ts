import { SCRIPT_RULES } from '../../../core/sync/rules/userscripts';
import { SyncFailure } from '../../../core/sync/status';
import type { SharedScript } from '../../../core/userscripts/script';
import type { Storage } from '../../../storage';
import type { Userscripts } from '../../userscripts';
import type { Collection } from './collection';

export function scriptCollection(
    storage: Storage,
    userscripts: Pick<Userscripts, 'installed' | 'load'>,
): Collection<SharedScript> {
    const { installed } = userscripts;
    const isUntouched = ({ id, updatedAt }: SharedScript): boolean => installed.find(id)?.updatedAt === updatedAt;
    return {
        rules: SCRIPT_RULES,
        async read() {
            const live = installed.value.map(({ id, updatedAt, source, installUrl, enabled }) => {
                return { id, updatedAt, source, installUrl, enabled };
            });
            return { records: [...live, ...(await storage.sync.tombstones('userscripts'))] };
        },
        async receive({ arrivals, removals }) {
            for (const script of removals) {
                await (isUntouched(script) && installed.remove(script.id, script.deletedAt));
            }
            for (const { before, after } of arrivals) {
                if (before && !isUntouched(before)) {
                    // Merged again, the two versions meet as rivals, and the loser is kept.
                    throw new SyncFailure('overtaken');
                }
                if (before && before.id !== after.id) {
                    await storage.userscripts.changeId(before.id, after.id);
                    await userscripts.load();
                }
                await installed.receive(after);
            }
        },
        watch: listener => installed.watch(listener),
    };
}
