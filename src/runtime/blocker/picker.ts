import * as v from 'valibot';
import { hostOf } from '../../core/address/url';
import type { PickedElement, PickerCommand } from '../../core/blocker/picking';
import { withInput } from '../../core/bridge';
import { hidingRule } from '../../core/filters/cosmetic/rule';
import picker from '../../generated/picker';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
import { Watched } from '../watched';

export interface Picking {
    tabId: string;
    /** Null until the user has tapped something. */
    picked: (PickedElement & { rule: string }) | null;
}

const Picked = v.nullable(
    v.object({
        selector: v.pipe(v.string(), v.maxLength(2000)),
        canWiden: v.boolean(),
        canNarrow: v.boolean(),
        isPreviewing: v.boolean(),
    }),
);

/** Runs "Hide an element" in one tab at a time. All that the page can propose is to hide a part of its own site. */
export class ElementPicker extends Watched<Picking | null> {
    constructor(private readonly web: Web) {
        super(null);
        const stopIn = (page: LivePage): unknown => page.tabId === this.value?.tabId && this.stop();
        web.pages.events.on('committed', stopIn);
        web.pages.events.on('released', stopIn);
        web.bridge.handle('picker.picked', Picked, (picked, { page: { tabId, current }, isMainFrame }) => {
            const isExpected = isMainFrame && tabId === this.value?.tabId;
            if (isExpected && picked) {
                const rule = hidingRule(hostOf(current.origin), picked.selector);
                this.set({ tabId, picked: rule === null ? null : { ...picked, rule } });
            }
            return isExpected;
        });
    }

    /** `colour` is that of the outline, as `#rrggbb`. */
    async start(tabId: string, colour: string): Promise<void> {
        this.stop();
        this.set({ tabId, picked: null });
        await this.web.port.commands.run(tabId, withInput(picker, colour));
    }

    send(command: PickerCommand): void {
        const tabId = this.value?.tabId;
        this.web.bridge.push(({ page, isMainFrame }) => isMainFrame && page.tabId === tabId, 'picker.command', command);
    }

    stop(): void {
        this.send('stop');
        this.set(null);
    }
}
