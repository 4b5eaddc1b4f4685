import type { Locator } from '@playwright/test';
import { TOUCH_SIZE } from '../../src/theme/tokens';

/** What axe finds serious or critical on the phone. The desk around it is not the product. */
export async function axeFaults(screen: Locator) {
    if (!(await screen.evaluate(() => 'axe' in window))) {
        await screen.page().addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
    }
    return screen.evaluate(async phone => {
        // This rule wants a row's second line in its label. A phone reads that line as the hint, which the web lacks,
        // so `controlFaults` asks for one of a control's lines instead.
        const rules = { 'label-content-name-mismatch': { enabled: false } };
        const { violations } = await window.axe.run(phone, { rules, resultTypes: ['violations'], selectors: false });
        return violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .flatMap(({ id, nodes }) =>
                nodes.map(({ html, any, all, none }) => {
                    const element = html.replace(/ (class|style|dir)="[^"]*"/g, '');
                    return `${id}: ${element} ${[...any, ...all, ...none][0].message}`;
                }),
            );
    });
}

/** The controls that have no label, have one unlike the words on them, or are too small for a thumb. */
export function controlFaults(screen: Locator) {
    return screen.evaluate((phone, least) => {
        const roles = ['button', 'switch', 'radio', 'checkbox', 'link', 'tab', 'slider', 'menuitem'];
        const selector = ['button', 'input', 'textarea', ...roles.map(role => `[role=${role}]`)].join();
        return [...phone.querySelectorAll<HTMLElement>(selector)]
            .filter(control => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
            .flatMap(control => {
                const { offsetWidth: width, offsetHeight: height } = control;
                // A link within a sentence is named by its words, and WCAG lets it be as tall as they are.
                const isInSentence = getComputedStyle(control).display === 'inline';
                const label = (control.ariaLabel ?? (isInSentence ? control.textContent : '')).trim();
                if (!label) {
                    return `unlabelled: ${control.outerHTML.slice(0, 200)}`;
                }
                const lines = control.innerText
                    .toLowerCase()
                    .split('\n')
                    .filter(line => line.length > 1);
                // A count, an initial or "Off" is no name.
                const name = lines.find(line => /\p{L}{4}/u.test(line));
                if (name && !lines.some(line => label.toLowerCase().includes(line.trim()))) {
                    return `mislabelled: ${label}, which shows ${name}`;
                }
                return !isInSentence && Math.min(width, height) < least ? `small: ${label}, ${width}×${height}` : [];
            });
    }, TOUCH_SIZE);
}
