import { Mutex } from 'async-mutex';
import type { PageInput, Viewport } from '../../protocol';
import type { Session } from './cdp';

const PIXEL_RATIO = 2;
/** How long Chromium lets a page act on a tap. */
const GESTURE_LIFE_MS = 5000;
const CONTROL_KEY = 2;

/** A tab's glass: its pictures go out, and touches and keys come in. */
export class Screen {
    private viewport: Viewport = { width: 1, height: 1, visible: false };
    private lastFrame = '';
    private lastTap = -Infinity;
    private zoom = 1;
    private readonly inOrder = new Mutex();

    constructor(
        private readonly session: Session,
        paint: (picture: string) => void,
    ) {
        void session.offer('Emulation.setTouchEmulationEnabled', { enabled: true, maxTouchPoints: 5 });
        void session.offer('Emulation.setFocusEmulationEnabled', { enabled: true });
        session.on('Page.screencastFrame', ({ data, metadata, sessionId }) => {
            this.zoom = metadata.pageScaleFactor;
            this.lastFrame = data;
            paint(data);
            void session.offer('Page.screencastFrameAck', { sessionId });
        });
        // A cast that was asked for in the midst of a change of process does not start.
        session.on('Page.domContentEventFired', () => this.cast());
        // The picture that would tell of a new document's zoom can be dropped.
        session.on('Page.loadEventFired', async () => {
            this.zoom = (await session.offer('Page.getLayoutMetrics'))?.cssVisualViewport.scale ?? this.zoom;
        });
    }

    get isVisible(): boolean {
        return this.viewport.visible;
    }

    get hasGesture(): boolean {
        return performance.now() - this.lastTap < GESTURE_LIFE_MS;
    }

    /** One tap pays for one pop-up. */
    spendGesture(): boolean {
        const had = this.hasGesture;
        this.lastTap = -Infinity;
        return had;
    }

    resize(viewport: Viewport): void {
        const { width, height } = viewport;
        this.viewport = viewport;
        void this.session.offer('Emulation.setDeviceMetricsOverride', {
            width,
            height,
            deviceScaleFactor: PIXEL_RATIO,
            mobile: true,
        });
        this.cast();
    }

    /** The last frame, at full size. A screenshot would scale the live page, under the user's finger. */
    capture(): string | null {
        return this.isVisible && this.lastFrame ? `data:image/jpeg;base64,${this.lastFrame}` : null;
    }

    async input(input: PageInput): Promise<void> {
        // Chromium takes places in the page's own pixels.
        const placed = 'x' in input ? { ...input, x: input.x / this.zoom, y: input.y / this.zoom } : input;
        await this.inOrder.runExclusive(() => this.dispatch(placed));
    }

    private cast(): void {
        const { session } = this;
        void (this.isVisible
            ? session.offer('Page.startScreencast', { format: 'jpeg', quality: 80 })
            : session.offer('Page.stopScreencast'));
    }

    private async dispatch(input: PageInput): Promise<unknown> {
        const { session } = this;
        switch (input.kind) {
            case 'touchStart':
            case 'touchMove':
                return session.offer('Input.dispatchTouchEvent', {
                    type: input.kind,
                    touchPoints: [{ x: input.x, y: input.y }],
                });
            case 'touchEnd':
                this.lastTap = performance.now();
                return session.offer('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
            case 'longPress': {
                // A held touch would end as a click. A right click raises the `contextmenu` that a phone's does.
                const click = { x: input.x, y: input.y, button: 'right', clickCount: 1 } as const;
                await session.offer('Input.dispatchTouchEvent', { type: 'touchCancel', touchPoints: [] });
                await session.offer('Input.dispatchMouseEvent', { ...click, type: 'mousePressed' });
                return session.offer('Input.dispatchMouseEvent', { ...click, type: 'mouseReleased' });
            }
            case 'wheel':
                return session.offer('Input.dispatchMouseEvent', { ...input, type: 'mouseWheel' });
            case 'text':
                return session.offer('Input.insertText', input);
            case 'key': {
                const { key, code, keyCode, withControl } = input;
                const stroke = { key, code, windowsVirtualKeyCode: keyCode, modifiers: withControl ? CONTROL_KEY : 0 };
                const text = key === 'Enter' ? '\r' : key.length === 1 && !withControl ? key : undefined;
                this.lastTap = performance.now();
                await session.offer('Input.dispatchKeyEvent', { ...stroke, type: 'keyDown', text });
                return session.offer('Input.dispatchKeyEvent', { ...stroke, type: 'keyUp' });
            }
        }
    }
}
