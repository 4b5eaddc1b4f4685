import { hostOf, isWebUrl, originOf } from '../../../core/address/url';
import { ANY_HOST, declaredHosts, isDeclared } from '../../../core/userscripts/hosts';
import type { Prompts } from '../../prompts';
import type { ScriptHosts } from '../hosts';
import type { Run } from '../runs';

/** Decides which hosts a script may contact: its page's own origin, its @connect lines, and what the user allows. */
export class HostAccess {
    /** An answer holds for as long as the document lives, so that a script in a loop asks only once. */
    private readonly answers = new WeakMap<Run, Map<string, Promise<boolean>>>();

    constructor(
        private readonly hosts: ScriptHosts,
        private readonly prompts: Prompts,
    ) {}

    /** Throws unless the script may contact this address. */
    async require(run: Run, url: string): Promise<void> {
        const host = hostOf(url);
        if (!isWebUrl(url) || !(originOf(url) === run.sender.origin || (await this.allows(run, host)))) {
            throw new Error('The script may not contact this host');
        }
        await (run.sender.page.incognito || this.hosts.noteContact(run.script.id, host));
    }

    private async allows(run: Run, host: string): Promise<boolean> {
        const { script, sender } = run;
        const declared = declaredHosts(script.header);
        const ruling = this.hosts.rulingOn(script.id, host, sender.page.incognito);
        if (ruling !== null || isDeclared(declared, host, hostOf(sender.origin))) {
            return ruling !== 'blocked';
        }
        const answers = this.answers.get(run) ?? new Map<string, Promise<boolean>>();
        const answer = answers.get(host) ?? this.ask(run, host, declared.includes(ANY_HOST));
        this.answers.set(run, answers.set(host, answer));
        return answer;
    }

    private async ask(run: Run, host: string, offersAll: boolean): Promise<boolean> {
        const { id, header } = run.script;
        const { tabId, incognito } = run.sender.page;
        const answer = await this.prompts.ask('scriptHost', tabId, { name: header.name, host, offersAll });
        if (answer !== null && answer !== 'once') {
            const ruling = answer === 'block' ? 'blocked' : 'allowed';
            await this.hosts.rule(id, answer === 'all' ? ANY_HOST : host, incognito, ruling);
            // The ruling takes over, so that revoking it holds at once.
            this.answers.get(run)?.delete(host);
        }
        return answer !== null && answer !== 'block';
    }
}
