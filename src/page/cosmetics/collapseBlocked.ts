import type { Frame } from '../frame';
import { watchFrames } from '../watchFrames';

type Loader = HTMLIFrameElement | HTMLImageElement;

const LOADS_PER_CALL = 100;

function loadOf(element: Loader): [url: string, type: string] {
    return element instanceof HTMLImageElement
        ? [element.currentSrc || element.src, 'image']
        : [element.src, 'subdocument'];
}

/** Takes away the empty box that a blocked frame or image leaves. One that is merely broken keeps its place. */
export function collapseBlocked({ bridge }: Frame): void {
    const later = setTimeout.bind(window);
    const unjudged: Loader[] = [];
    const displayBefore = new WeakMap<EventTarget, string>();

    function restore(element: Loader): void {
        const display = displayBefore.get(element);
        if (display !== undefined) {
            displayBefore.delete(element);
            element.style.display = display;
        }
    }

    async function judge(elements: Loader[]): Promise<void> {
        const loads = elements.map(loadOf);
        const blocked = await bridge.call<boolean[]>('cosmetics.blocked', loads);
        elements.forEach((element, i) => {
            restore(element);
            if (blocked[i] && loadOf(element)[0] === loads[i][0]) {
                displayBefore.set(element, element.style.display);
                element.style.setProperty('display', 'none', 'important');
                if (element instanceof HTMLImageElement) {
                    element.addEventListener('load', () => restore(element), { once: true });
                }
            }
        });
    }

    function judgeAll(): void {
        while (unjudged.length > 0) {
            void judge(unjudged.splice(0, LOADS_PER_CALL));
        }
    }

    function enqueue(element: Loader): void {
        if (unjudged.push(element) === 1) {
            later(judgeAll);
        }
    }

    watchFrames(enqueue);
    document.addEventListener('error', ({ target }) => target instanceof HTMLImageElement && enqueue(target), true);
}
