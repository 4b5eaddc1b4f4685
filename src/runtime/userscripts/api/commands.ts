import * as v from 'valibot';
import type { Watched } from '../../watched';
import type { Run, Runs } from '../runs';

/** An entry that a script has put in a tab's menu. */
export interface ScriptCommand {
    key: string;
    tabId: string;
    scriptName: string;
    caption: string;
    closesMenu: boolean;
    run(): void;
}

const Entries = v.pipe(v.array(v.object({ caption: v.string(), closesMenu: v.boolean() })), v.maxLength(200));

/** Keeps `commands` up to date. An entry that several frames of a tab have is listed once, and runs in each. */
export function serveCommands(runs: Runs, commands: Watched<ScriptCommand[]>): void {
    const byRun = new Map<Run, ScriptCommand[]>();

    function publish(): void {
        const all = Array.from(byRun.values()).flat();
        commands.set(Array.from(new Map(all.map(command => [command.key, command])).values()));
    }

    runs.handle('commands', [], Entries, (entries, run) => {
        const { script, grants, sender } = run;
        if (run.hasEnded || !(grants.includes('registerMenuCommand') || script.header.runAt === 'context-menu')) {
            throw new Error('Not granted');
        }
        const isSibling = (other: Run): boolean => other.sender.page === sender.page && other.script.id === script.id;
        const listed = entries.map(entry => ({
            ...entry,
            key: `${sender.page.tabId} ${script.id} ${entry.caption}`,
            tabId: sender.page.tabId,
            scriptName: script.header.name,
            run: () => runs.push(isSibling, 'command', entry.caption),
        }));
        byRun.set(run, listed);
        publish();
    });
    runs.events.on('ended', run => byRun.delete(run) && publish());
}
