import { blocker } from './blocker';
import { browser } from './browser';
import { common } from './common';
import { permissions } from './permissions';
import { settings } from './settings';

export const en = {
    blocker,
    browser,
    common,
    permissions,
    settings,
};
