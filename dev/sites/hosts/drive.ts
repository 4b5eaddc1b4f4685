import { FakeDrive } from '../drive/fakeDrive';
import { serveDrive } from '../drive/serveDrive';
import type { Site } from '../startSites';

export function define(site: Site): void {
    serveDrive(site, new FakeDrive());
}
