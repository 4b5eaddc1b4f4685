import { expect, type Page } from '@playwright/test';
import type { Host } from '../../dev/host/startHost';
import { photograph } from './photograph';
import { WebPage } from './webPage';

/** The app on one simulated phone, worked as a person would. */
export class Phone {
    /** Whatever the app logged or threw. A test that expects some takes them out. */
    errors: string[] = [];

    constructor(
        readonly window: Page,
        private readonly host: Host,
        private readonly number: number,
    ) {
        window.on('pageerror', error => this.errors.push(String(error.stack)));
        window.on('console', message => message.type() === 'error' && this.errors.push(message.text()));
    }

    get screen() {
        return this.window.locator('.phone');
    }

    get panel() {
        return this.window.getByLabel('Device panel');
    }

    get addressBar() {
        return this.screen.getByRole('textbox', { name: 'Search or type an address' });
    }

    get device() {
        return this.host.device(this.number);
    }

    /** The web page in view. */
    get page() {
        return new WebPage(this.screen.locator('[data-visible=true]').first(), this.device);
    }

    /** Starts the app, killing it first if it runs. `without` names capabilities that the web view is to lack. */
    async start({ without = [] as string[] } = {}) {
        await this.window.goto(
            `${this.host.url}?device=${this.number}${without.map(name => `&without=${name}`).join('')}`,
        );
        await expect(this.window.locator('[data-started]')).toBeVisible({ timeout: 60_000 });
        return this;
    }

    control(name: string | RegExp) {
        const [button, ...others] = (['button', 'switch', 'radio', 'link'] as const).map(role =>
            this.screen.getByRole(role, { name, exact: true }),
        );
        return others.reduce((all, other) => all.or(other), button);
    }

    text(text: string | RegExp) {
        return this.screen.getByText(text).filter({ visible: true });
    }

    /** Taps controls by their accessibility labels, one after another. */
    async tap(...names: (string | RegExp)[]) {
        for (const name of names) {
            await this.control(name).click();
        }
    }

    async fill(label: string, text: string) {
        await this.screen.getByRole('textbox', { name: label, exact: true }).fill(text);
    }

    /** Presses a button of the device panel. */
    async press(name: string) {
        await this.panel.getByRole('button', { name, exact: true }).click();
    }

    async setNetwork(label: 'Wi-Fi' | 'Cellular' | 'Offline') {
        await this.panel.getByLabel('Network').selectOption({ label });
    }

    /** Types into the address bar and submits, without waiting for a page. */
    async enter(text: string) {
        await this.addressBar.click();
        await this.addressBar.fill(text);
        await this.addressBar.press('Enter');
    }

    /** Does something that loads a new document, and waits until it has loaded. */
    async loading(act: () => Promise<unknown>) {
        const began = Date.now();
        await act();
        const isLoaded = (since: number) =>
            performance.timeOrigin >= since - 1 && document.readyState === 'complete' && location.protocol !== 'about:';
        await expect.poll(() => this.page.evaluate(isLoaded, began).catch(() => false)).toBe(true);
        await expect(this.screen.locator('[role=progressbar][aria-label=Loading]')).toHaveCount(0);
    }

    async visit(address: string) {
        await this.loading(() => this.enter(address));
    }

    async reload() {
        await this.loading(() => this.tap('Reload'));
    }

    /** Adds a filter list through Settings, and returns to the browser. */
    async subscribe(url: string) {
        await this.tap('Menu', 'Settings', 'Ad blocker', 'Add list');
        await this.fill('List address', url);
        await this.tap('Add');
        await expect(this.screen.getByRole('dialog')).toHaveCount(0);
        await this.tap('Back', 'Back');
    }

    /** Under `npm run screenshots`, saves pictures of the screen and checks that everyone can use it. */
    async photograph(name: string) {
        if (process.env.WINNOW_SHOTS) {
            await photograph(this.screen, `${process.env.WINNOW_SHOTS}/${name}`);
        }
    }
}
