import { blocker } from './blocker';
import { browser } from './browser';
import { common } from './common';
import { customise } from './customise';
import { editor } from './editor';
import { permissions } from './permissions';
import { settings } from './settings';
import { tabs } from './tabs';

export const en = {
    blocker,
    browser,
    common,
    customise,
    editor,
    permissions,
    settings,
    tabs,
};
