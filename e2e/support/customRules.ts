import type { Phone } from './phone';
import { expect } from './test';

/** Types rules into the custom rules editor, saves them, and returns to the browser. */
export async function saveCustomRules(phone: Phone, rules: string[]) {
    await phone.tap('Menu', 'Settings', 'Ad blocker', /^Custom rules/);
    await phone.fill('Custom rules', rules.join('\n'));
    await phone.tap('Save');
    await expect(phone.control('Save')).toBeDisabled();
    await phone.tap('Back', 'Back', 'Back');
}
