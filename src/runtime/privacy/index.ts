import type { SuspectSource } from '../blocker/troubleshooter';
import type { Web } from '../pages';
import type { LiveSettings } from '../settings';
import type { Sites } from '../sites';
import { AddressGuard } from './addressGuard';
import { Protections } from './protections';
import { protectionSuspects } from './protectionSuspects';

export interface Privacy {
    protections: Protections;
    addresses: AddressGuard;
    suspects: SuspectSource;
}

export function createPrivacy(web: Web, settings: LiveSettings, sites: Sites): Privacy {
    const protections = new Protections(web, settings, sites);
    const addresses = new AddressGuard(web, protections);
    return { protections, addresses, suspects: protectionSuspects(protections, addresses, sites) };
}
