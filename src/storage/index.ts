import type { Services } from '../services';
import { type AssistantStorage, createAssistantStorage } from './assistant';
import { BlockedCountsRepository } from './blockedCounts';
import { CustomRulesRepository } from './customRules';
import { DiagnosticsRepository } from './diagnostics';
import { DataFile } from './dataFile';
import { DownloadsRepository } from './downloads';
import { FilterListsRepository } from './filterLists';
import { BookmarksRepository } from './library/bookmarks';
import { HistoryRepository } from './library/history';
import { SiteIconsRepository } from './library/siteIcons';
import { migrate } from './migrations';
import { ScriptDataRepository } from './scriptData';
import { SettingsRepository } from './settings';
import { SitesRepository } from './sites';
import { SnapshotsRepository } from './snapshots';
import { SharedSettingsRepository } from './sync/sharedSettings';
import { SyncRepository } from './sync/sync';
import { TabsRepository } from './tabs';
import { UserscriptsRepository } from './userscripts';

export interface Storage {
    /** Has to finish before any repository is used. */
    prepare(): Promise<void>;
    assistant: AssistantStorage;
    blockedCounts: BlockedCountsRepository;
    bookmarks: BookmarksRepository;
    customRules: CustomRulesRepository;
    diagnostics: DiagnosticsRepository;
    downloads: DownloadsRepository;
    file: DataFile;
    filterLists: FilterListsRepository;
    history: HistoryRepository;
    scriptData: ScriptDataRepository;
    settings: SettingsRepository;
    sharedSettings: SharedSettingsRepository;
    siteIcons: SiteIconsRepository;
    sites: SitesRepository;
    snapshots: SnapshotsRepository;
    sync: SyncRepository;
    tabs: TabsRepository;
    userscripts: UserscriptsRepository;
}

export function createStorage({ crypto, sql, keyValues }: Pick<Services, 'crypto' | 'sql' | 'keyValues'>): Storage {
    const file = new DataFile(sql, keyValues);
    const { database } = file;
    return {
        async prepare() {
            await database.query('PRAGMA foreign_keys = ON');
            // What the user deletes is overwritten, and not merely marked as free.
            await database.query('PRAGMA secure_delete = ON');
            await migrate(database);
        },
        assistant: createAssistantStorage(database),
        blockedCounts: new BlockedCountsRepository(database),
        bookmarks: new BookmarksRepository(database),
        customRules: new CustomRulesRepository(database),
        diagnostics: new DiagnosticsRepository(database),
        downloads: new DownloadsRepository(database),
        file,
        filterLists: new FilterListsRepository(database, keyValues),
        history: new HistoryRepository(database),
        scriptData: new ScriptDataRepository(database),
        settings: new SettingsRepository(database),
        sharedSettings: new SharedSettingsRepository(database),
        siteIcons: new SiteIconsRepository(database),
        sites: new SitesRepository(database),
        snapshots: new SnapshotsRepository(sql, crypto),
        sync: new SyncRepository(database, keyValues),
        tabs: new TabsRepository(database, keyValues),
        userscripts: new UserscriptsRepository(database),
    };
}
