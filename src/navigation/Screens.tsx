import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ChatsScreen } from '../screens/assistant/ChatsScreen';
import { ModelScreen } from '../screens/assistant/models/ModelScreen';
import { ModelsScreen } from '../screens/assistant/models/ModelsScreen';
import { PromptScreen } from '../screens/assistant/prompts/PromptScreen';
import { PromptsScreen } from '../screens/assistant/prompts/PromptsScreen';
import { BlockerScreen } from '../screens/blocker/BlockerScreen';
import { FilterListScreen } from '../screens/blocker/lists/FilterListScreen';
import { ListCatalogueScreen } from '../screens/blocker/lists/ListCatalogueScreen';
import { RequestsScreen } from '../screens/blocker/report/RequestsScreen';
import { AddressTestScreen } from '../screens/blocker/rules/AddressTestScreen';
import { AllowedSitesScreen } from '../screens/blocker/rules/AllowedSitesScreen';
import { CustomRulesScreen } from '../screens/blocker/rules/CustomRulesScreen';
import { BookmarksScreen } from '../screens/bookmarks/BookmarksScreen';
import { EditBookmarkScreen } from '../screens/bookmarks/EditBookmarkScreen';
import { MoveBookmarkScreen } from '../screens/bookmarks/MoveBookmarkScreen';
import { BrowserScreen } from '../screens/browser/BrowserScreen';
import { LayoutScreen } from '../screens/customise/LayoutScreen';
import { NewTabEditorScreen } from '../screens/customise/NewTabEditorScreen';
import { DiagnosticsScreen } from '../screens/diagnostics/DiagnosticsScreen';
import { DownloadRulesScreen } from '../screens/downloads/DownloadRulesScreen';
import { DownloadsScreen } from '../screens/downloads/DownloadsScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { LicenceScreen } from '../screens/licences/LicenceScreen';
import { LicencesScreen } from '../screens/licences/LicencesScreen';
import { AppLockScreen } from '../screens/lock/AppLockScreen';
import { ClearDataScreen } from '../screens/privacy/clear/ClearDataScreen';
import { ClearOnExitScreen } from '../screens/privacy/clear/ClearOnExitScreen';
import { ProtectionsScreen } from '../screens/privacy/ProtectionsScreen';
import { SiteListScreen } from '../screens/privacy/sites/SiteListScreen';
import { SiteSettingsScreen } from '../screens/privacy/sites/SiteSettingsScreen';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import type { Routes } from '../screens/routes';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { SearchEngineScreen } from '../screens/settings/SearchEngineScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { TabsScreen } from '../screens/tabs/TabsScreen';
import { ScriptScreen } from '../screens/userscripts/detail/ScriptScreen';
import { ScriptValueScreen } from '../screens/userscripts/detail/ScriptValueScreen';
import { ScriptEditorScreen } from '../screens/userscripts/ScriptEditorScreen';
import { UserscriptsScreen } from '../screens/userscripts/UserscriptsScreen';

const Stack = createNativeStackNavigator<Routes>();

/** The stack. Metro inlines each import where it is used, so a screen behind `getComponent` loads when first opened. */
export function Screens(): ReactElement {
    return (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Browser" component={BrowserScreen} />
            <Stack.Screen name="AddressTest" getComponent={() => AddressTestScreen} />
            <Stack.Screen name="AllowedSites" getComponent={() => AllowedSitesScreen} />
            <Stack.Screen name="AppLock" getComponent={() => AppLockScreen} />
            <Stack.Screen name="Blocker" getComponent={() => BlockerScreen} />
            <Stack.Screen name="Bookmarks" getComponent={() => BookmarksScreen} />
            <Stack.Screen name="Chats" getComponent={() => ChatsScreen} />
            <Stack.Screen name="ClearData" getComponent={() => ClearDataScreen} />
            <Stack.Screen name="ClearOnExit" getComponent={() => ClearOnExitScreen} />
            <Stack.Screen name="CustomRules" getComponent={() => CustomRulesScreen} />
            <Stack.Screen name="Diagnostics" getComponent={() => DiagnosticsScreen} />
            <Stack.Screen name="DownloadRules" getComponent={() => DownloadRulesScreen} />
            <Stack.Screen name="Downloads" getComponent={() => DownloadsScreen} />
            <Stack.Screen name="EditBookmark" getComponent={() => EditBookmarkScreen} />
            <Stack.Screen name="FilterList" getComponent={() => FilterListScreen} />
            <Stack.Screen name="History" getComponent={() => HistoryScreen} />
            <Stack.Screen name="Licence" getComponent={() => LicenceScreen} />
            <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
            <Stack.Screen name="Layout" getComponent={() => LayoutScreen} />
            <Stack.Screen name="ListCatalogue" getComponent={() => ListCatalogueScreen} />
            <Stack.Screen name="Model" getComponent={() => ModelScreen} />
            <Stack.Screen name="Models" getComponent={() => ModelsScreen} />
            <Stack.Screen name="MoveBookmark" getComponent={() => MoveBookmarkScreen} />
            <Stack.Screen name="NewTabEditor" getComponent={() => NewTabEditorScreen} />
            <Stack.Screen name="Protections" getComponent={() => ProtectionsScreen} />
            <Stack.Screen name="Prompt" getComponent={() => PromptScreen} />
            <Stack.Screen name="Prompts" getComponent={() => PromptsScreen} />
            <Stack.Screen name="Reader" getComponent={() => ReaderScreen} />
            <Stack.Screen name="Requests" getComponent={() => RequestsScreen} />
            <Stack.Screen name="Scanner" getComponent={() => ScannerScreen} />
            <Stack.Screen name="Script" getComponent={() => ScriptScreen} />
            <Stack.Screen name="ScriptEditor" getComponent={() => ScriptEditorScreen} />
            <Stack.Screen name="ScriptValue" getComponent={() => ScriptValueScreen} />
            <Stack.Screen name="SearchEngine" getComponent={() => SearchEngineScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="SiteList" getComponent={() => SiteListScreen} />
            <Stack.Screen name="SiteSettings" getComponent={() => SiteSettingsScreen} />
            <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
            <Stack.Screen name="Tabs" getComponent={() => TabsScreen} />
            <Stack.Screen name="Userscripts" getComponent={() => UserscriptsScreen} />
        </Stack.Navigator>
    );
}
