import type { Frame } from '../frame';
import { watchElements } from '../watchElements';

const URLS_PER_CALL = 100;

/** Takes away the empty box that a blocked frame leaves. */
export function collapseFrames({ bridge }: Frame): void {
    const unjudged: HTMLIFrameElement[] = [];
    const collapsed = new WeakSet<Element>();

    async function judge(frames: HTMLIFrameElement[]): Promise<void> {
        const urls = frames.map(frame => frame.src);
        const blocked = await bridge.call<boolean[]>('frames.blocked', urls);
        frames.forEach((frame, i) => {
            if (blocked[i]) {
                collapsed.add(frame);
                frame.style.setProperty('display', 'none', 'important');
            } else if (collapsed.delete(frame)) {
                frame.style.removeProperty('display');
            }
        });
    }

    watchElements(
        'iframe[src]',
        ['src'],
        frame => unjudged.push(frame as HTMLIFrameElement),
        () => {
            while (unjudged.length > 0) {
                void judge(unjudged.splice(0, URLS_PER_CALL));
            }
        },
    );
}
