import type { Defaults } from '../constants/defaults';
import type { Services } from '../services';
import type { Storage } from '../storage';
import { type Assistant, createAssistant } from './assistant';
import { Blocker, platformOf } from './blocker/blocker';
import { Cosmetics } from './blocker/cosmetics';
import { CustomRules } from './blocker/customRules';
import { listCompiler } from './blocker/listCompiler';
import { FilterLists } from './blocker/lists';
import { keepListsFresh } from './blocker/listUpdates';
import { applyNetworkRules } from './blocker/networkRules';
import { ElementPicker } from './blocker/picker';
import { Reports } from './blocker/reports';
import { ruleSuspects } from './blocker/ruleSuspects';
import { askAboutSubscribeLinks } from './blocker/subscribeLinks';
import { Troubleshooter } from './blocker/troubleshooter';
import { WeeklyCount } from './blocker/weeklyCount';
import { Diagnostics } from './diagnostics';
import { createDownloading, type Downloading } from './downloads';
import { SiteIcons } from './library/siteIcons';
import { Visits } from './library/visits';
import { AppLock } from './lock/appLock';
import { Switcher } from './lock/switcher';
import { createWeb, type Web } from './pages';
import { createPageTools, type PageTools } from './pageTools';
import { createPrivacy, type Privacy } from './privacy';
import { Prompts } from './prompts';
import { Narrator } from './reader/narrator';
import { Reader } from './reader/reader';
import { LiveSettings } from './settings';
import { Sites } from './sites';
import { Sync } from './sync/sync';
import { Activity } from './tabs/activity';
import { Keepsakes } from './tabs/keepsakes';
import { Userscripts } from './userscripts';

/** What goes on whether or not a screen is mounted. */
export interface Runtime extends Downloading {
    /** Loads all that the first page depends on. No page may load before it has finished. */
    start(): Promise<void>;
    /** Begins what can wait until the first screen shows. Each job succeeds or fails by itself. */
    catchUp(): Promise<unknown>[];
    activity: Activity;
    assistant: Assistant;
    blocker: Blocker;
    cosmetics: Cosmetics;
    customRules: CustomRules;
    diagnostics: Diagnostics;
    keepsakes: Keepsakes;
    lists: FilterLists;
    lock: AppLock;
    narrator: Narrator;
    pageTools: PageTools;
    picker: ElementPicker;
    privacy: Privacy;
    prompts: Prompts;
    reader: Reader;
    reports: Reports;
    settings: LiveSettings;
    siteIcons: SiteIcons;
    sites: Sites;
    switcher: Switcher;
    sync: Sync;
    troubleshooter: Troubleshooter;
    userscripts: Userscripts;
    visits: Visits;
    web: Web;
    weeklyCount: WeeklyCount;
}

export function createRuntime(services: Services, storage: Storage, defaults: Defaults): Runtime {
    const settings = new LiveSettings(storage.settings, services.clock, defaults.settings);
    const sites = new Sites(storage.sites, services.clock);
    const prompts = new Prompts();
    const switcher = new Switcher(services.curtain);
    const web = createWeb(services, sites, prompts);
    settings.watch(() => web.setup.applyToAll());

    const compile = listCompiler(services, () => platformOf(web));
    const customRules = new CustomRules(storage.customRules, services.clock, compile);
    const lists = new FilterLists(storage, services, compile, customRules, defaults.lists);
    askAboutSubscribeLinks(web.navigator, prompts);

    const reports = new Reports(web.pages, services.scheduler);
    const blocker = new Blocker(web, lists, reports, settings, sites, services);
    applyNetworkRules(web, blocker, reports, services.clock);
    const cosmetics = new Cosmetics(web, blocker, services);
    const privacy = createPrivacy(web, settings, sites);
    web.port.answer('request', request => {
        const page = request.tabId === null ? undefined : web.pages.get(request.tabId);
        if (request.tabId !== null && !page) {
            return { action: 'block' };
        }
        return page && request.isMainFrame ? web.navigator.judgeDocument(page, request) : blocker.judge(request, page);
    });
    const assistant = createAssistant(services, storage.assistant, web.pages);
    const downloading = createDownloading(services, storage, web, prompts, settings, sites);
    const userscripts = new Userscripts({ services, storage, web, prompts, downloads: downloading.downloads });
    const sync = new Sync(storage, { settings, sites, customRules, lists, userscripts }, services);

    return {
        ...downloading,
        async start() {
            await Promise.all([storage.prepare(), web.port.open()]);
            // A crash can leave an incognito profile on the disk.
            await Promise.all([
                settings.load(),
                sites.load(),
                userscripts.load(),
                lists.load().then(() => blocker.start()),
                web.port.commands.wipeProfiles(),
            ]);
        },
        catchUp: () => [
            assistant.load(),
            downloading.downloads.load(),
            blocker.settled(),
            lists.mendDamaged(),
            keepListsFresh(lists, settings, services),
            userscripts.keepChecking(),
            sync.start(),
        ],
        activity: new Activity(web),
        assistant,
        blocker,
        cosmetics,
        customRules,
        diagnostics: new Diagnostics(storage.diagnostics, services),
        keepsakes: new Keepsakes(web, storage.tabs),
        lists,
        lock: new AppLock(services, settings, switcher),
        narrator: new Narrator(services.speech, settings, web.pages),
        pageTools: createPageTools({ web, prompts, settings, sites, services }),
        picker: new ElementPicker(web),
        privacy,
        prompts,
        reader: new Reader(web, services),
        reports,
        settings,
        siteIcons: new SiteIcons(storage, blocker, services),
        sites,
        switcher,
        sync,
        troubleshooter: new Troubleshooter(web, [
            ruleSuspects({ blocker, cosmetics, customRules, reports }),
            privacy.suspects,
        ]),
        userscripts,
        visits: new Visits(web, storage.history, services),
        web,
        weeklyCount: new WeeklyCount(storage.blockedCounts, services, reports),
    };
}
