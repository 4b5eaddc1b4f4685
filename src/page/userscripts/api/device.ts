import { bare } from '../../bare';
import { absolute, type Line } from '../line';
import { type Callback, mapValues, ownOptions } from '../natives';
import type { Functions } from '.';
import { type Abortable, abortablePromise, type Callbacks, type Settle } from './transfer';

interface Notification extends Callbacks<'click' | 'done'> {
    text?: string;
    title?: string;
}

interface Download extends Callbacks<'load' | 'error' | 'progress' | 'timeout'> {
    url: string | Blob;
    name?: string;
    headers?: Record<string, unknown>;
    timeout?: number;
}

function notifier(line: Line): Functions['notification'] {
    const shown = bare<Record<number, Notification>>({});
    let lastId = 0;

    return (first: string | Notification, second?: string | Callback, _image?: string, onclick?: Callback) => {
        const id = ++lastId;
        const given = typeof first === 'string' ? { text: first, title: second as string, onclick } : first;
        const { title, text = '', ondone = second } = (shown[id] = ownOptions<Notification>(given));
        const notice = { id, text: title ? `${title}: ${text}` : `${text}`, wantsTap: !!shown[id].onclick };
        line.listen<number>('noticeTapped', tapped => line.callBack(shown[tapped].onclick));
        line.ask('notify', notice, () => line.callBack(ondone));
    };
}

/** What the page made itself is saved as a link to it would be, through the download sheet. */
function saveFromPage(file: string | Blob, name: string): void {
    const href = typeof file === 'string' ? file : URL.createObjectURL(file);
    const link = Object.assign(document.createElement('a'), { href, download: name, hidden: true });
    document.documentElement.append(link);
    link.click();
    link.remove();
}

function downloader(line: Line): Functions['download'] {
    const running = bare<Record<number, Partial<Download> | undefined>>({});
    let lastId = 0;

    function start(first: string | Download, second?: string, settle?: Settle): Abortable {
        const id = ++lastId;
        const details = (running[id] = ownOptions<Download>(
            typeof first === 'string' ? { url: first, name: second } : first,
        ));
        const { url = '', name = '', headers = {}, timeout } = details;

        function end(callback: unknown, error?: string): void {
            if (running[id]) {
                delete running[id];
                line.callBack(callback, { error });
                settle?.(!error, { error });
            }
        }
        function stop(callback: unknown, error: string): void {
            line.ask('stopDownload', id);
            end(callback, error);
        }

        if (typeof url !== 'string' || /^(blob|data):/.test(url)) {
            saveFromPage(url, name);
            setTimeout(() => end(details.onload));
        } else {
            line.listen<{ id: number }>('downloaded', news => line.callBack(running[news.id]?.onprogress, news));
            line.ask<boolean>(
                'download',
                { id, url: absolute(url), name: `${name}`, headers: mapValues(headers, value => `${value}`) },
                isDone => (isDone ? end(details.onload) : end(details.onerror, 'not_succeeded')),
                () => end(details.onerror, 'not_permitted'),
            );
        }
        if (timeout) {
            setTimeout(() => stop(details.ontimeout, 'timeout'), timeout);
        }
        return { abort: () => stop(details.onerror, 'aborted') };
    }

    return {
        plain: (first: string | Download, second?: string) => start(first, second),
        promised: (first: string | Download, second?: string) =>
            abortablePromise(settle => start(first, second, settle)),
    };
}

export function deviceFunctions(line: Line): Functions {
    return {
        setClipboard: (text: string, _type?: unknown, callback?: Callback) =>
            line.ask('copy', `${text}`, () => line.callBack(callback)),
        notification: notifier(line),
        download: downloader(line),
    };
}
