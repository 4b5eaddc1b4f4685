interface Platform {
    userAgent: string;
    systemVersion: string;
}

/** The user agent of the platform's own browser. Sign-in pages refuse one that names a web view. */
export function browserUserAgent({ userAgent, systemVersion }: Platform, desktop: boolean): string {
    const chrome = /Chrome\/(\d+)/.exec(userAgent)?.[1];
    if (chrome) {
        const system = desktop ? 'X11; Linux x86_64' : 'Linux; Android 10; K';
        const product = `Chrome/${chrome}.0.0.0 ${desktop ? '' : 'Mobile '}Safari/537.36`;
        return `Mozilla/5.0 (${system}) AppleWebKit/537.36 (KHTML, like Gecko) ${product}`;
    }
    const system = (!desktop && /\(([^)]+)\)/.exec(userAgent)?.[1]) || 'Macintosh; Intel Mac OS X 10_15_7';
    const version = systemVersion.split('.').slice(0, 2).join('.');
    const product = system.startsWith('Macintosh') ? 'Safari/605.1.15' : 'Mobile/15E148 Safari/604.1';
    return `Mozilla/5.0 (${system}) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/${version} ${product}`;
}
