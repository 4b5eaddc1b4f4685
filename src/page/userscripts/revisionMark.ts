/**
 * A script that writes a value and reloads can outrun the registration of that value. So a document leaves the
 * revision that it reached for the next one, which takes it away before the page runs. No value is put there.
 */
export function exchangeRevision(serial: number, reached: () => number): number {
    const key = `userscript-${serial}`;
    try {
        const left = Number(sessionStorage.getItem(key));
        sessionStorage.removeItem(key);
        addEventListener('pagehide', () => sessionStorage.setItem(key, `${reached()}`));
        return left;
    } catch {
        // A frame can be denied storage.
        return 0;
    }
}
