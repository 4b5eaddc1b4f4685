import { createNanoEvents } from 'nanoevents';
import type { Draft, Userscript } from '../../core/userscripts/script';
import type { Services } from '../../services';
import type { Storage } from '../../storage';
import type { Downloads } from '../downloads/downloads';
import type { Web } from '../pages';
import type { Prompts } from '../prompts';
import { Watched } from '../watched';
import type { ScriptCommand } from './api/commands';
import type { ScriptEvents } from './events';
import { ScriptHosts } from './hosts';
import { InstalledScripts } from './installed';
import { offerLinkedScripts } from './links';
import { servePages } from './servePages';
import { ScriptUpdates } from './updates';
import { ScriptValues } from './values';

export interface Surroundings {
    services: Services;
    storage: Storage;
    web: Web;
    prompts: Prompts;
    downloads: Downloads;
}

/** The last error of each script since the app started, by id. */
export type ScriptErrors = Record<string, { message: string; origin: string } | undefined>;

const LOOK_FOR_DUE_EVERY_MS = 3600_000;

/** All that there is to userscripts. The part that serves pages is not loaded until there is a script. */
export class Userscripts {
    readonly installed: InstalledScripts;
    readonly updates: ScriptUpdates;
    readonly values: ScriptValues;
    readonly hosts: ScriptHosts;
    /** The code that the user is being asked to confirm. */
    readonly review = new Watched<Draft | null>(null);
    readonly commands = new Watched<ScriptCommand[]>([]);
    readonly errors = new Watched<ScriptErrors>({});
    readonly events = createNanoEvents<ScriptEvents>();
    private isServing = false;

    constructor(private readonly surroundings: Surroundings) {
        const { services, storage, web } = surroundings;
        this.installed = new InstalledScripts(storage.userscripts, services);
        this.updates = new ScriptUpdates(this.installed, services);
        this.values = new ScriptValues(storage.scriptData);
        this.hosts = new ScriptHosts(storage.scriptData);

        offerLinkedScripts(web, this, services);
        this.installed.watch((scripts, before) => this.follow(scripts, before));
        web.pages.events.on('incognitoEnded', () => {
            this.values.forgetIncognito();
            this.hosts.forgetIncognito();
        });
    }

    async load(): Promise<void> {
        await this.installed.load();
        if (this.installed.value.length > 0) {
            await Promise.all([this.values.load(), this.hosts.load()]);
        }
    }

    /** Looks for updates whenever a check is due, for as long as the app runs. Resolves after the first look. */
    keepChecking(): Promise<void> {
        const { logger, network, scheduler, shell } = this.surroundings.services;
        const checkDue = (): Promise<void> =>
            this.updates.checkDue().catch(error => logger.error('Scripts could not be checked for updates', error));
        const checkNowAndLater = (): Promise<void> => {
            scheduler.after(LOOK_FOR_DUE_EVERY_MS, checkNowAndLater);
            return checkDue();
        };
        network.onChange(checkDue);
        shell.onForegroundChange(inForeground => inForeground && checkDue());
        return checkNowAndLater();
    }

    private follow(scripts: Userscript[], before: Userscript[]): void {
        const ids = new Set(scripts.map(script => script.id));
        const oldHeaders = new Set(before.map(script => script.header));
        const unchanged = scripts.filter(script => oldHeaders.has(script.header));
        this.errors.set(Object.fromEntries(unchanged.map(({ id }) => [id, this.errors.value[id]])));
        this.values.keepOnly(ids);
        this.hosts.keepOnly(ids);
        if (scripts.length > 0 && !this.isServing) {
            this.isServing = true;
            servePages(this, this.surroundings);
        }
    }
}
