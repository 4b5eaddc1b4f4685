import { notice } from '../notice/slice';
import { attempt } from '../notice/thunks';
import { overlay } from '../overlay/slice';
import type { Thunk } from '../types';

export function startPicking(colour: string): Thunk<Promise<void>> {
    return async (dispatch, getState, { runtime }) => {
        const tabId = getState().tabs.activeId;
        dispatch(overlay.actions.closed());
        await (tabId && runtime.picker.start(tabId, colour));
    };
}

/** Open pages follow a change of hiding rules by themselves, so neither this nor its undoing needs a reload. */
export function savePicked(rule: string): Thunk<Promise<void>> {
    return async (dispatch, _, { runtime, t }) => {
        await runtime.customRules.append(rule);
        runtime.picker.stop();
        const undo = (): unknown => dispatch(attempt(() => runtime.customRules.remove(rule)));
        dispatch(notice.actions.shown({ text: t('picker.saved'), action: { label: t('common.undo'), run: undo } }));
    };
}
