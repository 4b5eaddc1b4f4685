import type { CosmeticUpdate, RunProcedures, Tally } from '../../core/filters/cosmetic/protocol';
import type { Frame } from '../frame';
import { runLate } from '../scriptlets/scriptElements';
import { type AppliedHiding, applyHiding } from './applyHiding';

/** Keeps this frame's cosmetic rules in step with the app's, and says on request what they have done. */
export function hideElements({ bridge, onHandoff, onStart }: Frame): void {
    const data: CosmeticUpdate = {};
    let runProcedures: RunProcedures | undefined;
    let applied: AppliedHiding | undefined;

    function apply(): void {
        applied?.undo();
        applied = data.hiding ? applyHiding(data.hiding.value, data.generic?.value, runProcedures) : undefined;
    }

    /** Says what this frame has, and applies whatever it has missed. */
    async function sync(): Promise<void> {
        const { lateScript, ...update } = await bridge.call<CosmeticUpdate>('cosmetics.sync', {
            hiding: data.hiding?.version ?? null,
            generic: data.generic?.version ?? null,
            scriptlets: data.scriptlets ?? [],
        });
        if ('hiding' in update || 'generic' in update) {
            Object.assign(data, update);
            apply();
        }
        if (lateScript) {
            runLate(lateScript);
        }
    }

    function tally(): Tally {
        const scriptlets = (data.scriptlets ?? []).map((key): Tally[0] => [key, 1]);
        return [...scriptlets, ...(applied?.tally() ?? [])].filter(([, count]) => count > 0);
    }

    onHandoff('cosmetics', update => Object.assign(data, update));
    onHandoff('procedures', run => (runProcedures = run));
    onStart(() => {
        apply();
        // One at a time, or a second would ask for the scriptlets that the first is about to run.
        let syncing = sync();
        bridge.listen('cosmetics.changed', () => (syncing = syncing.then(sync, sync)));
    });
    bridge.listen('cosmetics.poll', poll => bridge.call('cosmetics.tally', { poll, tally: tally() }));
}
