import { assistant } from './assistant';
import { blocker } from './blocker';
import { browser } from './browser';
import { common } from './common';
import { customise } from './customise';
import { diagnostics } from './diagnostics';
import { downloads } from './downloads';
import { editor } from './editor';
import { address, bookmarks, history, library } from './library';
import { licences } from './licences';
import { lock } from './lock';
import { pageTools } from './pageTools';
import { permissions } from './permissions';
import { picker } from './picker';
import { privacy } from './privacy';
import { reader } from './reader';
import { scanner } from './scanner';
import { settings } from './settings';
import { sync } from './sync';
import { tabs } from './tabs';
import { userscripts } from './userscripts';

export const en = {
    address,
    assistant,
    blocker,
    bookmarks,
    browser,
    common,
    customise,
    diagnostics,
    downloads,
    editor,
    history,
    library,
    licences,
    lock,
    pageTools,
    permissions,
    picker,
    privacy,
    reader,
    scanner,
    settings,
    sync,
    tabs,
    userscripts,
};
