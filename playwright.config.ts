import { defineConfig } from '@playwright/test';
import { WITHOUT_BROWSER_FEATURES } from './dev/host/chromium/features';
import { findChromium } from './dev/host/chromium/findChromium';
import { chromiumReachFlags } from './dev/host/reach';

export default defineConfig({
    testDir: 'e2e',
    globalSetup: './e2e/support/buildApp.ts',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: 'list',
    use: {
        viewport: { width: 1180, height: 840 },
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: findChromium(),
            args: [
                '--disable-gpu',
                WITHOUT_BROWSER_FEATURES,
                ...chromiumReachFlags({ sitesPort: 80, loopbackOnly: true }),
            ],
        },
    },
});
