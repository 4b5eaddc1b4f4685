import { bare } from '../../bare';
import { absolute, type Line } from '../line';
import { bareCopy, type Callback, mapValues, NativePromise, ownOptions, parse, stringify } from '../natives';
import type { Functions } from '.';

interface OpenedTab {
    closed: boolean;
    onclose: unknown;
    close(): void;
}

export function tabFunctions(line: Line): Functions {
    const opened = bare<Record<number, OpenedTab>>({});
    let lastId = 0;

    function noteClosed(id: number): void {
        opened[id].closed = true;
        line.callBack(opened[id].onclose);
    }

    /** A boolean says whether the tab is to stay in the background. */
    function openInTab(url: string, given?: boolean | { active?: boolean; loadInBackground?: boolean }): OpenedTab {
        const id = ++lastId;
        const { active, loadInBackground } = ownOptions(typeof given === 'boolean' ? { active: !given } : given);
        const inBackground = active === undefined ? !!loadInBackground : !active;
        opened[id] = { closed: false, onclose: null, close: () => line.ask('closeOpenedTab', id) };
        line.listen('tabClosed', noteClosed);
        line.ask('openTab', { id, url: absolute(url), inBackground }, undefined, () => noteClosed(id));
        return opened[id];
    }

    const getTab = (callback: Callback): void =>
        line.ask<string>('readNote', null, json => line.callBack(callback, parse(json)));
    const getTabs = (callback: Callback): void =>
        line.ask<Record<string, string>>('readNotes', null, notes =>
            line.callBack(callback, { ...mapValues(notes, json => parse(json)) }),
        );
    const saveTab = (note: unknown, callback?: Callback): void =>
        line.ask('saveNote', stringify(bareCopy(note)), () => line.callBack(callback));

    return {
        openInTab,
        getTab: { plain: getTab, promised: () => new NativePromise(getTab) },
        getTabs: { plain: getTabs, promised: () => new NativePromise(getTabs) },
        saveTab: { plain: saveTab, promised: (note: unknown) => new NativePromise(saved => saveTab(note, saved)) },
        'window.close': () => line.ask('closeTab'),
        'window.focus': () => line.ask('focusTab'),
    };
}
