import type { Frame } from '../frame';
import { linkUnder } from './longPress';

/** Tells the app that the next pop-up is a plain link, which unlike a sign-in window needs no opener. */
export function reportNewWindowLinks({ bridge }: Frame): void {
    function report(event: MouseEvent): void {
        const link = linkUnder(event);
        if (link?.target === '_blank' && !link.relList.contains('opener')) {
            void bridge.call('page.newWindowLink', link.href);
        }
    }
    addEventListener('click', report, true);
}
