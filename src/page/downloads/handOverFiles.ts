import { type FileLink, PAGE_FILE_EVENT, PIECE_BYTES } from '../../core/downloads/pageFiles';
import type { Frame } from '../frame';
import { overhear } from '../overhear';
import { reportForms } from './reportForms';

/** Pages revoke an address as soon as they have used it, which is before the app can ask for its file. */
const KEPT_AFTER_REVOKING_MS = 3000;

/** A page's content security policy can forbid `fetch` to read these. */
function blobOfData(url: string): Blob {
    const [href] = new URL(url).href.split('#', 1);
    const comma = href.indexOf(',');
    const type = href.slice('data:'.length, comma);
    const body = unescape(href.slice(comma + 1));
    const bytes = Uint8Array.from(/; *base64$/i.test(type) ? atob(body) : body, byte => byte.charCodeAt(0));
    return new Blob([bytes], { type });
}

function base64Of(piece: Blob): Promise<string> {
    const reader = new FileReader();
    reader.readAsDataURL(piece);
    return new Promise(resolve => (reader.onloadend = () => resolve(String(reader.result).split(',')[1] ?? '')));
}

/** Gives the app what a web view leaves out: a link's `download` attribute, and the files that a page makes itself. */
export function handOverFiles(frame: Frame): void {
    const { bridge } = frame;
    const blobs = new Map<string, Blob>();
    const underWay = new Set<string>();
    let lastId = 0;

    async function send({ url, name }: FileLink): Promise<void> {
        // A worker's blobs are not in the map.
        const blob = url.startsWith('data:') ? blobOfData(url) : (blobs.get(url) ?? (await (await fetch(url)).blob()));
        await handOver(blob, name);
    }

    async function handOver(blob: Blob, name: string): Promise<void> {
        const id = ++lastId;
        const { size, type } = blob;
        let isWanted = await bridge.call('download.file', { id, size, type, name: name || (blob as File).name || '' });
        for (let start = 0; isWanted; start += PIECE_BYTES) {
            const base64 = await base64Of(blob.slice(start, start + PIECE_BYTES));
            isWanted = await bridge.call('download.piece', { id, base64 });
        }
    }

    function offer(link: FileLink): void {
        if (/^(blob|data):/.test(link.url) && !underWay.has(link.url)) {
            const end = (): unknown => underWay.delete(link.url);
            underWay.add(link.url);
            send(link).then(end, end);
        }
    }

    function noteClick(target: unknown, event?: Event): void {
        if (!(target instanceof HTMLAnchorElement && target.hasAttribute('download'))) {
            return;
        }
        const link = { url: target.href, name: target.download.slice(-1024) };
        if (link.url.startsWith('http')) {
            bridge.call('download.link', link).catch(() => {});
        } else {
            setTimeout(() => event?.defaultPrevented || offer(link));
        }
    }

    overhear(URL, 'createObjectURL', (_, made: unknown, url: string) => made instanceof Blob && blobs.set(url, made));
    overhear(URL, 'revokeObjectURL', (_, url: string) => setTimeout(() => blobs.delete(url), KEPT_AFTER_REVOKING_MS));
    addEventListener('click', event => event.composedPath().forEach(target => noteClick(target, event)), true);
    // The click of a link that is in no document reaches no listener.
    overhear(HTMLElement.prototype, 'click', (link: Node) => link.isConnected || noteClick(link));
    overhear(
        HTMLAnchorElement.prototype,
        'dispatchEvent',
        (link: Node, event: Event) => link.isConnected || event.type !== 'click' || noteClick(link, event),
    );
    reportForms(frame, handOver);
    document.addEventListener(PAGE_FILE_EVENT, event => setTimeout(offer, 0, (event as CustomEvent).detail));
}
