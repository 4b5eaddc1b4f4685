import type { State } from '../types';

export function selectSyncsHistory({ sync, settings }: State): boolean {
    return sync.account !== null && settings.syncCategories.includes('history');
}
