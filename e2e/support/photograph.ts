import { expect, type Locator, test } from '@playwright/test';
import { axeFaults, controlFaults } from './accessibility';

// The narrowest comes last, and is the one that is checked.
const SIZES = [
    { name: 'landscape', style: 'width: 800px; height: 360px' },
    { name: '430', style: 'width: 430px; height: 800px' },
    { name: '360', style: 'width: 360px; height: 740px' },
];
const TIME_FOR_ONE = 30_000;

/** Waits until nothing has moved or faded for a few frames, or gives up on what never rests, such as a download. */
function stillness(screen: Locator) {
    return screen.evaluate(async phone => {
        let quietFrames = 0;
        const changes = new MutationObserver(() => (quietFrames = 0));
        changes.observe(phone, { subtree: true, childList: true, attributes: true });
        for (const limit = performance.now() + 1500; quietFrames < 5 && performance.now() < limit; quietFrames++) {
            await new Promise(requestAnimationFrame);
        }
        changes.disconnect();
    });
}

async function resize(screen: Locator, style: string) {
    await screen.evaluate((phone, size) => phone.setAttribute('style', size), style);
    await stillness(screen);
}

/** Saves the screen as `PATH-SIZE-SCHEME.png`. A fault of access fails the test, which goes on to its other screens. */
export async function photograph(screen: Locator, path: string) {
    test.setTimeout(test.info().timeout + TIME_FOR_ONE);
    const faults = [];
    await stillness(screen);
    for (const colorScheme of ['dark', 'light'] as const) {
        await screen.page().emulateMedia({ colorScheme });
        for (const { name, style } of SIZES) {
            await resize(screen, style);
            await screen
                .page()
                .screenshot({ path: `${path}-${name}-${colorScheme}.png`, clip: await screen.boundingBox() });
        }
        faults.push(...(await axeFaults(screen)));
    }
    faults.push(...(await controlFaults(screen)));
    await resize(screen, '');
    expect.soft([...new Set(faults)], `faults of access in ${path}`).toEqual([]);
}
