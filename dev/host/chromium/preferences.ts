import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Android's web view reports a PDF as a download, and leaves insecure forms and third-party cookies to the app. */
const AS_A_WEB_VIEW = {
    plugins: { always_open_pdf_externally: true },
    profile: { mixed_forms_warnings: false, cookie_controls_mode: 0 },
};

/** For what no flag can set. */
export function writePreferences(userDataFolder: string): void {
    const file = join(userDataFolder, 'Default', 'Preferences');
    if (!existsSync(file)) {
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, JSON.stringify(AS_A_WEB_VIEW));
    }
}
