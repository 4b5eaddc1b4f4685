import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Android's web view has no PDF viewer, and reports a PDF as a download. No flag makes Chromium do so. */
export function switchOffPdfViewer(userDataFolder: string): void {
    const file = join(userDataFolder, 'Default', 'Preferences');
    if (!existsSync(file)) {
        mkdirSync(dirname(file), { recursive: true });
        writeFileSync(file, JSON.stringify({ plugins: { always_open_pdf_externally: true } }));
    }
}
