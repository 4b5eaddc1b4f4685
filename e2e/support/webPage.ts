import { expect, type Locator } from '@playwright/test';
import type { Device } from '../../dev/host/device';

/** A page inside the phone. It is touched through the phone's glass, and read as its own scripts would read it. */
export class WebPage {
    constructor(
        readonly glass: Locator,
        private readonly device: Device,
        private readonly frameOrigin?: string,
    ) {}

    /** The frame of that origin, for reading. */
    frame(origin: string) {
        return new WebPage(this.glass, this.device, origin);
    }

    async tab() {
        const tabId = await this.glass.getAttribute('data-tab');
        return (await this.device.run).engine.whenMounted(tabId);
    }

    async evaluate<Result, Argument>(
        code: string | ((argument: Argument) => Result),
        argument?: Argument,
    ): Promise<Awaited<Result>> {
        const tab = await this.tab();
        if (this.frameOrigin) {
            await expect.poll(() => tab.scripts.contextOf(this.frameOrigin)).toBeDefined();
        }
        const { result, exceptionDetails } = await tab.session.send('Runtime.evaluate', {
            expression: typeof code === 'string' ? code : `(${code})(${JSON.stringify(argument)})`,
            uniqueContextId: this.frameOrigin && tab.scripts.contextOf(this.frameOrigin),
            awaitPromise: true,
            returnByValue: true,
        });
        if (exceptionDetails) {
            throw new Error(exceptionDetails.exception?.description);
        }
        return result.value;
    }

    /** An assertion that is tried again until it holds, also across a change of document. */
    expect<Argument>(code: string | ((argument: Argument) => unknown), argument?: Argument) {
        return expect.poll(() => this.evaluate(code, argument).catch(error => error));
    }

    /** The same, on how many of the matching elements take up room. */
    expectShown(selector: string) {
        return this.expect(
            wanted => [...document.querySelectorAll(wanted)].filter(each => each.checkVisibility()).length,
            selector,
        );
    }

    async tap(selector: string) {
        await this.glass.click({ position: await this.centreOf(selector) });
    }

    async longPress(selector: string) {
        await this.glass.click({ position: await this.centreOf(selector), delay: 800 });
    }

    async type(selector: string, text: string) {
        await this.tap(selector);
        await this.expect(wanted => document.activeElement.matches(wanted), selector).toBe(true);
        await this.glass.pressSequentially(text);
    }

    private async centreOf(selector: string) {
        await this.expectShown(selector).toBeGreaterThan(0);
        return this.evaluate(async wanted => {
            const element = document.querySelector(wanted);
            element.scrollIntoView({ block: 'nearest', behavior: 'instant' });
            // Chromium drops touches until it has drawn the page.
            await new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn)));
            const [{ x, y, width, height }] = element.getClientRects();
            return { x: (x + width / 2) * visualViewport.scale, y: (y + height / 2) * visualViewport.scale };
        }, selector);
    }
}
