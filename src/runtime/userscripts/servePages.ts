import * as v from 'valibot';
import type { Surroundings, Userscripts } from '.';
import { HostAccess } from './api/access';
import { serveCommands } from './api/commands';
import { serveCookies } from './api/cookies';
import { serveDownloads } from './api/downloads';
import { serveRequests } from './api/requests';
import { serveTabs } from './api/tabs';
import { serveValues } from './api/values';
import { Injection } from './injection';
import { reloadLateFrames } from './lateFrames';
import { Runs } from './runs';

const ShortText = v.pipe(
    v.string(),
    v.transform(text => text.slice(0, 500)),
);
const Notice = v.object({ id: v.number(), text: ShortText, wantsTap: v.boolean() });

/** Gets scripts into pages, and answers what they ask. */
export function servePages(scripts: Userscripts, { services, web, prompts, downloads }: Surroundings): void {
    const { installed, values, errors, events } = scripts;
    const injection = new Injection(web, installed, values, services.crypto);
    const runs = new Runs(web, installed, injection);
    const access = new HostAccess(scripts.hosts, prompts);

    reloadLateFrames(web, installed, injection, runs);
    serveValues(web, runs, values, services.scheduler);
    serveRequests(web.port, runs, access, services.http);
    serveCookies(web.port, runs, access);
    serveDownloads(runs, access, downloads);
    serveCommands(runs, scripts.commands);
    serveTabs(web, runs, events);

    runs.handle('copy', ['setClipboard'], v.string(), text => services.sharing.copy(text));
    runs.handle('notify', ['notification'], Notice, ({ id, text, wantsTap }, run) => {
        const onTap = (): void => runs.push(each => each === run, 'noticeTapped', id);
        events.emit('notified', { scriptName: run.script.header.name, text, ...(wantsTap && { onTap }) });
    });
    runs.handle('error', [], ShortText, (message, { script, sender }) => {
        // An error can quote the page, so one from an incognito tab is not kept.
        const isCurrent = installed.find(script.id)?.header === script.header;
        if (isCurrent && !sender.page.incognito && errors.value[script.id]?.message !== message) {
            errors.set({ ...errors.value, [script.id]: { message, origin: sender.origin } });
        }
    });

    installed.watch(() => web.setup.applyToAll());
    void web.setup.applyToAll();
}
