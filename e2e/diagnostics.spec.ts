import { expect, serve, test } from './support/test';

async function crash(phone, message) {
    await phone.window.evaluate(text => {
        Promise.reject(new RangeError(text));
    }, message);
    await expect.poll(() => phone.errors.length).toBe(2);
    phone.errors.length = 0;
}

async function shared(phone) {
    await phone.tap('Share statistics');
    return phone.panel.getByText('The share sheet for').textContent();
}

test('statistics hold no address and nothing of incognito, and can be shared, cleared and stopped', async ({
    phone,
    sites,
}) => {
    const clinic = serve(sites, 'clinic', { '/': '<title>Clinic</title>', '/results': '<title>Clinic</title>' });
    await phone.visit(clinic);
    await crash(phone, `Could not read ${clinic}`);
    await phone.tap('Menu', 'Incognito');
    await phone.visit(clinic);
    await crash(phone, 'In incognito');
    await phone.tap('Menu', 'Settings', 'Usage statistics');
    await expect(phone.control('An error was not caught')).toBeVisible();

    await phone.start();
    await expect.poll(() => phone.page.evaluate(() => document.title).catch(() => '')).toBe('Clinic');
    await phone.tap('Menu', 'Settings', 'Usage statistics');
    const report = await shared(phone);
    expect(report).toMatch(/launches: 2\n.*\npagesLoaded: 2\n/);
    expect(report).toMatch(/An error was not caught \(1x, last on [\d-]+\)\nRangeError\nat /);
    expect(report).not.toMatch(/clinic|http|localhost|127\.0/i);
    await phone.photograph('statistics');
    await phone.tap('An error was not caught');
    await expect(phone.text('RangeError')).toBeVisible();
    await phone.photograph('statistics-fault');
    await phone.press('System Back');

    await phone.tap('Keep usage statistics', 'Clear statistics', 'Clear');
    await expect(phone.text('No errors recorded')).toBeVisible();
    await phone.photograph('statistics-empty');
    await phone.start();
    await phone.visit(`${clinic}/results`);
    await crash(phone, 'While switched off');
    await phone.tap('Menu', 'Settings', 'Usage statistics');
    await expect(phone.text('No errors recorded')).toBeVisible();
    await expect(phone.control('Share statistics')).toBeDisabled();
});
