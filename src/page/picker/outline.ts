export interface Outline {
    /** The page's own element at a point of the screen. */
    elementAt(x: number, y: number): Element | undefined;
    follow(element: Element | null): void;
    remove(): void;
}

function box(style: string): HTMLElement {
    const element = document.createElement('winnow-picker');
    // Set through the object model, which no CSP forbids.
    element.style.cssText = `all:initial;position:fixed;box-sizing:border-box;${style}`.replace(/;|$/g, '!important;');
    return element;
}

/** A pane of glass over the page, which keeps taps from reaching its frames, with a box around one element. */
export function showOutline(colour: string): Outline {
    const glass = box('inset:0;z-index:2147483647;cursor:crosshair;-webkit-tap-highlight-color:transparent');
    const frame = box(`border:2px solid ${colour};border-radius:4px;background:${colour}40;pointer-events:none`);
    let followed: Element | null = null;

    function draw(): void {
        const bounds = followed?.getBoundingClientRect();
        frame.style.setProperty('display', bounds ? 'block' : 'none', 'important');
        for (const side of ['left', 'top', 'width', 'height'] as const) {
            frame.style.setProperty(side, `${bounds?.[side] ?? 0}px`, 'important');
        }
        if (glass.isConnected) {
            requestAnimationFrame(draw);
        }
    }

    glass.append(frame);
    document.documentElement.append(glass);
    draw();
    return {
        elementAt: (x, y) => document.elementsFromPoint(x, y).find(element => element !== glass),
        follow: element => (followed = element),
        remove: () => glass.remove(),
    };
}
