import type { Emitter } from 'nanoevents';
import * as v from 'valibot';
import { isWebUrl } from '../../../core/address/url';
import type { Web } from '../../pages';
import type { LivePage } from '../../pages/livePage';
import type { ScriptEvents } from '../events';
import type { Run, Runs } from '../runs';
import { Destination } from './requests';

const Opening = v.object({ id: v.number(), url: v.pipe(Destination, v.check(isWebUrl)), inBackground: v.boolean() });
const Note = v.pipe(v.string(), v.maxLength(1_000_000));
/** A script that opens tabs in a loop is stopped with this many open. */
const OPEN_TABS_PER_RUN = 50;

/** Opening, closing and showing tabs, and the note that a script can keep for each. */
export function serveTabs({ pages, port }: Web, runs: Runs, events: Emitter<ScriptEvents>): void {
    const notes = new WeakMap<LivePage, Map<string, string>>();
    const opened = new WeakMap<Run, Map<number, () => void>>();

    runs.handle('openTab', ['openInTab'], Opening, ({ id, url, inBackground }, run) => {
        const closers = opened.get(run) ?? new Map<number, () => void>();
        if (closers.size >= OPEN_TABS_PER_RUN) {
            throw new Error('Too many tabs');
        }
        const { tabId: openerId, incognito } = run.sender.page;
        events.emit('tabWanted', {
            tab: { url, inBackground, openerId, incognito },
            onOpen: tabId =>
                opened.set(
                    run,
                    closers.set(id, () => events.emit('closeWanted', tabId)),
                ),
            onClose() {
                closers.delete(id);
                runs.push(each => each === run, 'tabClosed', id);
            },
        });
    });
    runs.handle('closeOpenedTab', ['openInTab'], v.number(), (id, run) => opened.get(run)?.get(id)?.());
    runs.handle('closeTab', ['window.close'], v.null(), (_, run) => events.emit('closeWanted', run.sender.page.tabId));
    runs.handle('focusTab', ['window.focus'], v.null(), (_, run) => events.emit('focusWanted', run.sender.page.tabId));

    runs.handle('saveNote', ['saveTab'], Note, (json, { script, sender: { page } }) => {
        notes.set(page, (notes.get(page) ?? new Map<string, string>()).set(script.id, json));
    });
    runs.handle('readNote', ['getTab'], v.null(), (_, run) => notes.get(run.sender.page)?.get(run.script.id) ?? '{}');
    runs.handle('readNotes', ['getTabs'], v.null(), (_, { script, sender }) => {
        const alike = pages.all().filter(page => page.profile === sender.page.profile);
        return Object.fromEntries(alike.map(page => [page.tabId, notes.get(page)?.get(script.id)]));
    });

    // WebKit has no event by which a page could learn of this by itself.
    port.on('historyChanged', ({ tabId }) =>
        runs.push(run => run.sender.page.tabId === tabId && run.grants.includes('window.onurlchange'), 'moved'),
    );
}
