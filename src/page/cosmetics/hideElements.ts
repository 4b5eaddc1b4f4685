import type { CosmeticUpdate } from '../../core/bridge';
import { hasName } from '../../core/filters/cosmetic/nameTable';
import type { Frame } from '../frame';
import { HidingSheet } from './hidingSheet';
import { surveyNames } from './survey';

/** Applies the `##` rules to this frame. */
export function hideElements({ bridge, onHandoff, onStart }: Frame): void {
    const sheet = new HidingSheet();
    const data: CosmeticUpdate = {};
    let stopSurvey: (() => void) | undefined;

    function apply(): void {
        stopSurvey?.();
        sheet.clear();
        if (!data.hiding) {
            return;
        }
        const { selectors, usesNames, exceptNames } = data.hiding.value;
        const tables = (usesNames && data.names?.value) || [];
        sheet.hide(selectors);
        stopSurvey = surveyNames(names =>
            sheet.hide(names.filter(name => tables.some(table => hasName(table, name)) && !exceptNames.includes(name))),
        );
    }

    /** Says what this frame has, and applies whatever it has missed. */
    async function sync(): Promise<void> {
        const versions = { hiding: data.hiding?.version ?? null, names: data.names?.version ?? null };
        const update = await bridge.call<CosmeticUpdate>('cosmetics.sync', versions);
        if ('hiding' in update || 'names' in update) {
            Object.assign(data, update);
            apply();
        }
    }

    onHandoff('cosmetics', update => Object.assign(data, update));
    onStart(() => {
        apply();
        void sync();
    });
    bridge.listen('cosmetics.changed', sync);
}
