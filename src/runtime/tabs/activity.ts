import { createNanoEvents } from 'nanoevents';
import * as v from 'valibot';
import type { Web } from '../pages';
import type { LivePage, Visit } from '../pages/livePage';

const FRAME_LIMIT = 64;

/** Knows which pages are in the middle of something that would end with their web view. */
export class Activity {
    readonly events = createNanoEvents<{ ended: () => void }>();
    private readonly busyFrames = new WeakMap<Visit, Set<string>>();
    /** Pop-ups that can still answer their opener, as a sign-in does. A link into a new tab cannot. */
    private readonly tiedPopups = new WeakSet<LivePage>();

    constructor(private readonly web: Pick<Web, 'bridge' | 'pages'>) {
        web.bridge.handle('page.busy', v.boolean(), (isBusy, { visit, origin, channel }) => {
            const frames = this.busyFrames.get(visit) ?? new Set();
            const frame = `${origin} ${channel}`;
            if (isBusy && frames.size < FRAME_LIMIT) {
                this.busyFrames.set(visit, frames.add(frame));
            } else if (!isBusy && frames.delete(frame)) {
                this.events.emit('ended');
            }
        });
        web.bridge.handle('page.hasOpener', v.null(), (_, { page, isMainFrame }) => {
            if (isMainFrame) {
                this.tiedPopups.add(page);
            }
        });
    }

    isBusy(page: LivePage): boolean {
        const isWaitedFor = (popup: LivePage): boolean => this.waitingOpenerOf(popup) === page;
        return (
            [page.current, page.upcoming].some(visit => this.busyFrames.get(visit)?.size) ||
            this.waitingOpenerOf(page) !== undefined ||
            this.web.pages.all().some(isWaitedFor)
        );
    }

    private waitingOpenerOf(popup: LivePage): LivePage | undefined {
        return popup.opening && this.tiedPopups.has(popup) ? this.web.pages.get(popup.opening.openerId) : undefined;
    }
}
