import type { PromptKind } from '../../runtime/prompts';
import { notice } from '../notice/slice';
import { attempt } from '../notice/thunks';
import { selectMayShow } from '../pages/selectors';
import { closeTabs } from '../tabs/thunks';
import type { Wiring } from '../types';
import { connections, pageSearch } from './slice';

/** These cannot wait for their tab to be shown. On Android a waiting dialog holds the scripts of every tab. */
const NOW_OR_NEVER: PromptKind[] = ['dialog', 'longPress'];

export function wirePageTools({ runtime, dispatch, getState, listen, t }: Wiring): void {
    const { prompts, pageTools } = runtime;
    const { finder, otherApps } = pageTools;

    connections.follow(pageTools.connections, dispatch);
    pageSearch.follow(finder, dispatch);
    otherApps.events.on('unclaimed', () => dispatch(notice.actions.shown({ text: t('pageTools.app.unclaimed') })));
    otherApps.events.on('spent', tabId => dispatch(attempt(closeTabs([tabId]))));

    listen({
        predicate: (_, now, before) => now.prompts !== before.prompts || now.tabs !== before.tabs,
        effect() {
            const { activeId } = getState().tabs;
            prompts.value
                .filter(prompt => NOW_OR_NEVER.includes(prompt.kind) && !selectMayShow(getState(), prompt))
                .forEach(prompt => prompts.answer(prompt, null));
            if (finder.value && finder.value.tabId !== activeId) {
                finder.close();
            }
        },
    });
}
