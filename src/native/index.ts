import type { Services } from '../services';
import { camera } from './camera';
import { crashes } from './crashes';
import { documents } from './documents';
import { createBackground } from './downloads/background';
import { files } from './downloads/files';
import { power } from './downloads/power';
import { createGoogle, type GoogleClientIds } from './google';
import { createHttp } from './http';
import { logger } from './logger';
import { createNetwork } from './network';
import { owner } from './owner';
import { permissions } from './permissions';
import { secrets } from './secrets';
import { sharing } from './sharing';
import { shell } from './shell';
import NativeCrypto from './specs/NativeWinnowCrypto';
import NativeCurtain from './specs/NativeWinnowCurtain';
import { speech } from './speech';
import { createKeyValues, sql } from './storage';
import { clock, scheduler } from './time';
import { webView } from './webView';

export function createPhoneServices(googleClientIds: GoogleClientIds): Services {
    return {
        background: createBackground(),
        camera,
        clock,
        crashes,
        crypto: NativeCrypto,
        curtain: NativeCurtain,
        documents,
        files,
        google: createGoogle(googleClientIds),
        http: createHttp(),
        keyValues: createKeyValues(),
        logger,
        network: createNetwork(),
        owner,
        permissions,
        power,
        scheduler,
        secrets,
        sharing,
        shell,
        speech,
        sql,
        webView,
    };
}
