import * as v from 'valibot';
import { type Grant, powersOf } from '../../../core/userscripts/grants';
import type { Scheduler } from '../../../services/time';
import type { Web } from '../../pages';
import type { Run, Runs } from '../runs';
import type { ScriptValues, ValueStore } from '../values';

const Changes = v.array(v.tuple([v.string(), v.nullable(v.string())]));
const SETTING: Grant[] = ['setValue', 'setValues'];
const DELETING: Grant[] = ['deleteValue', 'deleteValues'];
/** A navigation registers the newest values by itself. This is for frames, which can start at any time. */
const REGISTER_AFTER_MS = 100;

export function serveValues({ setup }: Web, runs: Runs, values: ScriptValues, scheduler: Scheduler): void {
    const storeOf = ({ script, sender }: Run): ValueStore => values.of(script.id, sender.page.incognito);
    const usesValues = (run: Run): boolean => powersOf(run.grants).includes('values');
    let isRegistering = false;

    runs.handle('readValues', [], v.number(), (revision, run) => {
        const store = storeOf(run);
        return usesValues(run) && store.revision !== revision ? store.whole : null;
    });
    runs.handle('writeValues', [...SETTING, ...DELETING], Changes, (changes, run) => {
        if (changes.some(([, json]) => json !== null) && !SETTING.some(grant => run.grants.includes(grant))) {
            throw new Error('Not granted');
        }
        return values.change(run.script.id, run.sender.page.incognito, changes, run);
    });
    values.events.on('changed', (store, update, writer) => {
        runs.push(run => run !== writer && storeOf(run) === store && usesValues(run), 'values', update);
        if (!isRegistering) {
            isRegistering = true;
            scheduler.after(REGISTER_AFTER_MS, () => {
                isRegistering = false;
                void setup.applyToAll();
            });
        }
    });
}
