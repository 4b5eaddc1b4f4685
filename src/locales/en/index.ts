import { blocker } from './blocker';
import { browser } from './browser';
import { common } from './common';
import { customise } from './customise';
import { downloads } from './downloads';
import { editor } from './editor';
import { licences } from './licences';
import { pageTools } from './pageTools';
import { permissions } from './permissions';
import { scanner } from './scanner';
import { settings } from './settings';
import { tabs } from './tabs';

export const en = {
    blocker,
    browser,
    common,
    customise,
    downloads,
    editor,
    licences,
    pageTools,
    permissions,
    scanner,
    settings,
    tabs,
};
