import { watchElements } from '../watchElements';

const VIEWPORT_TAG = 'meta[name="viewport" i]';
const WIDTH = 1024;
const HAS_RUN = Symbol.for('desktopViewport');

let viewport: string | undefined;

/** A reload brings back the zoom that the narrow layout had, unless it is ruled out until the page has loaded. */
function zoomedOut(): string {
    const room = (visualViewport && visualViewport.width * visualViewport.scale) || screen.width;
    return `width=${WIDTH}, maximum-scale=${room / WIDTH}`;
}

// A site that adapts to the width would otherwise look the same under any user agent.
function widen(tag: Element): void {
    viewport ??= zoomedOut();
    if (tag.getAttribute('content') !== viewport) {
        tag.setAttribute('content', viewport);
    }
}

function allowZoom(): void {
    viewport = `width=${WIDTH}`;
    document.querySelectorAll(VIEWPORT_TAG).forEach(widen);
}

// Its registration can begin too late for a document, so it is sent again. It can end too late as well.
if (window === top && !(HAS_RUN in window) && !navigator.userAgent.includes('Mobile')) {
    Object.defineProperty(window, HAS_RUN, {});
    watchElements(VIEWPORT_TAG, ['name', 'content'], widen, () => {});
    addEventListener('load', () => requestAnimationFrame(() => setTimeout(allowZoom)));
    addEventListener('touchstart', allowZoom, { capture: true, once: true, passive: true });
}
