import { combineReducers } from '@reduxjs/toolkit';
import { assistant } from './assistant/slice';
import { blockerReducer } from './blocker/slice';
import { downloads } from './downloads/slice';
import { launch } from './launch/slice';
import { lock } from './lock/slice';
import { notice } from './notice/slice';
import { overlay } from './overlay/slice';
import { pages, prompts, views } from './pages/slice';
import { connections, pageSearch } from './pageTools/slice';
import { picking } from './picker/slice';
import { narration } from './reader/slice';
import { settings, sites } from './settings/slice';
import { sync } from './sync/slice';
import { tabGroups, tabs } from './tabs/slice';
import { userscripts } from './userscripts/slice';

export const reducer = combineReducers({
    assistant,
    blocker: blockerReducer,
    connections: connections.reducer,
    downloads,
    launch: launch.reducer,
    lock: lock.reducer,
    narration: narration.reducer,
    notice: notice.reducer,
    overlay: overlay.reducer,
    pages: pages.reducer,
    pageSearch: pageSearch.reducer,
    picking: picking.reducer,
    prompts: prompts.reducer,
    settings: settings.reducer,
    sites: sites.reducer,
    sync: sync.reducer,
    tabGroups: tabGroups.reducer,
    tabs: tabs.reducer,
    userscripts,
    views: views.reducer,
});
