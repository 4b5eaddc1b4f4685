import type { Frame } from '../frame';

/** In points of the screen. */
const SLACK = 16;
const FULL_PULL = 120;
const STEPS = 8;

/** Whether a downward drag that starts on this element is the page's own business. */
function keepsDrags(element: Element): boolean {
    const { touchAction, overflowY, overscrollBehaviorY } = getComputedStyle(element);
    const isRoot = element === document.documentElement || element === document.body;
    const isScroller = !isRoot && /auto|scroll/.test(overflowY) && element.scrollHeight > element.clientHeight;
    return (
        isScroller ||
        element.scrollTop > 0 ||
        element.matches('canvas,textarea,[contenteditable]') ||
        !/auto|manipulation|pan-y/.test(touchAction) ||
        // A page that has pinned itself, as an app does or one under its own dialog, has opted out.
        (isRoot && (overscrollBehaviorY !== 'auto' || overflowY === 'hidden'))
    );
}

/** Tells the app how far the top of the page is pulled down, and when it is let go. */
export function reportPulls({ bridge }: Frame): void {
    if (window !== top) {
        return;
    }
    let start: Touch | null = null;
    let path: EventTarget[] | null = null;
    let reported = 0;

    function report(progress: number): void {
        if (progress !== reported) {
            reported = progress;
            void bridge.call('page.pull', progress);
        }
    }

    function cancel(): void {
        start = null;
        report(0);
    }

    function begin(event: TouchEvent): void {
        cancel();
        if (event.isTrusted && event.touches.length === 1 && (visualViewport?.pageTop ?? scrollY) < 1) {
            [start] = event.touches;
            path = event.composedPath();
        }
    }

    function move({ touches: [touch], defaultPrevented }: TouchEvent): void {
        if (!start) {
            return;
        }
        const down = touch.screenY - start.screenY;
        const across = Math.abs(touch.screenX - start.screenX);
        // Styles are read only once the touch has become a drag, so that a tap costs no layout.
        if (path && Math.hypot(down, across) > SLACK) {
            const isPull = down > across && !path.some(node => node instanceof Element && keepsDrags(node));
            start = isPull ? start : null;
            path = null;
        }
        if (!start || defaultPrevented || scrollY >= 1) {
            cancel();
        } else if (!path) {
            report(Math.min(1, Math.max(0, Math.floor((down / FULL_PULL) * STEPS) / STEPS)));
        }
    }

    function release(): void {
        if (reported === 1) {
            void bridge.call('page.refresh');
        }
        cancel();
    }

    addEventListener('touchstart', begin, { capture: true, passive: true });
    // Heard last, so a drag that the page has taken or stopped is never a pull.
    addEventListener('touchmove', move, { passive: true });
    addEventListener('touchend', release, true);
    addEventListener('touchcancel', cancel, true);
}
