import { expect } from './test';

/** Answers each question truthfully, as `works` finds the page. */
export async function troubleshoot(phone, works: string) {
    await phone.loading(() => phone.tap(/requests? blocked/, 'Page looks broken?', 'Start'));
    await phone.photograph('repair-question');
    for (let trial = 1; ; trial++) {
        const conclusion = phone.text(/Found the cause|No cause was found/);
        await expect(conclusion.or(phone.text(`Check ${trial} `))).toBeVisible();
        if (await conclusion.isVisible()) {
            return;
        }
        const answer = (await phone.page.evaluate(works)) ? 'It works' : 'Still broken';
        await phone.loading(() => phone.tap(answer));
    }
}
