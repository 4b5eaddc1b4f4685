import type { Services } from '../../../src/services';
import type { HostLink } from '../connectToHost';
import type { Phone } from '../phone';
import { createCamera } from './camera';
import { crashes } from './crashes';
import { documents } from './documents';
import { createDownloadServices } from './downloads';
import { createGoogle } from './google';
import { createHostServices } from './hostServices';
import { createLockServices } from './lock';
import { logger } from './logger';
import { createPhoneServices } from './phoneServices';
import { createSpeech } from './speech';
import { createWebView } from './webView';

export function createStandIns(link: HostLink, phone: Phone): Services {
    void link.host.network.setOnline(phone.now.connection !== 'offline');
    phone.watch('connection', connection => link.host.network.setOnline(connection !== 'offline'));
    const hostServices = createHostServices(link.host);
    return {
        ...createDownloadServices(link.host, phone),
        ...hostServices,
        ...createLockServices(phone),
        ...createPhoneServices(phone),
        camera: createCamera(phone),
        crashes,
        documents,
        google: createGoogle(hostServices.http, phone.lacks),
        logger,
        speech: createSpeech(phone),
        webView: createWebView(link, phone.lacks),
    };
}
