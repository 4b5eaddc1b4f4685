import { originOf } from '../../core/address/url';
import type { Services } from '../../services';
import type { Storage } from '../../storage';
import type { Web } from '../pages';
import { asTab } from '../pages/asTab';
import type { Prompts } from '../prompts';
import type { LiveSettings } from '../settings';
import type { Sites } from '../sites';
import { Downloads } from './downloads';
import { DownloadOffers } from './offers';

export interface Downloading {
    downloads: Downloads;
    downloadOffers: DownloadOffers;
}

export function createDownloading(
    services: Services,
    storage: Storage,
    web: Web,
    prompts: Prompts,
    settings: LiveSettings,
    sites: Sites,
): Downloading {
    const downloads = new Downloads(services, storage.downloads, settings, ({ pageUrl, incognito }) =>
        asTab(web.port, {
            profile: web.pages.profileFor(incognito),
            pageUrl,
            desktop: sites.of(originOf(pageUrl ?? ''), incognito).desktop,
        }),
    );
    web.pages.events.on('incognitoEnded', () => downloads.forgetIncognito());
    return { downloads, downloadOffers: new DownloadOffers(web, downloads, prompts, services) };
}
