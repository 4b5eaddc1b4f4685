import type { Wiring } from '../types';
import { picking } from './slice';

export function wirePicker({ runtime, dispatch, listen }: Wiring): void {
    picking.follow(runtime.picker, dispatch);
    listen({
        predicate: (_, state) => state.picking !== null && state.picking.tabId !== state.tabs.activeId,
        effect: () => runtime.picker.stop(),
    });
}
