import type { Profile } from '../../../src/services/webView';
import type { Session } from './cdp';

/** Web view profiles, as Chromium's browser contexts. The normal one has no context id. */
export class Profiles {
    private readonly contexts = new Map<Profile, Promise<string | undefined>>();

    constructor(private readonly browser: Session) {}

    contextOf(profile: Profile): Promise<string | undefined> {
        const context = this.contexts.get(profile) ?? this.create(profile);
        this.contexts.set(profile, context);
        return context;
    }

    async nameOf(contextId: string | undefined): Promise<Profile> {
        for (const [name, context] of this.contexts) {
            if ((await context) === contextId) {
                return name;
            }
        }
        return null;
    }

    async wipeNamed(): Promise<void> {
        for (const [name, context] of [...this.contexts]) {
            const browserContextId = await context;
            if (browserContextId) {
                this.contexts.delete(name);
                await this.browser.offer('Target.disposeBrowserContext', { browserContextId });
            }
        }
    }

    private async create(profile: Profile): Promise<string | undefined> {
        const { browser } = this;
        const browserContextId =
            profile === null ? undefined : (await browser.send('Target.createBrowserContext', {})).browserContextId;
        await browser.send('Browser.setDownloadBehavior', { behavior: 'deny', eventsEnabled: true, browserContextId });
        // The app is asked first, by shims/permissions.ts. With the second, WebRTC uses every interface.
        await browser.send('Browser.grantPermissions', {
            permissions: ['geolocation', 'audioCapture'],
            browserContextId,
        });
        return browserContextId;
    }
}
