import { DEFAULTS, type Defaults } from '../../src/constants/defaults';

/** The phone's defaults, changed so that nothing outside this machine is contacted. */
export const DEMO_DEFAULTS: Defaults = {
    settings: { ...DEFAULTS.settings, searchTemplate: 'http://search.localhost/?q=%s' },
    lists: [
        { name: 'Demo list', sourceUrl: 'http://lists.localhost/demo.txt', enabled: true },
        ...DEFAULTS.lists.map(list => ({ ...list, enabled: false })),
    ],
};
