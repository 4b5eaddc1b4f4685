import type { Frame } from '../frame';

const HOLD_MS = 500;
const WOBBLE = 10;
const NO_CALLOUT =
    'a[href],img{-webkit-touch-callout:none;-webkit-user-drag:none}a[href]:active,img:active{-webkit-user-select:none}';

interface Pressed {
    linkUrl: string | null;
    imageUrl: string | null;
    text: string;
}

export function linkUnder(event: Event): HTMLAnchorElement | undefined {
    return event
        .composedPath()
        .find((node): node is HTMLAnchorElement => node instanceof HTMLElement && node.matches(':any-link'));
}

function pressedBy(event: Event): Pressed | null {
    const [target] = event.composedPath();
    const link = linkUnder(event);
    const image = target instanceof HTMLImageElement ? target : undefined;
    const linkUrl = link && !/^javascript/.test(link.protocol) ? link.href : null;
    const imageUrl = image?.currentSrc || null;
    if (!event.isTrusted || (target as HTMLElement).isContentEditable || !(linkUrl || imageUrl)) {
        return null;
    }
    const text = link?.innerText.trim() || image?.title || image?.alt || '';
    return { linkUrl, imageUrl, text: text.slice(0, 300).replace(/\s+/g, ' ') };
}

/** WebKit on iOS fires no `contextmenu`, so there the touch is timed, and its own menu is styled away. */
function timeTouches(report: (pressed: Pressed) => void): void {
    let sheet: CSSStyleSheet | undefined;

    function follow(start: TouchEvent): void {
        const pressed = CSS.supports('-webkit-touch-callout', 'none') && start.touches.length === 1 && pressedBy(start);
        if (!pressed) {
            return;
        }
        if (!sheet || !document.adoptedStyleSheets.includes(sheet)) {
            sheet = new CSSStyleSheet();
            sheet.replaceSync(NO_CALLOUT);
            document.adoptedStyleSheets = [...document.adoptedStyleSheets, sheet];
        }
        const touching = new AbortController();
        const options = { capture: true, passive: false, signal: touching.signal };
        const [{ screenX, screenY }] = start.touches;
        let wasHeld = false;
        const timer = setTimeout(() => {
            wasHeld = !start.defaultPrevented;
            return wasHeld && report(pressed);
        }, HOLD_MS);

        function end(event: TouchEvent): void {
            const [touch] = event.touches;
            const hasStayed = touch && Math.hypot(touch.screenX - screenX, touch.screenY - screenY) < WOBBLE;
            if (event.type === 'touchmove' && (wasHeld || hasStayed)) {
                return;
            }
            clearTimeout(timer);
            touching.abort();
            if (wasHeld && event.type === 'touchend') {
                // Otherwise the link would be followed as well.
                event.preventDefault();
            }
        }

        for (const type of ['touchstart', 'touchmove', 'touchend', 'touchcancel'] as const) {
            addEventListener(type, end, options);
        }
    }

    addEventListener('touchstart', follow, { capture: true, passive: true });
}

/** Tells the app of a long press on a link or an image, unless the page has a use of its own for it. */
export function reportLongPresses({ bridge }: Frame): void {
    const report = (pressed: Pressed): unknown => bridge.call('page.longPress', pressed);
    addEventListener('contextmenu', event => {
        const pressed = !event.defaultPrevented && pressedBy(event);
        if (pressed) {
            event.preventDefault();
            report(pressed);
        }
    });
    timeTouches(report);
}
