import type { PageInput } from '../../protocol';

const LONG_PRESS_MS = 500;
const WOBBLE = 8;

/** Turns the mouse and keyboard on an element into a phone's input. Returns how to stop. */
export function forwardInput(glass: HTMLElement, send: (input: PageInput) => void): () => void {
    const listening = new AbortController();
    let touch: { x: number; y: number; timer: number } | null = null;

    function on<Type extends keyof HTMLElementEventMap>(
        type: Type,
        listener: (event: HTMLElementEventMap[Type]) => void,
    ): void {
        glass.addEventListener(type, listener, { signal: listening.signal, passive: false });
    }

    function endTouch(kind: 'touchEnd' | 'longPress'): void {
        if (touch) {
            clearTimeout(touch.timer);
            send({ kind, x: touch.x, y: touch.y });
            touch = null;
        }
    }

    on('pointerdown', ({ offsetX: x, offsetY: y, pointerId, button }) => {
        glass.setPointerCapture(pointerId);
        touch = { x, y, timer: window.setTimeout(() => endTouch('longPress'), button === 0 ? LONG_PRESS_MS : 0) };
        send({ kind: 'touchStart', x, y });
    });
    on('pointermove', ({ offsetX: x, offsetY: y }) => {
        if (touch && Math.hypot(x - touch.x, y - touch.y) > WOBBLE) {
            clearTimeout(touch.timer);
            send({ kind: 'touchMove', x, y });
        }
    });
    on('pointerup', ({ button }) => endTouch(button === 0 ? 'touchEnd' : 'longPress'));
    on('contextmenu', event => event.preventDefault());
    on('wheel', event => {
        event.preventDefault();
        send({ kind: 'wheel', x: event.offsetX, y: event.offsetY, deltaX: event.deltaX, deltaY: event.deltaY });
    });
    on('paste', event => send({ kind: 'text', text: event.clipboardData?.getData('text') ?? '' }));
    on('keydown', event => {
        const { key, code, keyCode } = event;
        const withControl = event.ctrlKey || event.metaKey;
        // The developer's own shortcuts, such as paste and reload, stay with the desktop browser.
        if (!withControl || key === 'a') {
            event.preventDefault();
            send({ kind: 'key', key, code, keyCode, withControl });
        }
    });
    return () => listening.abort();
}
