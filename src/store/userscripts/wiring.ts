import { notice } from '../notice/slice';
import { attempt } from '../notice/thunks';
import { tabs } from '../tabs/slice';
import { activateTab, closeTabs, openTab } from '../tabs/thunks';
import type { Wiring } from '../types';
import { commands, errors, hosts, installed, review } from './slice';
import { explain } from './thunks';

export function wireUserscripts({ runtime: { userscripts }, dispatch, listen, t }: Wiring): void {
    const { events } = userscripts;

    installed.follow(userscripts.installed, dispatch);
    review.follow(userscripts.review, dispatch);
    commands.follow(userscripts.commands, dispatch);
    errors.follow(userscripts.errors, dispatch);
    hosts.follow(userscripts.hosts, dispatch);

    events.on('tabWanted', ({ tab, onOpen, onClose }) => {
        const id = dispatch(openTab(tab))?.id;
        if (id === undefined) {
            onClose();
            return;
        }
        onOpen(id);
        const stop = listen({
            predicate: action => tabs.actions.closed.match(action) && action.payload.includes(id),
            effect() {
                stop();
                onClose();
            },
        });
    });
    events.on('closeWanted', tabId => dispatch(attempt(closeTabs([tabId]))));
    events.on('focusWanted', tabId => dispatch(activateTab(tabId)));
    events.on('refused', refusal => dispatch(notice.actions.shown({ text: explain(refusal, t) })));
    events.on('notified', ({ scriptName, text, onTap }) =>
        dispatch(
            notice.actions.shown({
                text: t('userscripts.notice', { name: scriptName, text }),
                action: onTap && { label: t('common.open'), run: onTap },
            }),
        ),
    );
}
