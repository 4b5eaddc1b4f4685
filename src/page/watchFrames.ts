import { watchElements } from './watchElements';

/** Visits each frame once for every address that it is given. */
export function watchFrames(visit: (frame: HTMLIFrameElement) => void): void {
    const addresses = new WeakMap<Element, string>();
    function visitIfNew(element: Element): void {
        const frame = element as HTMLIFrameElement;
        if (addresses.get(frame) !== frame.src) {
            addresses.set(frame, frame.src);
            visit(frame);
        }
    }
    watchElements('iframe[src]', ['src'], visitIfNew, () => {});
}
