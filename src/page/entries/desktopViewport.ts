import { watchElements } from '../watchElements';

const DESKTOP_VIEWPORT = 'width=1024';

// A site that adapts to the width would otherwise look the same under any user agent.
function widen(meta: Element): void {
    if (meta.getAttribute('content') !== DESKTOP_VIEWPORT) {
        meta.setAttribute('content', DESKTOP_VIEWPORT);
    }
}

if (window === top) {
    watchElements('meta[name="viewport" i]', ['name', 'content'], widen, () => {});
}
