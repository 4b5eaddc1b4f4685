import type { Services } from '../../services';
import type { Web } from '../pages';
import type { Prompts } from '../prompts';
import type { LiveSettings } from '../settings';
import type { Sites } from '../sites';
import { Connections } from './connections';
import { keepDesktopMode } from './desktopMode';
import { answerDialogs } from './dialogs';
import { Finder } from './finder';
import { Gestures } from './gestures';
import { OtherApps } from './otherApps';
import { answerSignIns } from './signIns';

/** What a browser does for any page, beyond showing it. */
export interface PageTools {
    connections: Connections;
    finder: Finder;
    gestures: Gestures;
    otherApps: OtherApps;
}

interface Parts {
    web: Web;
    prompts: Prompts;
    settings: LiveSettings;
    sites: Sites;
    services: Pick<Services, 'shell'>;
}

/** To be called after all other navigation rules are added: a load that is begun anew has to have passed them. */
export function createPageTools({ web, prompts, settings, sites, services }: Parts): PageTools {
    answerDialogs(web, prompts);
    answerSignIns(web, prompts);
    keepDesktopMode(web, sites);
    web.setup.add({ options: () => ({ textZoom: settings.value.textZoom }) });
    return {
        connections: new Connections(web),
        finder: new Finder(web),
        gestures: new Gestures(web, prompts, services.shell),
        otherApps: new OtherApps(web, prompts, services.shell),
    };
}
