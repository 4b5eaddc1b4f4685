import { ANY_HOST, type ScriptHost } from '../../core/userscripts/hosts';
import type { ScriptDataRepository } from '../../storage/scriptData';
import { Watched } from '../watched';

type Ruling = ScriptHost['ruling'];

/** A link checker can contact hosts without end. Past this many, a script's oldest are forgotten. */
const CONTACTS_KEPT = 200;

/** The hosts that scripts have contacted, and the user's rulings on them. */
export class ScriptHosts extends Watched<ScriptHost[]> {
    private readonly incognito = new Map<string, Ruling>();

    constructor(private readonly repository: ScriptDataRepository) {
        super([]);
    }

    async load(): Promise<void> {
        this.set(await this.repository.loadHosts());
    }

    rulingOn(scriptId: string, host: string, incognito: boolean): Ruling {
        const on = (name: string): Ruling | undefined =>
            (incognito && this.incognito.get(`${scriptId} ${name}`)) || this.find(scriptId, name)?.ruling;
        return on(host) ?? on(ANY_HOST) ?? null;
    }

    async rule(scriptId: string, host: string, incognito: boolean, ruling: Ruling): Promise<void> {
        if (incognito) {
            this.incognito.set(`${scriptId} ${host}`, ruling);
        } else {
            await this.save([{ scriptId, host, contacted: false, ...this.find(scriptId, host), ruling }]);
        }
    }

    async noteContact(scriptId: string, host: string): Promise<void> {
        const known = this.find(scriptId, host);
        if (!known?.contacted) {
            const contacts = this.value.filter(each => each.scriptId === scriptId && each.contacted);
            const forgotten = contacts.slice(0, 1 - CONTACTS_KEPT).map(each => ({ ...each, contacted: false }));
            await this.save([...forgotten, { scriptId, host, ruling: null, ...known, contacted: true }]);
        }
    }

    /** They tell where the user has been, so they go when history does. */
    forgetContacts(): Promise<void> {
        return this.save(this.value.map(each => ({ ...each, contacted: false })));
    }

    keepOnly(scriptIds: Set<string>): void {
        this.set(this.value.filter(({ scriptId }) => scriptIds.has(scriptId)));
    }

    forgetIncognito(): void {
        this.incognito.clear();
    }

    private find(scriptId: string, host: string): ScriptHost | undefined {
        return this.value.find(each => each.scriptId === scriptId && each.host === host);
    }

    private async save(changed: ScriptHost[]): Promise<void> {
        const all = new Map([...this.value, ...changed].map(each => [`${each.scriptId} ${each.host}`, each]));
        this.set(Array.from(all.values()).filter(({ ruling, contacted }) => ruling !== null || contacted));
        await this.repository.saveHosts(changed);
    }
}
