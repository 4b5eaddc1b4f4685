import type { Errand } from '../store/assistant/asking';

/** Each screen, and what it is opened with. */
export type Routes = {
    AddressTest: undefined;
    AllowedSites: undefined;
    AppLock: undefined;
    Blocker: undefined;
    Bookmarks: { folderId: string } | undefined;
    Browser: undefined;
    Chats: undefined;
    ClearData: { site: string } | undefined;
    ClearOnExit: undefined;
    CustomRules: undefined;
    Diagnostics: undefined;
    DownloadRules: undefined;
    Downloads: undefined;
    EditBookmark: { id: string };
    FilterList: { id: string };
    History: undefined;
    Licence: { index: number };
    Licences: undefined;
    Layout: { setting: 'toolbar' | 'menu' | 'linkMenu' };
    ListCatalogue: undefined;
    Model: { id?: string; errand?: Errand; lacksKey?: boolean };
    Models: { errand?: Errand };
    MoveBookmark: { id: string };
    NewTabEditor: undefined;
    Protections: undefined;
    Prompt: { id?: string };
    Prompts: undefined;
    Reader: { tabId: string; aloud: boolean };
    Requests: undefined;
    Scanner: undefined;
    Script: { scriptId: string };
    ScriptEditor: { scriptId?: string };
    ScriptValue: { scriptId: string; valueKey: string };
    SearchEngine: undefined;
    Settings: undefined;
    SiteList: undefined;
    SiteSettings: { origin: string; incognito: boolean };
    Sync: undefined;
    Tabs: undefined;
    Userscripts: undefined;
};

declare global {
    namespace ReactNavigation {
        interface RootParamList extends Routes {}
    }
}
