import { createNanoEvents } from 'nanoevents';
import * as v from 'valibot';
import type { Shell } from '../../services/shell';
import type { Web } from '../pages';
import type { Visit } from '../pages/livePage';
import type { Prompts } from '../prompts';

interface Events {
    /** From 0 to 1, at which letting go reloads the page. */
    pulled: (tabId: string, progress: number) => void;
}

const Progress = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const Pressed = v.object({
    linkUrl: v.nullable(v.pipe(v.string(), v.regex(/^(data:|[a-z][\w+.-]*:.{0,32768}$)/))),
    imageUrl: v.nullable(v.pipe(v.string(), v.regex(/^(data:|(https?|blob):.{0,32768}$)/))),
    text: v.pipe(v.string(), v.maxLength(300)),
});

/** Hears of long presses and pulls, which only a script in the page can tell from the page's own gestures. */
export class Gestures {
    readonly events = createNanoEvents<Events>();

    constructor({ bridge, port, pages }: Web, prompts: Prompts, shell: Shell) {
        const unanswered = new WeakMap<Visit, number>();
        bridge.handle('page.longPress', Pressed, (pressed, { page: { tabId, current } }) => {
            const count = (change: number): unknown => unanswered.set(current, (unanswered.get(current) ?? 0) + change);
            count(1);
            // The sheet covers the page, so a press while it is open is forged. It is never answered, which mutes the page.
            if (unanswered.get(current) === 1) {
                void prompts.ask('longPress', tabId, pressed).then(() => count(-1));
            }
        });
        bridge.handle('page.pull', Progress, (progress, { page, isMainFrame }) => {
            if (isMainFrame) {
                this.events.emit('pulled', page.tabId, progress);
            }
        });
        bridge.handle('page.refresh', v.null(), async (_, { page, isMainFrame }) => {
            if (isMainFrame) {
                shell.tick();
                await port.commands.reload(page.tabId);
            }
        });
        pages.events.on('committed', ({ tabId }) => this.events.emit('pulled', tabId, 0));
    }
}
