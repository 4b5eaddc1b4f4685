import { join } from 'node:path';
import which from 'which';

const { CHROMIUM_PATH, PROGRAMFILES = '', LOCALAPPDATA = '' } = process.env;

const USUAL_PLACES = [
    'chromium',
    'chromium-browser',
    'google-chrome',
    'google-chrome-stable',
    'chrome',
    '/usr/bin/chromium',
    '/opt/google/chrome/chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ...[PROGRAMFILES, LOCALAPPDATA].map(folder => join(folder, 'Google/Chrome/Application/chrome.exe')),
];

export function findChromium(): string {
    const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : USUAL_PLACES;
    const found = candidates.map(candidate => which.sync(candidate, { nothrow: true })).find(Boolean);
    if (!found) {
        throw new Error(
            CHROMIUM_PATH
                ? `There is no Chromium or Chrome at ${CHROMIUM_PATH}, which CHROMIUM_PATH names.`
                : 'Chromium or Chrome was not found. Install one of them, or set CHROMIUM_PATH to where it is.',
        );
    }
    return found;
}
