import { withInput } from '../../core/bridge';
import { isSwitchedOn, type Protection, type ProtectionsInput } from '../../core/privacy/protections';
import protectionsScript from '../../generated/protections';
import { platformOf } from '../blocker/blocker';
import type { Web } from '../pages';
import type { LivePage } from '../pages/livePage';
import type { WantedScript } from '../pages/setup';
import type { LiveSettings } from '../settings';
import type { Sites } from '../sites';

/** Knows which protections hold where, and sets each tab up with those that the web view and its frames carry out. */
export class Protections {
    private readonly suspended = new WeakMap<LivePage, string[]>();

    constructor(
        private readonly web: Web,
        private readonly settings: LiveSettings,
        private readonly sites: Sites,
    ) {
        web.setup.add({
            scripts: page => this.scriptsFor(page),
            options: page => ({
                thirdPartyCookies: !this.holds('blockThirdPartyCookies', page, page.upcoming.origin),
                // Android's header cannot leave out one site, and every other tab would lose it too.
                privacyControl:
                    platformOf(web) === 'webkit'
                        ? this.holds('privacyControl', page, page.upcoming.origin)
                        : settings.value.privacyControl,
            }),
        });
    }

    holds(protection: Protection, page: LivePage, origin: string): boolean {
        return (
            isSwitchedOn(this.settings.value, protection) &&
            this.sites.of(origin, page.incognito)[protection] &&
            !this.suspended.get(page)?.includes(protection)
        );
    }

    /** WebKit blocks third-party cookies whatever it is told. */
    isFixed(protection: Protection): boolean {
        return protection === 'blockThirdPartyCookies' && platformOf(this.web) === 'webkit';
    }

    /** Lifts just these in one tab, from its next load on. */
    suspend(page: LivePage, protections: string[]): Promise<void> {
        this.suspended.set(page, protections);
        return this.web.setup.apply(page);
    }

    private scriptsFor(page: LivePage): WantedScript[] {
        const { webrtcPolicy: webRtc, privacyControl } = this.settings.value;
        if (webRtc === 'default' && !privacyControl) {
            return [];
        }
        const { origin } = page.upcoming;
        const here = {
            origin,
            webRtc: this.holds('limitWebRtc', page, origin) ? webRtc : 'default',
            privacyControl: this.holds('privacyControl', page, origin),
        } as const;
        const isUsual = here.webRtc === webRtc && here.privacyControl === privacyControl;
        const input: ProtectionsInput = { usual: { webRtc, privacyControl }, exception: isUsual ? null : here };
        const source = (): string => withInput(protectionsScript, input);
        return [{ id: `protections ${JSON.stringify(input)}`, source, origins: ['*'], world: 'page' }];
    }
}
