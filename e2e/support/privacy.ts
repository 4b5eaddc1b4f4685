import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import type { Sites } from '../../dev/sites/startSites';
import type { Phone } from './phone';
import { expect } from './test';

/** Taps through the settings of the site in view, and takes the reload that is then offered. */
export async function changeSite(phone: Phone, ...taps: string[]) {
    await phone.tap('Menu', 'Site settings', ...taps, 'Back');
    await phone.loading(() => phone.tap('Reload page'));
}

export async function changeProtections(phone: Phone, ...taps: string[]) {
    await phone.tap('Menu', 'Settings', 'Protections', ...taps, 'Back', 'Back');
}

export function expectAt(phone: Phone, url: string) {
    return phone.page.expect('[location.href, document.readyState]').toEqual([url, 'complete']);
}

export function headersOf(sites: Sites, url: string) {
    return sites.log.filter(arrival => arrival.url === url).map(({ headers }) => headers);
}

/** An assertion on the phone's files that have `marker` in their name or bytes. */
export function expectFilesNaming(phone: Phone, marker: string, { except = /^$/ } = {}) {
    const { folder } = phone.device;
    const holdsMarker = (path: string) => {
        try {
            const bytes = readFileSync(join(folder, path));
            return path.includes(marker) || bytes.includes(marker) || bytes.includes(Buffer.from(marker, 'utf16le'));
        } catch (error) {
            // Journals and temporary files come and go.
            return error.code !== 'ENOENT';
        }
    };
    return expect.poll(() =>
        readdirSync(folder, { recursive: true, withFileTypes: true })
            .filter(entry => entry.isFile())
            .map(entry => relative(folder, join(entry.parentPath, entry.name)))
            .filter(path => !except.test(path) && holdsMarker(path)),
    );
}
