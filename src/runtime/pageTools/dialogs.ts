import { originOf } from '../../core/address/url';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
import type { Prompts } from '../prompts';

const MESSAGE_LIMIT = 3000;
/** Higher, since some pages use a prompt's field to hand over text for copying. */
const TEXT_LIMIT = 30_000;

/** Shows a page's alerts and questions. From the second on they can be silenced, until the tab leaves the site. */
export function answerDialogs({ port, pages }: Web, prompts: Prompts): void {
    // Kept by origin and not by visit, or a page could start afresh by reloading itself.
    const records = new WeakMap<LivePage, { origin: string; shown: number; isSilenced: boolean }>();
    pages.events.on('committed', page => records.get(page)?.origin === page.current.origin || records.delete(page));

    port.answer('dialog', async ({ tabId, url, type, message, text }) => {
        const page = pages.get(tabId);
        // A page that may not ask cannot hold the user back either.
        const unasked = { allow: type === 'beforeunload', text: '' };
        if (!page || records.get(page)?.isSilenced) {
            return unasked;
        }
        const record = records.get(page) ?? { origin: page.current.origin, shown: 0, isSilenced: false };
        records.set(page, record);
        const answer = await prompts.ask('dialog', tabId, {
            origin: originOf(url.replace(/^blob:/, '')),
            type,
            message: message.slice(0, MESSAGE_LIMIT),
            text: text.slice(0, TEXT_LIMIT),
            canSilence: ++record.shown > 1,
        });
        if (answer === 'silence') {
            record.isSilenced = true;
            return unasked;
        }
        return { allow: answer !== null, text: answer?.text ?? '' };
    });
}
