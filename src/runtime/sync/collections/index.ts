import type { Category } from '../../../core/sync/records';
import type { Services } from '../../../services';
import type { Storage } from '../../../storage';
import type { Userscripts } from '../../userscripts';
import type { Collection } from './collection';
import { bookmarkCollection, historyCollection } from './library';
import { settingsCollection, type SettingsOwners } from './settings';
import { scriptCollection } from './userscripts';

export type Collections = Record<Category, Collection>;

/** The runtimes that hold synced data in memory, and so have to be the ones that change it. */
export interface Owners extends SettingsOwners {
    userscripts: Pick<Userscripts, 'installed' | 'load'>;
}

export function createCollections(
    storage: Storage,
    owners: Owners,
    services: Pick<Services, 'clock' | 'crypto' | 'scheduler'>,
): Collections {
    return {
        bookmarks: bookmarkCollection(storage),
        history: historyCollection(storage, services),
        settings: settingsCollection(storage, owners, services),
        userscripts: scriptCollection(storage, owners.userscripts),
    };
}
