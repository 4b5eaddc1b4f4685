import type { Locator } from '@playwright/test';
import type { Phone } from './phone';
import { expect } from './test';

/** The title of the demo newspaper's front page. */
export const NEWS = 'The night ferry returns to the northern islands';

/** Opens an address in a tab of its own, as a link from another app does. */
export async function openInNewTab(phone: Phone, url: string) {
    await phone.panel.getByLabel('From another app').fill(url);
    await phone.loading(() => phone.press('Send link'));
}

/** The headings and cards of the tab grid, from the top. The list does not keep them in document order. */
export function expectGrid(phone: Phone) {
    return expect.poll(() =>
        phone.screen
            .locator('[role=radio]:not([role=radiogroup] *, [role=dialog] *), [role=heading]:has-text(" · ")')
            .filter({ visible: true })
            .evaluateAll(all =>
                all
                    .map(each => ({
                        name: each.ariaLabel ?? each.textContent,
                        box: each.parentElement.getBoundingClientRect(),
                    }))
                    .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
                    .map(each => each.name),
            ),
    );
}

export async function centreOf(target: Locator) {
    const { x, y, width, height } = await target.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

export async function dragBy(phone: Phone, handle: Locator, right: number, down: number) {
    const { mouse } = phone.window;
    await handle.hover();
    const { x, y } = await centreOf(handle);
    await mouse.down();
    await mouse.move(x + right, y + down, { steps: 20 });
    await mouse.up();
}

/** Leaves a mark in the document in view, which a reload would wipe. */
export async function mark(page: Phone['page']) {
    await page.evaluate('window.isMarked = true');
}
