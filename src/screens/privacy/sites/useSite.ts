import { SITE_DEFAULTS } from '../../../constants/defaults';
import { displayOrigin } from '../../../core/address/display';
import { overridesFor, type SiteOverrides, type SiteSettings } from '../../../core/sites';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../../hooks/useStore';

export interface EditedSite {
    settings: SiteSettings;
    change(changes: SiteOverrides): Promise<boolean>;
}

/** A host's http and https origins have settings of their own, so the rarer one shows its scheme. */
export function nameOfOrigin(origin: string): string {
    return (origin.startsWith('http:') ? 'http://' : '') + displayOrigin(origin);
}

export function useSite(origin: string, incognito: boolean): EditedSite {
    const { sites } = useEnvironment().runtime;
    const attempt = useAttempt();
    const all = useAppSelector(state => state.sites);
    return {
        settings: { ...SITE_DEFAULTS, ...overridesFor(all, origin, incognito) },
        change: changes => attempt(() => sites.change(origin, incognito, changes)),
    };
}
