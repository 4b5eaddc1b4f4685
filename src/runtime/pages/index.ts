import type { Services } from '../../services';
import type { Prompts } from '../prompts';
import type { Sites } from '../sites';
import { PageBridge } from './bridge';
import { LivePages } from './livePages';
import { Navigator } from './navigator';
import { answerPermissions } from './permissions';
import { Popups } from './popups';
import { WebViewPort } from './port';
import { PageSetup } from './setup';

/** The parts through which features take a hand in pages. */
export interface Web {
    port: WebViewPort;
    pages: LivePages;
    setup: PageSetup;
    navigator: Navigator;
    popups: Popups;
    bridge: PageBridge;
}

export function createWeb(services: Services, sites: Sites, prompts: Prompts): Web {
    const port = new WebViewPort(services);
    const pages = new LivePages(port);
    const setup = new PageSetup(port, pages, sites);
    const bridge = new PageBridge(port, pages, services);
    const navigator = new Navigator({ port, pages, setup, bridge, scheduler: services.scheduler });
    const popups = new Popups(port, pages, navigator, sites, services.scheduler);

    answerPermissions({ port, pages, bridge, setup, sites, prompts, system: services.permissions });
    pages.events.on('committed', page => prompts.withdraw(page.tabId));
    pages.events.on('released', page => prompts.withdraw(page.tabId));
    pages.events.on('released', page => port.endDocument(page.tabId));
    pages.events.on('incognitoEnded', () => sites.forgetIncognito());
    port.on('requestTimedOut', () => services.logger.error('A request was blocked for want of an answer'));

    return { port, pages, setup, navigator, popups, bridge };
}
