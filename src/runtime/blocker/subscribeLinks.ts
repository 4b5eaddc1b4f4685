import { offeredList } from '../../core/blocker/subscribeLink';
import type { Visit } from '../pages/livePage';
import type { Navigator } from '../pages/navigator';
import type { Prompts } from '../prompts';

/** Turns a link that offers a filter list into a question. A page gets to ask once without a tap. */
export function askAboutSubscribeLinks(navigator: Navigator, prompts: Prompts): void {
    const haveAsked = new WeakSet<Visit>();
    navigator.addRule(({ page, url, hasGesture }) => {
        const sourceUrl = offeredList(url);
        if (sourceUrl === null) {
            return null;
        }
        if (hasGesture || !haveAsked.has(page.current)) {
            haveAsked.add(page.current);
            void prompts.ask('subscribe', page.tabId, { sourceUrl });
        }
        return { action: 'refuse' };
    });
}
