import type { ListOffer } from '../../../core/filters/list';
import type { Tombstone } from '../../../core/sync/records';
import {
    isMadeFromAddress,
    type ListRecord,
    SETTINGS_RULES,
    type SettingsRecord,
} from '../../../core/sync/rules/settings';
import { asWritten, disarm } from '../../../core/sync/trustedRules';
import type { Services } from '../../../services';
import type { Storage } from '../../../storage';
import type { CustomRules } from '../../blocker/customRules';
import type { FilterLists } from '../../blocker/lists';
import type { LiveSettings } from '../../settings';
import type { Sites } from '../../sites';
import { runInSlices } from '../../slices';
import type { Collection } from './collection';

export interface SettingsOwners {
    settings: LiveSettings;
    customRules: CustomRules;
    lists: FilterLists;
    sites: Sites;
}

function stateIn(lists: ListOffer[], sourceUrl: string): ListRecord['state'] {
    const list = lists.find(each => each.sourceUrl === sourceUrl);
    if (!list) {
        return 'absent';
    }
    return list.enabled ? 'on' : 'off';
}

/** The shared settings, custom rules, list subscriptions and allowed sites. No other setting of a site is read. */
export function settingsCollection(
    storage: Storage,
    { settings, customRules, lists, sites }: SettingsOwners,
    { clock, crypto, scheduler }: Pick<Services, 'clock' | 'crypto' | 'scheduler'>,
): Collection<SettingsRecord> {
    async function readChoices(): Promise<SettingsRecord[]> {
        const idOf = async (kind: string, address: string): Promise<string> =>
            `${kind}:${await crypto.sha256OfText(address)}`;
        const [updatedAt, all] = [clock.now(), lists.all.value];
        const records: SettingsRecord[] = [];
        for (const sourceUrl of new Set([...lists.asInstalled, ...all].map(list => list.sourceUrl))) {
            const state = stateIn(all, sourceUrl);
            if (state !== stateIn(lists.asInstalled, sourceUrl)) {
                records.push({ id: await idOf('list', sourceUrl), updatedAt, kind: 'list', sourceUrl, state });
            }
        }
        for (const [origin, overrides] of Object.entries(sites.value.saved)) {
            if (overrides?.adblock === false) {
                records.push({ id: await idOf('allowedSite', origin), updatedAt, kind: 'allowedSite', origin });
            }
        }
        return records;
    }

    /** A choice that is withdrawn goes back to what a new install has. */
    async function follow(record: SettingsRecord, isWithdrawn: boolean): Promise<void> {
        if (record.kind === 'allowedSite') {
            await sites.change(record.origin, false, { adblock: isWithdrawn });
        } else if (record.kind === 'list') {
            const state = isWithdrawn ? stateIn(lists.asInstalled, record.sourceUrl) : record.state;
            await lists.receive(record.sourceUrl, state);
        }
    }

    return {
        rules: SETTINGS_RULES,
        async read(ledger) {
            const choices = await readChoices();
            const chosen = new Set(choices.map(({ id }) => id));
            const withdrawn = ledger
                .values()
                .filter(({ id }) => isMadeFromAddress(id) && !chosen.has(id))
                .map(({ id }): Tombstone => ({ id, updatedAt: clock.now(), deleted: true }));
            const stored = [
                (await storage.sharedSettings.load()).map(asWritten),
                await storage.sync.tombstones('customRules'),
            ];
            return { records: [...stored.flat(), ...choices, ...withdrawn] };
        },
        async receive(changes) {
            const arrivals = await runInSlices(disarm(changes.arrivals, customRules.value.rules), { clock, scheduler });
            await storage.sharedSettings.receive({ ...changes, arrivals });
            await Promise.all([settings.load(), customRules.load()]);
            for (const record of changes.removals) {
                await follow(record, true);
            }
            for (const { after } of changes.arrivals) {
                await follow(after, false);
            }
        },
        watch: listener => [settings, customRules, lists.all, sites].forEach(owner => owner.watch(listener)),
    };
}
