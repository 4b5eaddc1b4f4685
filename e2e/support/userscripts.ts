import { randomUUID } from 'node:crypto';
import { expect, serve } from './test';

export { script } from '../../__tests__/support/userscript';

export function grants(names: string) {
    return names.split(' ').map(name => `grant ${name.includes('.') ? name : `GM_${name}`}`);
}

export function reported(page, name: string) {
    return page.expect(wanted => JSON.parse(document.documentElement.getAttribute(`data-${wanted}`)), name);
}

/** Opens the review of a script by its address. `files` are served beside it. */
export async function offer(phone, sites, source: string, files = {}) {
    await phone.enter(`${serve(sites, `shelf-${randomUUID()}`, { '/a.user.js': source, ...files })}/a.user.js`);
}

export async function confirm(phone, verb = 'Install') {
    await phone.tap(verb);
    await expect(phone.screen.getByRole('dialog')).toHaveCount(0);
}

export async function install(phone, sites, source: string, files = {}) {
    await offer(phone, sites, source, files);
    await confirm(phone);
}

/** What to start the phone with, for a test that has to hold with isolated worlds and without. */
export const WORLDS = [
    { worlds: 'with isolated worlds', without: [] },
    { worlds: 'without isolated worlds', without: ['isolatedWorlds'] },
];
