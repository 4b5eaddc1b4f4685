import { watchElements } from '../watchElements';

const VIEWPORT_TAG = 'meta[name="viewport" i]';
const WIDE = 'width=1024';
/** A reload brings back the zoom that the narrow layout had, unless it is ruled out until the page has loaded. */
const WIDE_AND_ZOOMED_OUT = `${WIDE}, maximum-scale=0.25`;

let viewport = WIDE_AND_ZOOMED_OUT;

// A site that adapts to the width would otherwise look the same under any user agent.
function widen(tag: Element): void {
    if (tag.getAttribute('content') !== viewport) {
        tag.setAttribute('content', viewport);
    }
}

function allowZoom(): void {
    viewport = WIDE;
    document.querySelectorAll(VIEWPORT_TAG).forEach(widen);
}

if (window === top) {
    watchElements(VIEWPORT_TAG, ['name', 'content'], widen, () => {});
    addEventListener('load', () => requestAnimationFrame(() => setTimeout(allowZoom)));
    addEventListener('touchstart', allowZoom, { capture: true, once: true, passive: true });
}
