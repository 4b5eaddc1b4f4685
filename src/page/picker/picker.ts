import type { PickedElement, PickerCommand } from '../../core/blocker/picking';
import type { Bridge } from '../bridge';
import { HidingSheet } from '../cosmetics/hidingSheet';
import { showOutline } from './outline';
import { selectorOf } from './selectorOf';

/** Ads open on any of these. Scrolling needs none of them to be heard. */
const PRESSES = ['pointerdown', 'pointerup', 'mousedown', 'mouseup', 'touchstart', 'touchend', 'click'];

/** An element and those around it, short of the whole page. */
function lineageOf(element: Element | null | undefined): Element[] {
    const isPart = element && element !== document.body && element !== document.documentElement;
    return isPart ? [element, ...lineageOf(element.parentElement)] : [];
}

/** Lets the user tap an element. The controls are the app's, where the page cannot press or imitate them. */
export function startPicker(bridge: Bridge, colour: string): void {
    const outline = showOutline(colour);
    const preview = new HidingSheet();
    const listening = new AbortController();
    let lineage: Element[] = [];
    let level = 0;
    let isPreviewing = false;

    function stop(): void {
        listening.abort();
        outline.remove();
        preview.clear();
        void bridge.call('leave');
    }

    async function report(picked: PickedElement | null): Promise<void> {
        // The picker may have been closed before this script began to listen.
        if (!(await bridge.call<boolean>('picker.picked', picked))) {
            stop();
        }
    }

    function choose(wantedLevel: number, previews: boolean): void {
        const element = lineage[wantedLevel];
        if (!element?.isConnected) {
            return;
        }
        const selector = selectorOf(element);
        [level, isPreviewing] = [wantedLevel, previews];
        preview.clear();
        preview.hide(isPreviewing ? [selector] : []);
        outline.follow(isPreviewing ? null : element);
        void report({ selector, canWiden: level < lineage.length - 1, canNarrow: level > 0, isPreviewing });
    }

    function onPress(event: Event): void {
        event.stopImmediatePropagation();
        if (event.type === 'click' && event instanceof MouseEvent) {
            event.preventDefault();
            const tapped = lineageOf(outline.elementAt(event.clientX, event.clientY));
            if (event.isTrusted && tapped.length > 0) {
                lineage = tapped;
                choose(0, false);
            }
        }
    }

    const commands: Record<PickerCommand, () => void> = {
        widen: () => choose(level + 1, isPreviewing),
        narrow: () => choose(level - 1, isPreviewing),
        togglePreview: () => choose(level, !isPreviewing),
        stop,
    };
    PRESSES.forEach(type => addEventListener(type, onPress, { capture: true, signal: listening.signal }));
    bridge.listen<PickerCommand>('picker.command', command => commands[command]());
    void report(null);
}
